import type { Position } from './positions';
import type { Opinion } from './schemas';
import { WORDING } from './wording';

/** `rest satisfies NoFields`, after a destructuring, fails to compile while a field is left out. */
export type NoFields = Record<string, never>;

/** A longer headline in large type would push the argument off a phone's screen. */
export const SHORT_HEADLINE = 64;

/** What readers see of an opinion, on the card, in RSS and in the newsletter. */
export type ShownOpinion = {
  position: Position;
  headline: string;
  /** The publication, then whatever else tells of the source. */
  credits: string[];
  paywallMark: string | null;
  bullets: string[];
  link: { label: string; url: string };
};

export function shownOpinion(opinion: Omit<Opinion, 'id'>): ShownOpinion {
  const { position, url, headline, publication, byline, paywalled, bullets, ...rest } = opinion;
  rest satisfies NoFields;
  return {
    position,
    headline,
    credits: byline ? [publication, byline] : [publication],
    paywallMark: paywalled ? WORDING.paywalled : null,
    bullets,
    link: { label: WORDING.readOriginal, url },
  };
}
