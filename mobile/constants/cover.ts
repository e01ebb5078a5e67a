import { CATEGORIES, type Category } from '@opinion-spectrum/contract';

/** The box that a topic's picture fills. Its height never depends on the picture. */
export const COVER_HEIGHT = { short: 88, phone: 164, roomy: 232 } as const;

/** The drawing for a topic without a picture. It is the same in light and dark, as a picture is. */
export const COVER_ART = {
  width: 640,
  height: 280,
  ground: '#2B0B5A',
  ink: '#FFFFFF',
  creditGround: 'rgba(0, 0, 0, 0.7)',
} as const;

const WAVE_RADII = [410, 340, 270, 200, 130, 60];
const SIDES = [
  { cx: 0, fill: '#3B82F6', tilt: 1 },
  { cx: COVER_ART.width, fill: '#F43F5E', tilt: -1 },
];
const TILT_STEP = 56;

type Wave = { cx: number; cy: number; r: number; fill: string; opacity: number };

/** Waves from the left and the right that meet in the middle, at an angle for each category. */
export function coverWaves(category: Category): Wave[] {
  const offset = (CATEGORIES.indexOf(category) - (CATEGORIES.length - 1) / 2) * TILT_STEP;
  return WAVE_RADII.flatMap((r) =>
    SIDES.map(({ cx, fill, tilt }) => ({
      cx,
      cy: COVER_ART.height / 2 - tilt * offset,
      r,
      fill,
      opacity: 0.24,
    })),
  );
}
