import {writeFileSync} from 'node:fs';
import path from 'node:path';
import type {HapticCue} from '../src/platform/haptics';

const OUTPUT_DIRECTORY = path.join(__dirname, '../src/assets/sounds');
const SAMPLE_RATE = 44_100;
const ATTACK_SECONDS = 0.002;
/** The envelope falls by e^7, about 60 dB, over a tone's duration. */
const DECAY_EXPONENT = 7;

/** `start` and `duration` are in seconds, and `frequency` is in hertz. */
type Tone = [start: number, duration: number, frequency: number, gain: number];

// The rhythms match the haptic patterns: one, two, one long, three and one very long.
const TONES: Record<HapticCue, Tone[]> = {
  tap: [[0, 0.04, 1100, 0.25]],
  undo: [
    [0, 0.06, 700, 0.25],
    [0.11, 0.06, 520, 0.25],
  ],
  step: [[0, 0.6, 784, 0.35]],
  completion: [
    [0, 0.5, 659, 0.3],
    [0.18, 0.5, 784, 0.3],
    [0.36, 0.9, 1047, 0.3],
  ],
  goal: [
    [0, 2, 523, 0.2],
    [0, 2, 659, 0.2],
    [0, 2, 784, 0.2],
  ],
};

function computeAmplitude(
  [start, duration, frequency, gain]: Tone,
  time: number,
): number {
  const elapsed = time - start;
  if (elapsed < 0) {
    return 0;
  }
  const envelope =
    Math.min(1, elapsed / ATTACK_SECONDS) *
    Math.exp((-DECAY_EXPONENT * elapsed) / duration);
  return gain * envelope * Math.sin(2 * Math.PI * frequency * elapsed);
}

function renderSamples(tones: Tone[]): Int16Array {
  const endTime = Math.max(
    ...tones.map(([start, duration]) => start + duration),
  );
  return Int16Array.from(
    {length: Math.ceil(endTime * SAMPLE_RATE)},
    (_value, index) =>
      tones.reduce(
        (sum, tone) =>
          sum + 0x7fff * computeAmplitude(tone, index / SAMPLE_RATE),
        0,
      ),
  );
}

/** Mono, 16-bit PCM. */
function encodeWav(samples: Int16Array): Buffer {
  const header = Buffer.alloc(44);
  header.write('RIFF', 0);
  header.writeUInt32LE(36 + samples.byteLength, 4);
  header.write('WAVEfmt ', 8);
  header.writeUInt32LE(16, 16); // Size of the format chunk
  header.writeUInt16LE(1, 20); // PCM
  header.writeUInt16LE(1, 22); // Channel count
  header.writeUInt32LE(SAMPLE_RATE, 24);
  header.writeUInt32LE(SAMPLE_RATE * 2, 28); // Bytes per second
  header.writeUInt16LE(2, 32); // Bytes per frame
  header.writeUInt16LE(16, 34); // Bits per sample
  header.write('data', 36);
  header.writeUInt32LE(samples.byteLength, 40);
  return Buffer.concat([header, Buffer.from(samples.buffer)]);
}

for (const [cue, tones] of Object.entries(TONES)) {
  writeFileSync(
    path.join(OUTPUT_DIRECTORY, `${cue}.wav`),
    encodeWav(renderSamples(tones)),
  );
}
