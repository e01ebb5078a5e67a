import type { FONT as PHONE_FONT } from './fonts';

/** Both faces are declared in public/global.css. */
const fontFamily = 'Inter, "Inter Fallback", system-ui, sans-serif';

export const FONT: typeof PHONE_FONT = {
  regular: { fontFamily, fontWeight: '400' },
  semibold: { fontFamily, fontWeight: '600' },
  heavy: { fontFamily, fontWeight: '800' },
};
