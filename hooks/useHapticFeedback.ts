import {
  impactAsync,
  ImpactFeedbackStyle,
  notificationAsync,
  NotificationFeedbackType,
  selectionAsync,
} from 'expo-haptics';

const EFFECTS = {
  selection: () => selectionAsync(),
  impact: () => impactAsync(ImpactFeedbackStyle.Medium),
  success: () => notificationAsync(NotificationFeedbackType.Success),
  warning: () => notificationAsync(NotificationFeedbackType.Warning),
};

export type HapticEffect = keyof typeof EFFECTS;

function playHaptic(effect: HapticEffect): void {
  // A device without a vibration motor rejects, which must not fail the action.
  EFFECTS[effect]().catch(() => {});
}

export function useHapticFeedback(): (effect: HapticEffect) => void {
  return playHaptic;
}
