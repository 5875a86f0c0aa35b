import { Refusal } from '@farline/common/api/errors';
import type { Cancel } from '@farline/common/cancel';

import type { CarrierEndReason, CarrierEvent } from '../../functions/src/seams/carrier';
import type { MovableClock } from '../clock/movableClock';
import type { CallState, CallSummary } from './call';
import { TEST_NUMBERS } from './testNumbers';

export const TEST_NUMBER_DELAY_MS = 500;
export const RING_TIMEOUT_MS = 60_000;

const TEST_NUMBER_RESULTS: Record<string, 'answer' | 'ring' | 'busy' | 'failed'> = {
  [TEST_NUMBERS.echo]: 'answer',
  [TEST_NUMBERS.echoInFrance]: 'answer',
  [TEST_NUMBERS.noAnswer]: 'ring',
  [TEST_NUMBERS.busy]: 'busy',
  [TEST_NUMBERS.failed]: 'failed',
};

interface SwitchboardOptions {
  clock: MovableClock;
  emit(event: CarrierEvent): void;
  onStateChange(call: CallSummary): void;
}

type Parties = Pick<CallSummary, 'callId' | 'from' | 'to'>;

/** The state of every call, and the events that tell of it. It knows nothing of audio. */
export function createSwitchboard({ clock, emit, onStateChange }: SwitchboardOptions) {
  const calls = new Map<string, CallSummary>();
  const nextSteps = new Map<string, Cancel>();
  const playedDigits = new Set<string>();
  let isHardLimitOn = true;

  /** A call waits for one thing at a time, so each step replaces the one before. */
  function setNextStep({ callId }: CallSummary, at: number, step: (at: number) => void) {
    nextSteps.get(callId)?.();
    nextSteps.set(
      callId,
      clock.at(at, () => step(at))
    );
  }

  function callIn(state: CallState, callId: string) {
    const call = calls.get(callId);

    return call?.state === state ? call : undefined;
  }

  function open(details: Parties & Pick<CallSummary, 'direction' | 'farEnd' | 'limitSeconds'>) {
    const call: CallSummary = {
      ...details,
      state: 'ringing',
      digits: '',
      answeredAt: null,
      outcome: null,
    };

    calls.set(call.callId, call);
    setNextStep(call, clock.now() + RING_TIMEOUT_MS, (at) => end(call, 'no-answer', at));

    return call;
  }

  function holdLimit(call: CallSummary, notBefore: number) {
    if (call.answeredAt === null || call.limitSeconds === null || call.outcome) return;

    const deadline = Math.max(call.answeredAt + call.limitSeconds * 1000, notBefore);

    setNextStep(call, deadline, (at) => {
      if (isHardLimitOn) end(call, 'time-limit', at);
    });
  }

  function pickUp(call: CallSummary, at: number) {
    call.state = 'talking';
    call.answeredAt = at;
    holdLimit(call, at);

    emit({ type: 'answered', callId: call.callId, at });
    onStateChange(call);

    return at;
  }

  function end(call: CallSummary, reason: CarrierEndReason, at: number) {
    const { callId, answeredAt } = call;

    call.state = reason === 'busy' ? 'busy' : 'ended';
    call.outcome = { answeredAt, endedAt: at, reason };
    nextSteps.get(callId)?.();

    emit({ type: 'ended', callId, answeredAt, reason, at });
    onStateChange(call);
  }

  function liveCall(callId: string) {
    const call = callIn('ringing', callId) ?? callIn('talking', callId);
    if (!call) throw new Refusal('call-ended', 'The call has ended.');

    return call;
  }

  return {
    liveCall,
    find: (callId: string) => calls.get(callId),
    list: () => [...calls.values()],

    place(parties: Parties, limitSeconds: number) {
      if (calls.has(parties.callId)) return;

      const result = TEST_NUMBER_RESULTS[parties.to];
      const farEnd = result ? 'test-number' : 'outside-phone';
      const call = open({ ...parties, direction: 'out', farEnd, limitSeconds });
      const soon = clock.now() + TEST_NUMBER_DELAY_MS;

      if (result === 'busy' || result === 'failed') {
        setNextStep(call, soon, (at) => end(call, result, at));
        return;
      }

      emit({ type: 'ringing', callId: call.callId, at: clock.now() });
      if (result === 'answer') setNextStep(call, soon, (at) => pickUp(call, at));
    },

    receive(parties: Parties, farEnd: CallSummary['farEnd']) {
      open({ ...parties, direction: 'in', farEnd, limitSeconds: null });
      emit({ type: 'incoming', ...parties, at: clock.now() });
    },

    /** Gives the time of the first answer. A repeat leaves the limit where it now is. */
    answer(callId: string, limitSeconds: number | null = null) {
      const call = liveCall(callId);
      call.limitSeconds ??= limitSeconds;

      return call.answeredAt ?? pickUp(call, clock.now());
    },

    setLimit(callId: string, limitSeconds: number) {
      const call = calls.get(callId);
      if (!call) return;

      call.limitSeconds = limitSeconds;
      holdLimit(call, clock.now());
    },

    setHardLimit(isOn: boolean) {
      isHardLimitOn = isOn;
      calls.forEach((call) => holdLimit(call, clock.now()));
    },

    playDigits(callId: string, sequence: number, digits: string) {
      const call = callIn('talking', callId);
      const key = `${callId}/${sequence}`;
      if (!call || playedDigits.has(key)) return;

      playedDigits.add(key);
      call.digits += digits;
    },

    hangUp(callId: string, reason: CarrierEndReason = 'hung-up') {
      const call = calls.get(callId);
      if (call && !call.outcome) end(call, reason, clock.now());

      return call?.outcome ?? null;
    },

    rejectAsBusy(callId: string) {
      const call = callIn('ringing', callId);
      if (call) end(call, 'busy', clock.now());
    },

    sendToVoicemail(callId: string, maxSeconds: number) {
      const call = callIn('ringing', callId);
      if (!call) return;

      call.state = 'voicemail';
      call.limitSeconds = maxSeconds;
      setNextStep(call, clock.now() + maxSeconds * 1000, (at) => end(call, 'time-limit', at));
      onStateChange(call);
    },
  };
}
