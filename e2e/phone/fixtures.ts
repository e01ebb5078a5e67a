import { test as base } from '@playwright/test';

import { type Newsroom, openNewsroom } from '../../api/test/support/newsroom';
import '../support/loopback-only';
import { Device, type Platform, type Screen, SCREENS } from './harness/device';
import { expect } from './harness/expect';
import { Phone } from './harness/phone';

type Fixtures = {
  /** Set either with `test.use({ … })`. */
  phoneScreen: Screen;
  settings: Record<string, string>;
  newsroom: Newsroom;
  /** Makes one more phone, with storage of its own. */
  newPhone: () => Phone;
  phone: Phone;
};

/** Each journey gets the real server on an empty database, and a phone on which the app has never run. */
export const test = base.extend<Fixtures>({
  phoneScreen: [SCREENS.regular, { option: true }],
  settings: [{}, { option: true }],
  newsroom: async ({ settings }, use) => {
    const newsroom = await openNewsroom(settings);
    await use(newsroom);
    await newsroom.close();
  },
  newPhone: async ({ newsroom, phoneScreen: screen }, use, { project }) => {
    const platform = project.name as Platform;
    const phones: Phone[] = [];
    await use(() => {
      phones.push(
        new Phone(new Device({ platform, screen, serverUrl: newsroom.url, now: newsroom.now() })),
      );
      return phones.at(-1)!;
    });
    for (const phone of phones) phone.close();
    expect(
      phones.flatMap(({ device }) => device.faults),
      'errors and warnings',
    ).toEqual([]);
  },
  phone: ({ newPhone }, use) => use(newPhone()),
});

export { expect, type Phone, SCREENS };
