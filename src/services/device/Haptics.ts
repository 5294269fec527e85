export type HapticEffect = 'selection' | 'impact' | 'success' | 'warning';

export interface Haptics {
  /** Does nothing on a device without a haptic engine. */
  play(effect: HapticEffect): void;
}
