/** Each cue must be distinguishable from the others with closed eyes. */
export type HapticCue = 'tap' | 'undo' | 'step' | 'completion' | 'goal';

export interface Haptics {
  /** `false` on a device without a vibration motor, such as an iPad. */
  isSupported: boolean;
  play(cue: HapticCue): void;
}
