export const PRODUCT_NAME = 'Opinion Spectrum News';

/** Phrases that the app and the server's own pages must spell alike. */
export const WORDING = {
  tagline: 'One debate a day: the facts first, then four opinions from left to right.',
  quickFacts: 'Quick Facts',
  fourOpinions: 'Four opinions',
  filter: 'Filter',
  allTopics: 'All',
  hearAllSides: 'Hear all sides',
  hideIntroduction: 'Hide introduction',
  sample: 'Sample',
  correction: 'Correction',
  spectrum: 'Opinion Spectrum',
  readOriginal: 'Read original',
  paywalled: 'Paywalled',
  noTopics: 'No topics yet',
  offline: "You're offline. Showing saved topics.",
  samples: 'Sample debates. Publications and reactions are fictional.',
} as const;
