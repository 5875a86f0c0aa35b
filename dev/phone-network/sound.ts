import { WaveFile } from 'wavefile';

// Sound in the phone network is PCMU: 8,000 mu-law samples a second, one byte each.
const SAMPLE_RATE = 8000;
const MU_LAW = '8m';
const TONE_AMPLITUDE = 8000;

export const BYTES_PER_MS = SAMPLE_RATE / 1000;

/** A sine wave as PCMU. */
export function tone(hertz: number, ms: number): Buffer {
  const oneSecond = Int16Array.from(
    { length: SAMPLE_RATE },
    (_, index) => TONE_AMPLITUDE * Math.sin((2 * Math.PI * hertz * index) / SAMPLE_RATE)
  );

  const wave = new WaveFile();
  wave.fromScratch(1, SAMPLE_RATE, '16', oneSecond);
  wave.toMuLaw();

  return Buffer.alloc(Math.round(ms * BYTES_PER_MS), Uint8Array.from(wave.getSamples()));
}

/** PCMU as a 16-bit WAV file, which both phones and every browser play. */
export function toWav(sound: Buffer): Uint8Array {
  const wave = new WaveFile();
  wave.fromScratch(1, SAMPLE_RATE, MU_LAW, sound);
  wave.fromMuLaw();

  return wave.toBuffer();
}
