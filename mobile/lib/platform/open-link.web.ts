/** A real tab: expo-web-browser would open a pop-up window. */
export function openLink(url: string): void {
  window.open(url, '_blank', 'noopener,noreferrer');
}
