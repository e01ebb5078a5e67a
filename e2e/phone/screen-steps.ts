import { expect, type Phone } from './fixtures';

/** The screen that shows these words can be used. */
export async function expectUsable(phone: Phone, words: string | RegExp) {
  await expect(phone.getByText(words)).toBeVisible();
  await expect.soft(phone, `at "${words}"`).toBeUsable();
}

export async function visitSheet(phone: Phone, opener: string | RegExp, title = opener) {
  await phone.button(opener).first().tap();
  await expect(phone.button('Close')).toBeInViewport();
  await expectUsable(phone, title);
  await closeSheet(phone);
}

export async function closeSheet(phone: Phone) {
  await (phone.platform === 'android' ? phone.back() : phone.button('Close').tap());
  await expect(phone.button('Close')).toHaveCount(0);
}
