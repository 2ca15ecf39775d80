// Regenerates assets/sounds/warning.wav, which replaces a spoken warning on a phone without a usable voice.
import { writeFile } from 'node:fs/promises';

const OUTPUT_URL = new URL('../assets/sounds/warning.wav', import.meta.url);
const SAMPLE_RATE_HZ = 16_000;
const BYTES_PER_SAMPLE = 2;
const HEADER_BYTE_COUNT = 44;
const PEAK_AMPLITUDE = 29_000;
/** Above road noise, and within the range of a phone speaker. */
const NOTE_FREQUENCIES_HZ = [988, 1319, 988, 1319];
const NOTE_DURATION_S = 0.18;
const ATTACK_DURATION_S = 0.008;

function createNoteSamples(frequencyHz) {
  return Array.from({ length: NOTE_DURATION_S * SAMPLE_RATE_HZ }, (_, sampleIndex) => {
    const timeS = sampleIndex / SAMPLE_RATE_HZ;
    const envelope = Math.min(timeS / ATTACK_DURATION_S, 1 - timeS / NOTE_DURATION_S);
    return Math.round(PEAK_AMPLITUDE * envelope * Math.sin(2 * Math.PI * frequencyHz * timeS));
  });
}

function encodeWave(samples) {
  const file = Buffer.alloc(HEADER_BYTE_COUNT + samples.length * BYTES_PER_SAMPLE);
  file.write('RIFF', 0);
  file.writeUInt32LE(file.length - 8, 4);
  file.write('WAVEfmt ', 8);
  file.writeUInt32LE(16, 16); // Size of the format chunk
  file.writeUInt16LE(1, 20); // Linear PCM
  file.writeUInt16LE(1, 22); // Channel count
  file.writeUInt32LE(SAMPLE_RATE_HZ, 24);
  file.writeUInt32LE(SAMPLE_RATE_HZ * BYTES_PER_SAMPLE, 28);
  file.writeUInt16LE(BYTES_PER_SAMPLE, 32);
  file.writeUInt16LE(BYTES_PER_SAMPLE * 8, 34);
  file.write('data', 36);
  file.writeUInt32LE(file.length - HEADER_BYTE_COUNT, 40);
  samples.forEach((sample, index) => file.writeInt16LE(sample, HEADER_BYTE_COUNT + index * BYTES_PER_SAMPLE));
  return file;
}

await writeFile(OUTPUT_URL, encodeWave(NOTE_FREQUENCIES_HZ.flatMap(createNoteSamples)));
