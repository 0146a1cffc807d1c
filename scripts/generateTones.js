// Synthesizes the alert tones into src/assets/tones/. Run it with `node scripts/generateTones.js`.
const { Buffer } = require("node:buffer");
const { writeFileSync } = require("node:fs");
const path = require("node:path");

const OUTPUT_DIRECTORY = path.join(__dirname, "../src/assets/tones");
const SAMPLE_RATE = 16000;
const SAMPLE_BYTE_COUNT = 2;
const HEADER_BYTE_COUNT = 44;
const PEAK_AMPLITUDE = 0.9 * 32767;
// Ramps at both ends keep the speaker from clicking.
const ATTACK_SECONDS = 0.004;
const RELEASE_SECONDS = 0.08;

// A note is [start in seconds, frequency in Hz]. A partial is [frequency ratio, gain, decay per second].
const TONES = {
  chime: {
    durationSeconds: 1.2,
    notes: [
      [0, 1319],
      [0.28, 1047],
    ],
    partials: [
      [1, 1, 4],
      [2, 0.2, 7],
      [3, 0.08, 11],
    ],
  },
  bell: {
    durationSeconds: 1.4,
    notes: [[0, 880]],
    partials: [
      [1, 1, 2.5],
      [2, 0.6, 3.5],
      [2.4, 0.4, 4.5],
      [3, 0.25, 6],
      [4.2, 0.2, 9],
    ],
  },
  marimba: {
    durationSeconds: 0.9,
    notes: [
      [0, 587],
      [0.14, 740],
      [0.28, 880],
      [0.42, 1175],
    ],
    partials: [
      [1, 1, 10],
      [4, 0.3, 32],
    ],
  },
  ping: {
    durationSeconds: 0.5,
    notes: [[0, 1760]],
    partials: [
      [1, 1, 8],
      [2, 0.1, 18],
    ],
  },
  // For urgency 4: two bursts of three notes, a rhythm that no other tone has.
  urgent: {
    durationSeconds: 1.5,
    notes: [
      [0, 1568],
      [0.15, 1109],
      [0.3, 1568],
      [0.7, 1568],
      [0.85, 1109],
      [1, 1568],
    ],
    partials: [
      [1, 1, 7],
      [2, 0.35, 9],
      [3, 0.3, 11],
    ],
  },
};

const computeSample = ({ durationSeconds, notes, partials }, time) => {
  let sample = 0;
  for (const [startTime, frequency] of notes) {
    const age = Math.max(0, time - startTime);
    for (const [ratio, gain, decay] of partials) {
      const envelope = Math.min(1, age / ATTACK_SECONDS) * Math.exp(-decay * age);
      sample += gain * envelope * Math.sin(2 * Math.PI * frequency * ratio * age);
    }
  }
  return sample * Math.min(1, (durationSeconds - time) / RELEASE_SECONDS);
};

/** Returns a mono 16-bit PCM WAV file, normalized to `PEAK_AMPLITUDE`. */
const encodeWav = (samples) => {
  const file = Buffer.alloc(HEADER_BYTE_COUNT + samples.length * SAMPLE_BYTE_COUNT);
  file.write("RIFF", 0);
  file.writeUInt32LE(file.length - 8, 4);
  file.write("WAVEfmt ", 8);
  file.writeUInt32LE(16, 16); // Size of the format chunk
  file.writeUInt16LE(1, 20); // PCM
  file.writeUInt16LE(1, 22); // Channel count
  file.writeUInt32LE(SAMPLE_RATE, 24);
  file.writeUInt32LE(SAMPLE_RATE * SAMPLE_BYTE_COUNT, 28);
  file.writeUInt16LE(SAMPLE_BYTE_COUNT, 32);
  file.writeUInt16LE(SAMPLE_BYTE_COUNT * 8, 34);
  file.write("data", 36);
  file.writeUInt32LE(file.length - HEADER_BYTE_COUNT, 40);

  const scale = PEAK_AMPLITUDE / Math.max(...samples.map(Math.abs));
  samples.forEach((sample, index) =>
    file.writeInt16LE(Math.round(sample * scale), HEADER_BYTE_COUNT + index * SAMPLE_BYTE_COUNT),
  );
  return file;
};

for (const [name, tone] of Object.entries(TONES)) {
  const sampleCount = Math.round(tone.durationSeconds * SAMPLE_RATE);
  const samples = Array.from({ length: sampleCount }, (_, index) => computeSample(tone, index / SAMPLE_RATE));
  writeFileSync(path.join(OUTPUT_DIRECTORY, `${name}.wav`), encodeWav(samples));
}
