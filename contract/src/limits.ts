/** Longest texts, in characters as a person sees them. */
export const LONGEST = {
  title: 120,
  summary: 400,
  fact: 300,
  bullet: 200,
  headline: 300,
  publication: 200,
  byline: 200,
  correction: 300,
  endLabel: 24,
  pictureAlt: 300,
  pictureCredit: 120,
  publicationName: 60,
  postalAddress: 300,
  publicationPage: 20_000,
  link: 2048,
  email: 254,
  password: 128,
  searchTerm: 200,
} as const;

export const SHORTEST = { password: 8, searchTerm: 2 } as const;

export const FACT_COUNT = { fewest: 3, most: 8 } as const;
export const BULLET_COUNT = 3;

/** A draft may hold spare material that has to go before publishing. */
export const DRAFT_LIMITS = { facts: 20, opinions: 8, bullets: 6 } as const;

export const TOPIC_PAGE = { usual: 10, most: 50 } as const;
export const HISTORY_SHOWN = 200;
export const SUGGESTION_PAGE = { usual: 20, most: 200 } as const;

export const LARGEST_BODY_BYTES = 256 * 1024;
export const LARGEST_PICTURE = { megabytes: 10, megapixels: 40 } as const;
export const LARGEST_PICTURE_BYTES = LARGEST_PICTURE.megabytes * 1024 * 1024;
export const UNUSED_PICTURE_DAYS = 30;
export const DAYS_UNTIL_ARCHIVED = 30;
export const CODE_DIGITS = 6;
/** How long a sign-in link and its code last, and how long after their use a password may be set. */
export const LINK_MINUTES = 15;
export const DAILY_BACKUPS_KEPT = 7;
