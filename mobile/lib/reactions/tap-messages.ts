import { spectrumPath } from '@opinion-spectrum/contract';

import type { Tap } from './tap-queue';

export const topicNameOf = ({ seen }: Tap): string => (seen ? `“${seen.title}”` : 'a debate');

export const opinionPathOf = (tap: Tap): `/topic/${string}` =>
  spectrumPath(tap.topicId, tap.seen?.position);

export const TAP_MESSAGES = {
  notStored: "This device can't store your reaction. Keep the app open until it is sent.",
  held: (tap: Tap): string =>
    `The editors have withdrawn ${topicNameOf(tap)}. Your reaction waits seven days in case it returns.`,
  unproven: (tap: Tap): string =>
    `Your reaction to ${topicNameOf(tap)} counts once you confirm your email.`,
  replaced: (tap: Tap): string =>
    `An article in ${topicNameOf(tap)} was replaced, so your reaction to it isn't counted.`,
  // An earlier try may have arrived and lost its answer, so this does not say "not saved".
  expired: (tap: Tap): string =>
    `The app has stopped sending your reaction to ${topicNameOf(tap)}, which is still withdrawn.`,
  refused: (tap: Tap): string =>
    `The server didn't accept your reaction to ${topicNameOf(tap)}. Please choose it again.`,
  lapsed: (tap: Tap): string =>
    `Your reaction to ${topicNameOf(tap)} wasn't saved, because it waited too long for a sign-in.`,
  passedOver: (tap: Tap): string =>
    `An earlier reaction to ${topicNameOf(tap)} wasn't saved, because its sign-in wasn't finished.`,
};
