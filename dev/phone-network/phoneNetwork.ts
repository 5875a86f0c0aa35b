import { randomUUID } from 'node:crypto';

import { Refusal } from '@farline/common/api/errors';

import type { CarrierEvent } from '../../functions/src/seams/carrier';
import type { MovableClock } from '../clock/movableClock';
import { createAnsweringMachine } from './answeringMachine';
import type { CallSummary, ScriptedCall, OutsideText } from './call';
import { createCallAudio, type Side } from './callAudio';
import { openMediaLeg } from './mediaLeg';
import type { NumberPool } from './numberPool';
import type { Recordings } from './recordings';
import { BYTES_PER_MS, tone } from './sound';
import { createSwitchboard } from './switchboard';
import { NO_MEDIA } from './testNumbers';

interface PhoneNetworkOptions {
  clock: MovableClock;
  emit(event: CarrierEvent): void;
  numbers: NumberPool;
  recordings: Recordings;
}

const SCRIPTED_MESSAGE_HERTZ = 440;

/** Joins the switchboard to the audio: each call's state decides where its sound goes. */
export function createPhoneNetwork({ clock, emit, numbers, recordings }: PhoneNetworkOptions) {
  const switchboard = createSwitchboard({ clock, emit, onStateChange });
  const audio = createCallAudio({ openLeg: openMediaLeg, onSound, onLost });
  const machine = createAnsweringMachine((callId, frame) => audio.play(callId, 'outside', frame));
  const scriptedMessageSeconds = new Map<string, number>();

  function onSound(callId: string, from: Side, frame: Buffer) {
    const call = switchboard.find(callId);

    if (call?.state === 'talking') {
      const isEcho = call.farEnd === 'test-number';
      audio.play(callId, isEcho || from === 'outside' ? 'device' : 'outside', frame);
    } else if (call?.state === 'voicemail' && from === 'outside') {
      machine.hear(callId, frame);
    }
  }

  function onLost(callId: string, side: Side) {
    if (side === 'outside') {
      switchboard.hangUp(callId);
    } else if (switchboard.find(callId)?.state !== 'voicemail') {
      switchboard.hangUp(callId, 'media-lost');
    }
  }

  function onStateChange(call: CallSummary) {
    if (call.state === 'voicemail') {
      takeMessage(call);
    } else if (call.outcome) {
      deliverMessage(call, machine.finish(call.callId), call.outcome.endedAt);
      void audio.release(call.callId);
    }
  }

  function takeMessage(call: CallSummary) {
    const seconds = scriptedMessageSeconds.get(call.callId);

    if (seconds === undefined) {
      void machine.start(call.callId);
      return;
    }

    const durationMs = Math.min(seconds, call.limitSeconds ?? seconds) * 1000;
    deliverMessage(call, tone(SCRIPTED_MESSAGE_HERTZ, durationMs), clock.now());
    switchboard.hangUp(call.callId);
  }

  function deliverMessage({ callId, from, to }: CallSummary, sound: Buffer, at: number) {
    if (sound.length === 0) return;

    const recordingId = recordings.save(sound);
    const durationMs = Math.round(sound.length / BYTES_PER_MS);

    emit({ type: 'voicemail', callId, from, to, recordingId, durationMs, at });
  }

  function requireRented(e164: string) {
    if (!numbers.listHeld().includes(e164)) {
      throw new Refusal('not-found', `${e164} is not in service. Rent it in the app first.`);
    }
  }

  return {
    switchboard,
    audio,
    numbers,
    recordings,

    async dial({ from, to, messageSeconds, offer }: ScriptedCall & { offer: string }) {
      requireRented(to);

      const callId: string = randomUUID();
      const answer = await audio.connect(callId, 'outside', offer);

      if (messageSeconds !== undefined) scriptedMessageSeconds.set(callId, messageSeconds);
      switchboard.receive({ callId, from, to }, offer === NO_MEDIA ? 'script' : 'outside-phone');

      return { callId, answer };
    },

    sendText(text: OutsideText) {
      requireRented(text.to);
      emit({ type: 'text', textId: randomUUID(), ...text, at: clock.now() });
    },
  };
}

export type PhoneNetwork = ReturnType<typeof createPhoneNetwork>;
