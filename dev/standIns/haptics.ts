import type {HapticCue, Haptics} from '../../src/platform/haptics';

/** Alternating durations of vibration and pause, in milliseconds. */
const VIBRATION_PATTERNS: Record<HapticCue, number[]> = {
  tap: [10],
  undo: [30],
  step: [40, 60, 40],
  completion: [60, 60, 60, 60, 160],
  goal: [900],
};

export const haptics: Haptics = {
  isSupported: 'vibrate' in navigator,
  play: cue => navigator.vibrate?.(VIBRATION_PATTERNS[cue]),
};
