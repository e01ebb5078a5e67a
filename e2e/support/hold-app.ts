import type { Page } from '@playwright/test';

import { appIsReady } from './open-app';

/** Opens an address with the app's code held back. Call the result to let the app start. */
export async function holdApp(page: Page, path: string) {
  let release = () => {};
  const held = new Promise<void>((resolve) => (release = resolve));
  await page.route('**/entry-*.js', (route) => held.then(() => route.continue()), { times: 1 });
  await page.goto(path, { waitUntil: 'commit' });
  return async () => {
    release();
    await appIsReady(page);
  };
}
