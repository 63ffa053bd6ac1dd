import type {HapticCue} from './haptics';

export interface Sounds {
  /** Plays `src/assets/sounds/<cue>.wav` over other audio, unless the device is silenced. */
  play(cue: HapticCue): void;
}
