import type { haptics as phoneHaptics } from './haptics';

const still = (): void => undefined;

export const haptics: typeof phoneHaptics = {
  tick: still,
  tap: still,
  commit: still,
  success: still,
  refuse: still,
};
