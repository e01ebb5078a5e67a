export const SPACE = { xxs: 2, xs: 4, sm: 8, md: 12, lg: 16, xl: 24, xxl: 32 } as const;

export const GUTTER = SPACE.lg;

export const RADIUS = { chip: 10, tile: 12, card: 16, sheet: 24, round: 999 } as const;

export const BORDER = { thin: 1, control: 1.5, thick: 2 } as const;

export const ICON_SIZE = { sm: 16, md: 20, lg: 24, xl: 28 } as const;

export const SIZE = {
  /** The smallest thing that a thumb is asked to hit. */
  target: 44,
  control: 52,
  chip: 34,
  tile: 52,
  header: 56,
  tabBar: 60,
  textArea: 96,
  track: 16,
  chart: 64,
  marker: { width: 14, height: 28 },
  handle: { width: 40, height: 4 },
  toggle: { width: 46, height: 26 },
  dialog: 480,
  column: 640,
  sidebar: 252,
  rail: 316,
} as const;

/** Window sizes at which the layout changes. `useLayout` says how. */
export const BREAKPOINT = {
  largeText: 280,
  roomy: 700,
  wide: 1080,
  rail: 1240,
  sideways: 500,
  short: 700,
} as const;

export const OPACITY = { pressed: 0.65, disabled: 0.45 } as const;
