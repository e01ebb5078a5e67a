/** A real tab: expo-web-browser would open a pop-up window. */
export async function openLink(url: string): Promise<void> {
  window.open(url, '_blank', 'noopener,noreferrer');
}
