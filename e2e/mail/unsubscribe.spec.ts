import { subscriber } from '../../api/test/support/account-helpers';
import { expectAccessible } from '../support/accessibility';
import { button } from '../support/accounts';
import { expect, test } from '../support/fixtures';

test("a newsletter's link unsubscribes without signing in", async ({ page, newsroom }) => {
  const reader = await subscriber(newsroom);
  await newsroom.publish();
  await page.setContent((await newsroom.mailbox.next(reader.user.email)).html as string);
  await expectAccessible(page);

  await page.getByRole('link', { name: 'Unsubscribe' }).tap();
  await expect(page.getByRole('heading', { name: 'Stop the newsletter?' })).toBeVisible();
  await expectAccessible(page);
  expect((await reader.get('/settings')).body.newsletter).toBe(true);

  await button(page, 'Unsubscribe').tap();
  await expect(page.getByRole('heading', { name: "You're unsubscribed" })).toBeVisible();
  expect((await reader.get('/settings')).body.newsletter).toBe(false);
});
