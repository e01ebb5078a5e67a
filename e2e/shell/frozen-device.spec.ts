import { frozenCopies, thaw } from '../../api/test/support/frozen';
import { button, field, tab } from '../support/accounts';
import { card, expectTopic } from '../support/carousel';
import { expect, test } from '../support/fixtures';
import { openApp } from '../support/open-app';
import { expectChosen, queuedChoices, savedChoices, turnTo } from '../support/reactions';
import { expectPosition } from '../support/spectrum';

test.use({ serviceWorkers: 'block' });

for (const copy of frozenCopies()) {
  const { release, device, record } = copy;
  const onFrozenData = test.extend({
    newsroom: async ({ browserName: _ }, use) => {
      const newsroom = await thaw(copy);
      await use(newsroom);
      await newsroom.close();
    },
  });

  onFrozenData(`a browser keeps all that release ${release} saved`, async ({ page, newsroom }) => {
    await page.goto('/api/v1/health');
    await page.evaluate((saved) => void Object.assign(localStorage, saved), device);

    // The bare shell holds no topic, so whatever shows without the API came from the device.
    await page.route('**/api/**', (route) => route.abort());
    await page.route(`${newsroom.url}/`, async (route) =>
      route.fulfill({ response: await route.fetch({ url: `${newsroom.url}/search` }) }),
    );
    await openApp(page);
    await expectTopic(page, record.topics.debated.title);
    await expect(page.getByRole('toolbar')).toHaveAccessibleName('Categories shown: Sports');
    if (release !== '0.1.0') {
      await expect(button(page, 'Remove from Saved')).toBeVisible();
      await expect(card(page)).toContainText('who differed and settled it');
      for (const { text } of record.topics.debated.corrections) {
        await expect(card(page)).toContainText(text);
      }
    }

    await button(page, 'Opinion Spectrum').tap();
    await expectPosition(page, 3);
    await button(page, 'More').tap();
    await expect(page.getByRole('switch', { name: 'Argument first' })).toBeChecked();
    await button(page, 'Close').tap();
    await expect(page.getByRole('dialog')).toHaveCount(0);
    await turnTo(page, 1);
    await expectChosen(page, 'strong_support');
    await turnTo(page, 2);
    await expectChosen(page, 'not_full_picture');

    await page.unrouteAll();
    await openApp(page, '/settings');
    await expect(page.getByRole('radio', { name: 'Dark' })).toBeChecked();
    await expect.poll(() => queuedChoices(page)).toEqual([]);
    expect(await savedChoices(newsroom.withSession(record.sessions.editor))).toEqual({
      1: 'strong_support',
      2: 'not_full_picture',
    });

    await tab(page, 'Editor').tap();
    await button(page, 'Edit Half a thought').tap();
    await expect(field(page, 'Title')).toHaveValue('Half a thought');
  });
}
