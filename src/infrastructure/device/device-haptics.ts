import {
  ImpactFeedbackStyle,
  impactAsync,
  NotificationFeedbackType,
  notificationAsync,
  selectionAsync,
} from "expo-haptics";
import type { HapticCue, Haptics } from "../../domain/ports/cues";

/** Firm, to be felt through a glove. */
const PATTERNS: Record<HapticCue, () => Promise<void>> = {
  on: () => impactAsync(ImpactFeedbackStyle.Heavy),
  off: () => impactAsync(ImpactFeedbackStyle.Medium),
  "long-press": () => impactAsync(ImpactFeedbackStyle.Rigid),
  step: () => selectionAsync(),
  failure: () => notificationAsync(NotificationFeedbackType.Error),
};

export const deviceHaptics: Haptics = {
  play: (cue) => void PATTERNS[cue]().catch(() => {}),
};
