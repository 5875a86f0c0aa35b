import { setTimeout as sleep } from 'node:timers/promises';

import { tone } from './sound';

// A call can reach voicemail before the caller's audio has connected, which would lose the beep.
const PAUSE_BEFORE_BEEP_MS = 700;
const BEEP_MS = 400;
const FRAME_MS = 20;
const BEEP_FRAME = tone(1000, FRAME_MS);

/** Plays a beep to a caller, then keeps what they say. */
export function createAnsweringMachine(playToCaller: (callId: string, frame: Buffer) => void) {
  const tapes = new Map<string, { frames: Buffer[]; isRecording: boolean }>();

  return {
    async start(callId: string) {
      const tape = { frames: [], isRecording: false };
      tapes.set(callId, tape);

      await sleep(PAUSE_BEFORE_BEEP_MS);

      for (let played = 0; played < BEEP_MS; played += FRAME_MS) {
        playToCaller(callId, BEEP_FRAME);
        await sleep(FRAME_MS);
      }

      tape.isRecording = true;
    },

    hear(callId: string, frame: Buffer) {
      const tape = tapes.get(callId);
      if (tape?.isRecording) tape.frames.push(frame);
    },

    /** Gives the message, which is empty if the caller left before the beep. */
    finish(callId: string): Buffer {
      const frames = tapes.get(callId)?.frames ?? [];
      tapes.delete(callId);

      return Buffer.concat(frames);
    },
  };
}
