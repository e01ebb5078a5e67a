import * as Haptics from 'expo-haptics';

/** A device without a haptic engine refuses, which is no reason to fail a tap. */
function play(effect: Promise<void>): void {
  effect.catch(() => undefined);
}

/** Weakest first. More important actions get stronger feedback. */
export const haptics = {
  tick: (): void => play(Haptics.selectionAsync()),
  tap: (): void => play(Haptics.impactAsync(Haptics.ImpactFeedbackStyle.Light)),
  commit: (): void => play(Haptics.impactAsync(Haptics.ImpactFeedbackStyle.Medium)),
  success: (): void => play(Haptics.notificationAsync(Haptics.NotificationFeedbackType.Success)),
  refuse: (): void => play(Haptics.notificationAsync(Haptics.NotificationFeedbackType.Warning)),
};
