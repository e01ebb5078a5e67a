import { CHOICES } from '@opinion-spectrum/contract';

import { crowdReacts, quickReader, spectrumOf } from '../support/reactions';
import { hardestDrafts } from '../support/spectrum';
import { expect, SCREENS, test } from './fixtures';
import { choiceButton, expectPosition, expectShares, heading, launchAs } from './steps';

for (const screen of [SCREENS.small, SCREENS.regular]) {
  for (const fontScale of [1, 2]) {
    test.describe(`at ${screen.width}×${screen.height} and ${100 * fontScale}% text`, () => {
      test.use({ phoneScreen: { ...screen, fontScale } });

      test('all five reactions are in view together, and then the chart', async ({
        phone,
        newsroom,
      }) => {
        const topic = await newsroom.publish(hardestDrafts()[0]);
        await crowdReacts(newsroom, topic, Array(4).fill(['disagree']));
        await launchAs(phone, await quickReader(newsroom), spectrumOf(topic));
        await expectPosition(phone, 1);
        for (const name of ['Quick Facts', 'More'])
          await expect(phone.button(name)).toBeInViewport();
        const deck = await phone.getByTestId('opinion-deck').boundingBox();
        expect(deck.y - screen.insets.top).toBeLessThanOrEqual(130);

        if (fontScale === 1) {
          await expect(heading(phone, topic.opinions[0].headline)).toBeInViewport();
        } else {
          await expect(choiceButton(phone, 'strong_support')).toHaveCount(0);
          await phone.button('React').tap();
        }
        for (const choice of CHOICES) await expect(choiceButton(phone, choice)).toBeInViewport();
        await choiceButton(phone, 'strong_oppose').tap();
        await expectShares(phone, [0, 0, 0, 80, 20]);
        for (const choice of CHOICES) await expect(choiceButton(phone, choice)).toBeInViewport();
        await expect(phone).toBeUsable();
      });
    });
  }
}
