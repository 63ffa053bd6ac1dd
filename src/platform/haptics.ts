/** Each cue must be distinguishable from the others with closed eyes. */
export type HapticCue = 'tap' | 'undo' | 'step' | 'completion';

export interface Haptics {
  play(cue: HapticCue): void;
}
