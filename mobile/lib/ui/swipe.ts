/** A finished drag. Distances are in points, and positive towards the next page. */
export type Swipe = {
  distance: number;
  /** Points a second at the last movement. */
  velocity: number;
  durationMs: number;
  /** How long the pointer lay still before it let go. */
  restMs: number;
};

const FLICK = { distance: 24, velocity: 300, durationMs: 300, restMs: 120 };

/** How many pages a swipe turns: one forward, one back, or none. */
export function pagesTurned(swipe: Swipe, pageWidth: number): number {
  'worklet';
  const direction = Math.sign(swipe.distance);
  const distance = Math.abs(swipe.distance);
  if (distance > pageWidth / 2) return direction;

  const onwardSpeed = swipe.restMs < FLICK.restMs ? swipe.velocity * direction : 0;
  if (distance < FLICK.distance || onwardSpeed < -FLICK.velocity) return 0;
  // A busy browser merges a flick's movements and reports no velocity, so brevity counts too.
  return onwardSpeed > FLICK.velocity || swipe.durationMs < FLICK.durationMs ? direction : 0;
}

const MOST_STRETCH = 0.2;

/** Keeps a position between two pages, with a little elastic give beyond them. */
export function rubberBand(position: number, first: number, last: number): number {
  'worklet';
  const held = Math.min(last, Math.max(first, position));
  const excess = position - held;
  return held + (MOST_STRETCH * excess) / (Math.abs(excess) + 2 * MOST_STRETCH);
}
