import { randomUUID } from 'node:crypto';
import { readdirSync, rmSync, writeFileSync } from 'node:fs';
import path from 'node:path';

import { toWav } from './sound';

/** Voicemail audio, kept as one WAV file for each recording. */
export function createRecordings(directory: string) {
  const fileOf = (recordingId: string) => path.join(directory, `${recordingId}.wav`);

  return {
    save(sound: Buffer): string {
      const recordingId = randomUUID();
      writeFileSync(fileOf(recordingId), toWav(sound));

      return recordingId;
    },

    list: () => readdirSync(directory).map((file) => path.basename(file, '.wav')),
    delete: (recordingId: string) => rmSync(fileOf(recordingId), { force: true }),
  };
}

export type Recordings = ReturnType<typeof createRecordings>;
