export const CATEGORIES = [
  'Politics',
  'International',
  'Sports',
  'Culture',
  'Business',
  'ScienceHealth',
] as const;

export type Category = (typeof CATEGORIES)[number];

export function categoryLabel(category: Category): string {
  return category === 'ScienceHealth' ? 'Science + Health' : category;
}

/** One spelling per filter, so it can key a cache. Empty means "All", as does choosing all six. */
export function canonicalFilter(chosen: readonly Category[]): Category[] {
  const ordered = CATEGORIES.filter((category) => chosen.includes(category));
  return ordered.length === CATEGORIES.length ? [] : ordered;
}
