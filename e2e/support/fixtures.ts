import { test as base, expect } from '@playwright/test';

import { type Newsroom, openNewsroom } from '../../api/test/support/newsroom';
import type { ServerOptions } from '../../api/src/server';
import './loopback-only';

type Fixtures = {
  /** Extra settings and options for the server: `test.use({ settings: { … } })`. */
  settings: Record<string, string>;
  serverOptions: ServerOptions;
  newsroom: Newsroom;
  /** Uncaught errors and blocked resources. Any that are left at the end fail the test. */
  pageFaults: string[];
};

/** Each test gets the real server on an empty database, and a phone-sized touch screen pointed at it. */
export const test = base.extend<Fixtures>({
  settings: [{}, { option: true }],
  serverOptions: [{}, { option: true }],
  newsroom: async ({ settings, serverOptions }, use) => {
    const newsroom = await openNewsroom(settings, serverOptions);
    await use(newsroom);
    await newsroom.close();
  },
  baseURL: ({ newsroom }, use) => use(newsroom.url),
  pageFaults: [
    async ({ context }, use) => {
      const faults: string[] = [];
      context.on('weberror', (fault) => faults.push(fault.error().message));
      context.on('console', (message) => {
        if (message.text().includes('Content Security Policy')) faults.push(message.text());
      });
      await use(faults);
      expect(faults).toEqual([]);
    },
    { auto: true },
  ],
});

export { expect };
