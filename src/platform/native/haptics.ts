import HapticFeedback from 'react-native-haptic-feedback';
import type {HapticEvent} from 'react-native-haptic-feedback';
import type {HapticCue, Haptics} from '../haptics';

// Android would otherwise drop every cue in silent mode, as in a mosque. The
// app has its own haptics setting.
const OPTIONS = {ignoreAndroidSystemSettings: true};

function createPulse(time: number): HapticEvent {
  return {time, type: 'transient', intensity: 0.6, sharpness: 0.9};
}

function createVibration(time: number, duration: number): HapticEvent {
  return {time, type: 'continuous', duration, intensity: 1, sharpness: 0.4};
}

// The cues differ in rhythm, since some motors cannot vary their intensity.
const PATTERNS: Record<Exclude<HapticCue, 'tap'>, HapticEvent[]> = {
  undo: [createPulse(0), createPulse(110)],
  step: [createVibration(0, 250)],
  completion: [
    createVibration(0, 150),
    createVibration(260, 150),
    createVibration(520, 400),
  ],
  // Outlasts `completion`, which the same tap can have started.
  goal: [createVibration(0, 1800)],
};

export const haptics: Haptics = {
  isSupported: HapticFeedback.isSupported(),
  play: cue => {
    if (cue === 'tap') {
      HapticFeedback.trigger('impactLight', OPTIONS);
    } else {
      HapticFeedback.triggerPattern(PATTERNS[cue], OPTIONS);
    }
  },
};
