/** The page's own CSS fetches the fonts, and text shows without waiting for them. */
export function loadFonts(): Promise<void> {
  return Promise.resolve();
}
