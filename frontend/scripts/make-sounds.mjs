// Synthesises the alert sounds. Run `node frontend/scripts/make-sounds.mjs` after changing it, and commit the output.
// The notes lie between 0.5 and 2 kHz, which small speakers play well and extractor fans mask least.
import { writeFileSync } from 'node:fs';

const RATE = 16_000;
const PEAK = 0.95 * 0x7fff;
const ATTACK_SECONDS = 0.004;
const FADE_SECONDS = 0.05;

/** Timbres, as [multiple of the pitch, loudness]. */
const BELL = [
  [1, 1],
  [2, 0.45],
  [2.76, 0.25],
];
const REED = [
  [1, 1],
  [3, 0.4],
  [5, 0.2],
];

/** Notes are [start in seconds, pitch in Hz]. */
const SOUNDS = {
  // Rises twice. It is looped, so it ends in a rest.
  new_order: {
    seconds: 2,
    timbre: BELL,
    decay: 5,
    notes: [
      [0, 1047],
      [0.14, 1319],
      [0.28, 1568],
      [0.7, 1047],
      [0.84, 1319],
      [0.98, 2093],
    ],
  },
  // Falls, so that nobody takes it for an order.
  cancelled: {
    seconds: 1.3,
    timbre: REED,
    decay: 6,
    notes: [
      [0, 880],
      [0.28, 698],
      [0.56, 523],
    ],
  },
  // Three level pips: this device may miss orders.
  warning: {
    seconds: 1,
    timbre: REED,
    decay: 14,
    notes: [
      [0, 988],
      [0.24, 988],
      [0.48, 988],
    ],
  },
};

function sampleAt(time, { seconds, timbre, decay, notes }) {
  let sum = 0;
  for (const [start, pitch] of notes.filter(([start]) => start <= time)) {
    const age = time - start;
    const level = Math.min(1, age / ATTACK_SECONDS) * Math.exp(-decay * age);
    for (const [multiple, loudness] of timbre) {
      sum += level * loudness * Math.sin(2 * Math.PI * pitch * multiple * age);
    }
  }
  return sum * Math.min(1, (seconds - time) / FADE_SECONDS);
}

/** Mono 16-bit PCM, which iOS, Android and every browser accept as a notification sound. */
function wav(samples) {
  const bytes = samples.length * 2;
  const file = Buffer.alloc(44 + bytes);
  file.write('RIFF', 0);
  file.writeUInt32LE(36 + bytes, 4);
  file.write('WAVEfmt ', 8);
  file.writeUInt32LE(16, 16);
  file.writeUInt16LE(1, 20);
  file.writeUInt16LE(1, 22);
  file.writeUInt32LE(RATE, 24);
  file.writeUInt32LE(RATE * 2, 28);
  file.writeUInt16LE(2, 32);
  file.writeUInt16LE(16, 34);
  file.write('data', 36);
  file.writeUInt32LE(bytes, 40);
  const loudest = samples.reduce((most, s) => Math.max(most, Math.abs(s)), 0);
  samples.forEach((sample, index) =>
    file.writeInt16LE(Math.round((sample / loudest) * PEAK), 44 + index * 2),
  );
  return file;
}

for (const [name, sound] of Object.entries(SOUNDS)) {
  const samples = Array.from({ length: sound.seconds * RATE }, (_, index) =>
    sampleAt(index / RATE, sound),
  );
  writeFileSync(
    new URL(`../assets/sounds/${name}.wav`, import.meta.url),
    wav(samples),
  );
}
