import { HapticFeedbackTypes, trigger } from 'react-native-haptic-feedback';

import type { HapticEffect, Haptics } from '../services/device/Haptics';

const FEEDBACK_TYPES: Record<HapticEffect, HapticFeedbackTypes> = {
  selection: HapticFeedbackTypes.selection,
  impact: HapticFeedbackTypes.impactMedium,
  success: HapticFeedbackTypes.notificationSuccess,
  warning: HapticFeedbackTypes.notificationWarning,
};

export class NativeHaptics implements Haptics {
  play(effect: HapticEffect): void {
    // The fallback is a long vibration, which a microphone picks up.
    trigger(FEEDBACK_TYPES[effect], { enableVibrateFallback: false });
  }
}
