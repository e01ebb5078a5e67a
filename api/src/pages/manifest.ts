import { PALETTES, shortName, WEB_ICONS, WORDING } from '@opinion-spectrum/contract';

export function manifest(name: string): string {
  return JSON.stringify({
    id: '/',
    name,
    short_name: shortName(name),
    description: WORDING.tagline,
    start_url: '/',
    display: 'standalone',
    background_color: PALETTES.light.canvas,
    theme_color: PALETTES.light.canvas,
    icons: Object.values(WEB_ICONS).map(({ path, size, purpose }) => ({
      src: path,
      sizes: `${size}x${size}`,
      type: 'image/png',
      purpose,
    })),
  });
}
