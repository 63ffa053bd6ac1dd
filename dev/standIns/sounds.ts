import type {Sounds} from '../../src/platform/sounds';

export const sounds: Sounds = {
  play: cue => {
    const url = new URL(`../../src/assets/sounds/${cue}.wav`, import.meta.url);
    new Audio(url.href).play().catch(console.error);
  },
};
