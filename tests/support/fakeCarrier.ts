import { randomUUID } from 'node:crypto';
import { Readable } from 'node:stream';

import { Refusal } from '@farline/common/api/errors';

export const NUMBERS_FOR_RENT = ['+12125550100', '+12125550101'];
export const SIGNED = { 'x-signature': 'from the carrier' };
export const RECORDED_SOUND = '0123456789';

/**
 * A phone network in memory, without audio. `carrier` is what the functions use, and each of its
 * commands is a Jest mock. `network` is the far side, whose events wait until a test takes them.
 */
export function createFakeCarrier(clock) {
  const calls = new Map();
  const rentals = new Map();
  const recordings = new Map();
  const events = [];
  const failing = new Set();
  let hasHardLimit = true;

  const emit = (event) => events.push({ at: clock.now(), ...event });

  function end(call, reason, endedAt = clock.now()) {
    if (call.outcome) return;

    const { callId, answeredAt } = call;
    Object.assign(call, { state: 'ended', outcome: { answeredAt, endedAt, reason } });
    emit({ type: 'ended', callId, answeredAt, reason, at: endedAt });
  }

  /** The call as it stands now, cut at its limit if that has passed. */
  function find(callId) {
    const call = calls.get(callId);

    if (hasHardLimit && call?.state === 'talking') {
      const limitAt = call.answeredAt + call.limitSeconds * 1000;
      if (limitAt <= clock.now()) end(call, 'time-limit', limitAt);
    }

    return call;
  }

  function open(details) {
    calls.set(details.callId, { ...details, state: 'ringing', answeredAt: null, outcome: null });
  }

  function pickUp(callId) {
    Object.assign(find(callId), { state: 'talking', answeredAt: clock.now() });
    emit({ type: 'answered', callId });
  }

  const commands = {
    placeCall(call) {
      if (!calls.has(call.callId)) {
        open(call);
        emit({ type: 'ringing', callId: call.callId });
      }

      return { answer: `answer to ${call.offer}` };
    },
    answerCall(callId, offer, limitSeconds) {
      const call = find(callId);
      if (call.state === 'ringing') pickUp(callId);
      if (call.state !== 'talking') throw new Refusal('call-ended');
      call.limitSeconds ??= limitSeconds;

      return { answer: `answer to ${offer}`, answeredAt: call.answeredAt };
    },
    reconnect: (_callId, offer) => ({ answer: `answer to ${offer}` }),
    setLimit: (callId, limitSeconds) => void Object.assign(find(callId), { limitSeconds }),
    sendDigits: () => undefined,
    hangUp(callId) {
      const call = find(callId);
      if (call) end(call, 'hung-up');

      return call?.outcome ?? null;
    },
    rejectAsBusy: (callId) => end(find(callId), 'busy'),
    sendToVoicemail(callId, maxSeconds) {
      const call = find(callId);
      if (call.state === 'ringing') Object.assign(call, { state: 'voicemail', maxSeconds });
    },

    searchNumbers: (areaCode) =>
      NUMBERS_FOR_RENT.filter((e164) => e164.startsWith(`+1${areaCode}`) && !rentals.has(e164)),
    takeNumber(e164, rentalId) {
      if (!rentals.has(e164)) rentals.set(e164, rentalId);

      return rentals.get(e164) === rentalId;
    },
    releaseNumber(e164, rentalId) {
      if (rentals.get(e164) === rentalId) rentals.delete(e164);
    },

    openRecording(recordingId) {
      const sound = recordings.get(recordingId);
      const read = async (start, last) => Readable.from(sound.subarray(start, last + 1));

      return sound ? { contentType: 'audio/wav', size: sound.length, read } : null;
    },
    deleteRecording: (recordingId) => void recordings.delete(recordingId),
  };

  const carrier = {
    available: true,
    verifyEvent: (body, headers) =>
      headers['x-signature'] === SIGNED['x-signature'] ? JSON.parse(body.toString()) : null,
  };

  for (const [name, command] of Object.entries(commands)) {
    carrier[name] = jest.fn(async (...details) => {
      if (failing.has(name)) throw new Error(`The carrier is down: ${name} ${details.join(' ')}`);

      return command(...details);
    });
  }

  const network = {
    calls,
    rentals,
    recordings,
    find,
    pickUp,
    end: (callId, reason = 'hung-up') => end(find(callId), reason),

    dialIn(to, from) {
      const callId = randomUUID();
      open({ callId, from, to });
      emit({ type: 'incoming', callId, from, to });

      return callId;
    },

    record(callId, durationMs) {
      const { from, to } = find(callId);
      const recordingId = randomUUID();

      recordings.set(recordingId, Buffer.from(RECORDED_SOUND));
      emit({ type: 'voicemail', callId, from, to, recordingId, durationMs });
      network.end(callId);
    },

    text: (to, from, body) => emit({ type: 'text', textId: `sms/${randomUUID()}`, from, to, body }),

    takeEvents() {
      for (const callId of calls.keys()) find(callId);

      return events.splice(0);
    },

    /** Runs `meanwhile` while the next such command is on its way to the carrier. */
    before(name, meanwhile) {
      carrier[name].mockImplementationOnce(async (...details) => {
        await meanwhile(...details);

        return commands[name](...details);
      });
    },

    /** The carrier obeys the next such command, and its reply never arrives. */
    loseReply(name) {
      carrier[name].mockImplementationOnce(async (...details) => {
        commands[name](...details);
        throw new Error('The carrier timed out');
      });
    },

    fail: (name) => failing.add(name),
    recover: () => failing.clear(),
    dropHardLimit: () => (hasHardLimit = false),
  };

  return { carrier, network };
}
