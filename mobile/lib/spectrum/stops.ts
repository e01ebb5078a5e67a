import { type Position, POSITIONS } from '@opinion-spectrum/contract';

export const LAST_STOP = POSITIONS.length - 1;

/** Stops count from 0 along the bar. A place between two, or past an end, goes to the nearest. */
export function nearestStop(place: number): number {
  'worklet';
  return Math.min(LAST_STOP, Math.max(0, Math.round(place)));
}

export function positionAt(stop: number): Position {
  return (nearestStop(stop) + 1) as Position;
}
