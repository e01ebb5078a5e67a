export const MARK_SIZE = 100;

const bar = { width: 19, rx: 9.5 };

/** The app's logo: four bars side by side, from left to right. */
export const MARK_BARS = [
  { ...bar, x: 0, y: 22, height: 56, color: 'position1' },
  { ...bar, x: 27, y: 4, height: 92, color: 'position2' },
  { ...bar, x: 54, y: 4, height: 92, color: 'position3' },
  { ...bar, x: 81, y: 22, height: 56, color: 'position4' },
] as const;
