import { MINUTE_MS } from '@opinion-spectrum/contract';

import { expectAccessible } from '../support/accessibility';
import { button, openAs } from '../support/accounts';
import { expect, test } from '../support/fixtures';
import { refuseMail, STUCK_MAIL } from '../support/trouble';

test("the editors' list gives the relay's reason until the mail has left", async ({
  page,
  newsroom,
}) => {
  const editor = await newsroom.editor();
  await refuseMail(newsroom);
  await openAs(page, editor, '/editor');
  await expect(page.getByRole('status').filter({ hasText: STUCK_MAIL })).toBeVisible();
  await expectAccessible(page);

  newsroom.mailbox.behaviour.beforeAccepting = async () => {};
  await newsroom.advance(5 * MINUTE_MS);
  const [answer] = await Promise.all([page.waitForResponse('**/editor/status'), page.reload()]);
  expect(await answer.json()).toEqual({ problems: [] });
  await expect(button(page, 'New topic')).toBeVisible();
  await expect(page.getByText(STUCK_MAIL)).toBeHidden();
});
