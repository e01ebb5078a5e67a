import { PRODUCT_NAME, WORDING } from './wording';

/** The server's pages that editors write. Each shows the publication's field of that name. */
export const PUBLICATION_PAGES = [
  { field: 'about', path: '/about', title: 'About' },
  { field: 'privacy', path: '/privacy', title: 'Privacy' },
  { field: 'terms', path: '/terms', title: 'Terms' },
] as const;

export type PublicationPage = (typeof PUBLICATION_PAGES)[number];

/** For the masthead and a home screen, where the default name is too long. */
export function shortName(name: string): string {
  return name === PRODUCT_NAME ? WORDING.spectrum : name;
}
