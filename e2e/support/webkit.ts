import { spawn, spawnSync } from 'node:child_process';

import { Builder, type WebDriver } from 'selenium-webdriver';

import { freePort } from '../../api/test/support/free-port';
import { PHONE } from './browser';
import { expect, test as base } from './fixtures';

export const hasWebKit = spawnSync('which', ['WebKitWebDriver', 'xvfb-run']).status === 0;

/** Debian's build of Safari's engine, on a virtual screen. Playwright can drive only its own build. */
export const test = base.extend<{ webkit: WebDriver }>({
  // The usual fixture would start Chromium.
  pageFaults: ({ browserName: _ }, use) => use([]),
  webkit: async ({ browserName: _ }, use) => {
    const port = await freePort();
    const server = `http://127.0.0.1:${port}`;
    const command = ['--auto-servernum', 'WebKitWebDriver', `--port=${port}`];
    const { pid } = spawn('xvfb-run', command, { detached: true, stdio: 'ignore' });
    try {
      await expect(() => fetch(`${server}/status`)).toPass({ timeout: 20_000 });
      const webkit = await new Builder().usingServer(server).forBrowser('MiniBrowser').build();
      await webkit.manage().window().setRect(PHONE.viewport);
      await webkit.manage().setTimeouts({ implicit: 20_000 });
      await use(webkit);
      await webkit.quit();
    } finally {
      process.kill(-pid!);
    }
  },
});
