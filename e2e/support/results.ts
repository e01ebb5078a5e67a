import { succeeded } from '../../api/test/support/client';
import type { Newsroom } from '../../api/test/support/newsroom';
import { crowdNetwork, signUpFrom } from '../../api/test/support/shared-network';
import { crowdReacts, quickReader } from './reactions';

export const NEARER_SCRAP = 'Belongs nearer “Scrap it”';

/** Eleven readers, ten of whom find common ground, and one earlier flag on the second opinion. */
export async function debatedTopic(newsroom: Newsroom) {
  const topic = await newsroom.publish({ leftLabel: 'Keep the rule', rightLabel: 'Scrap it' });
  await crowdReacts(newsroom, topic, [
    ...Array(5).fill(['strong_support', 'strong_support', 'support_some', 'strong_oppose']),
    ...Array(5).fill(['strong_oppose', 'disagree', 'strong_support', 'strong_support']),
    ['not_full_picture'],
  ]);
  const reader = await quickReader(newsroom);
  await succeeded(
    reader.put(`/opinions/${topic.opinions[1].id}/flag`, { reason: 'further_right' }),
  );
  return topic;
}

export async function eleventhReader(newsroom: Newsroom) {
  await crowdNetwork(newsroom, '203.0.113.10');
  return signUpFrom(newsroom, '203.0.113.10');
}
