import { createStore, type StoreApi } from 'zustand/vanilla';

import type { RequestOf } from '../../api';
import type { CallRecord } from '../../api/documents';
import { errorCodeOf, Refusal, type ErrorCode } from '../../api/errors';
import type { CallRecords } from '../../backend/callRecords';
import type { CallFunction } from '../../backend/functionCalls';
import { retryWhileOffline } from '../../backend/retry';
import type { Cancel } from '../../cancel';
import type { PostDialStep } from '../../dialing';
import { ignore } from '../../ignore';
import type { Network } from '../../network';
import { sleep } from '../../sleep';
import { isLive } from '../callStatus';
import { createLocalMedia, type LocalMedia } from '../localMedia';
import type { MediaPlatform } from '../media';
import type { Track } from '../webRtc';
import { createCarrierAudio, type Exchange } from './carrierAudio';
import { createDigitSender } from './digitSender';

export interface PhoneCallServices {
  call: CallFunction;
  records: CallRecords;
  platform: MediaPlatform;
  network: Network;
  deviceId: string;
}

export interface PhoneCallState {
  phase: 'calling' | 'ringing' | 'talking' | 'ended';
  /** The server's account of the call. It goes on arriving after the end, to bring the bill. */
  record: CallRecord | null;
  /** By this device's clock, which may not agree with the server's. */
  talkingSince: number | null;
  reconnecting: boolean;
  error: ErrorCode | null;
  remoteAudio: Track | null;
  /** What follows a semicolon in the dialed number, and waits for a tap. */
  heldSteps: PostDialStep[];
}

/** One call to or from the phone network. The server owns its price, clock and cut-off. */
export interface PhoneCall {
  store: StoreApi<PhoneCallState>;
  media: LocalMedia;
  place(request: Omit<RequestOf<'placeCall'>, 'offer'>, postDial: PostDialStep[]): Promise<void>;
  answer(callId: string, device: 'app' | 'browser'): Promise<void>;
  sendDigits(digits: string): Promise<void>;
  sendHeldDigits(): Promise<void>;
  hangUp(): void;
  /** Hangs up, and stops following the record. */
  close(): void;
}

export function createPhoneCall(services: PhoneCallServices): PhoneCall {
  const { call, records, deviceId } = services;
  const media = createLocalMedia(services.platform);
  const store = createStore<PhoneCallState>(() => ({
    phase: 'calling',
    record: null,
    talkingSince: null,
    reconnecting: false,
    error: null,
    remoteAudio: null,
    heldSteps: [],
  }));

  let callId = '';
  let afterAnswer: PostDialStep[] = [];
  let stopFollowing: Cancel | undefined;

  const isIn = (phase: PhoneCallState['phase']) => store.getState().phase === phase;

  const audio = createCarrierAudio({
    ...services,
    media,
    exchangeAgain: (offer) => call('reconnectPhoneCall', { callId, offer }),
    onRemoteAudio: (remoteAudio) => store.setState({ remoteAudio }),
    onReconnecting: (reconnecting) => store.setState({ reconnecting }),
    onLost: () => hangUp('offline'),
  });

  const queueDigits = createDigitSender((sequence, digits) =>
    call('sendDigits', { callId, sequence, digits })
  );

  function endHere(error: ErrorCode | null): void {
    audio.close();
    media.release();
    store.setState({ phase: 'ended', error, remoteAudio: null, heldSteps: [] });
  }

  function endAtServer(): void {
    // If this never arrives, the carrier ends the call when its audio stops.
    retryWhileOffline(() => call('endPhoneCall', { callId, deviceId })).catch(ignore);
  }

  function hangUp(error: ErrorCode | null = null): void {
    if (isIn('ended')) return;

    endHere(error);
    if (callId) endAtServer();
  }

  async function sendDigits(digits: string): Promise<void> {
    if (!isIn('talking')) return;

    await queueDigits(digits).catch((error: unknown) => {
      if (isIn('talking')) store.setState({ error: errorCodeOf(error) });
    });
  }

  async function sendSteps(steps: PostDialStep[]): Promise<void> {
    store.setState({ heldSteps: [] });

    for (const [index, step] of steps.entries()) {
      if (!isIn('talking')) return;
      if (step.type === 'wait') return store.setState({ heldSteps: steps.slice(index + 1) });

      await (step.type === 'pause' ? sleep(step.ms) : sendDigits(step.digits));
    }
  }

  function onRecord(record: CallRecord): void {
    store.setState({ record });

    if (isIn('ended')) return;
    if (!isLive(record)) return endHere(null);

    const answeredHere = record.direction === 'out' || record.answeredBy === deviceId;

    if (record.status === 'answered' && answeredHere && !isIn('talking')) {
      store.setState({ phase: 'talking', talkingSince: Date.now() });
      void sendSteps(afterAnswer);
    } else if (isIn('calling') && record.direction === 'out' && record.ringingAt !== null) {
      store.setState({ phase: 'ringing' });
    }
  }

  /** The user may have hung up before the server replied. */
  function follow(id: string): void {
    callId = id;

    if (isIn('ended')) endAtServer();
    else stopFollowing = records.watch(id, onRecord);
  }

  const retryUntilEnded = <Reply>(request: () => Promise<Reply>) =>
    retryWhileOffline(() =>
      isIn('ended') ? Promise.reject(new Refusal('call-ended')) : request()
    );

  async function start(exchange: Exchange): Promise<void> {
    try {
      await media.requireMicrophone();
      if (!isIn('ended')) await audio.connect(exchange);
    } catch (error) {
      hangUp(errorCodeOf(error));
    }
  }

  return {
    store,
    media,
    sendDigits,
    sendHeldDigits: () => sendSteps(store.getState().heldSteps),
    hangUp: () => hangUp(),

    place: (request, postDial) =>
      start(async (offer) => {
        const placed = await retryUntilEnded(() => call('placeCall', { ...request, offer }));

        afterAnswer = postDial;
        follow(placed.callId);

        return placed;
      }),

    answer(id, device) {
      follow(id);

      return start((offer) =>
        retryUntilEnded(() => call('answerPhoneCall', { callId, deviceId, device, offer }))
      );
    },

    close() {
      hangUp();
      stopFollowing?.();
    },
  };
}
