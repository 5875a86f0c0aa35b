import type { CallRecord, MediaKind } from '@farline/common/api/documents';
import { errorCodeOf } from '@farline/common/api/errors';
import { APP_RING_MS, NUMBER_RING_MS } from '@farline/common/api/limits';
import { retryWhileOffline } from '@farline/common/backend/retry';
import { isPhoneCall } from '@farline/common/calls/callStatus';
import { ignore } from '@farline/common/ignore';
import { createStore } from 'zustand/vanilla';

import type { Account } from '../account/account';
import type { Shell } from '../shell';
import type { CallDesk } from './callDesk';
import { nameOfPeer } from './peerName';

export interface Incoming {
  account: Account;
  record: CallRecord;
  caller: string;
  answering: boolean;
  /** False while the system draws the ringing screen. */
  needsOwnScreen: boolean;
}

/** Rings for one incoming call at a time, and stops when it should. */
export function createRinger(shell: Shell, desk: CallDesk) {
  const { services, device, t } = shell;
  const { systemCalls, backend } = services;
  const store = createStore<{ incoming: Incoming | null }>(() => ({ incoming: null }));

  // A push and a listener both report a call, and may do so after it was dealt with.
  const rung = new Set<string>();
  const answered = new Set<string>();
  const declined = new Set<string>();
  let stopWatching: (() => void) | null = null;

  const tellServer = (name: 'answerAppCall' | 'endAppCall' | 'endPhoneCall', { id }: CallRecord) =>
    retryWhileOffline(() => backend.call(name, { callId: id, deviceId: device.getState().id }));

  function ringingAs(callId: string): Incoming | null {
    const { incoming } = store.getState();

    return incoming?.record.id === callId ? incoming : null;
  }

  function update(callId: string, change: Partial<Incoming>): void {
    const incoming = ringingAs(callId);

    if (incoming) store.setState({ incoming: { ...incoming, ...change } });
  }

  /** The system's call lives on if it has become the call that is under way. */
  function stopRinging(callId: string): void {
    const { active, live } = desk.store.getState();

    if (ringingAs(callId)) {
      stopWatching?.();
      store.setState({ incoming: null });
    }

    if (!live || active?.id !== callId) systemCalls.dismiss(callId).catch(ignore);
  }

  function ring(account: Account, record: CallRecord): void {
    const { id: callId, kind } = record;
    const caller = nameOfPeer(record, account.addressBook.byPhone.getState().contacts, t);
    const ringForMs = isPhoneCall(record) ? NUMBER_RING_MS : APP_RING_MS;
    const needsOwnScreen = !systemCalls.drawsRingingScreen;

    rung.add(callId);
    store.setState({ incoming: { account, record, caller, answering: false, needsOwnScreen } });

    // The server ends the ring. The timer is for a phone that loses its network meanwhile.
    const timer = setTimeout(() => stopRinging(callId), ringForMs);
    const cancel = account.records.calls.watch(callId, ({ status }) => {
      if (status !== 'ringing' && !ringingAs(callId)?.answering) stopRinging(callId);
    });

    stopWatching = () => {
      clearTimeout(timer);
      cancel();
    };

    const unverified = record.peerEmailVerified === false;
    const texts = {
      channel: t('system.incomingChannel'),
      body: t(`incoming.${kind}`),
      answer: t('call.answer'),
      decline: t('call.decline'),
    };

    systemCalls
      .showIncoming({
        callId,
        caller: unverified ? `${caller} (${t('incoming.unverified')})` : caller,
        kind,
        ringForMs,
        texts,
      })
      .catch(() => update(callId, { needsOwnScreen: true }));

    // Without this, the caller only goes on seeing "Calling".
    if (!isPhoneCall(record)) backend.call('confirmRinging', { callId }).catch(ignore);
  }

  return {
    store,
    ringingAs,
    stopRinging,

    /** Rings if the call is new and this phone is free. */
    offer(account: Account, record: CallRecord): void {
      const isFree = !store.getState().incoming && !desk.store.getState().live;
      const isNew =
        record.direction === 'in' && record.status === 'ringing' && !rung.has(record.id);

      if (isFree && isNew) ring(account, record);
    },

    async answer(account: Account, record: CallRecord, kind: MediaKind): Promise<void> {
      if (answered.has(record.id)) return;

      answered.add(record.id);
      rung.add(record.id);
      update(record.id, { answering: true });

      try {
        if (!isPhoneCall(record)) await tellServer('answerAppCall', record);
        if (!declined.has(record.id)) await desk.answer(account, record, kind);
      } catch (error) {
        shell.toast(t(`errors.${errorCodeOf(error)}`), 'error');
      }

      stopRinging(record.id);
    },

    async decline(record: CallRecord): Promise<void> {
      declined.add(record.id);
      rung.add(record.id);
      stopRinging(record.id);

      // If this never arrives, the call rings out at the server.
      await tellServer(isPhoneCall(record) ? 'endPhoneCall' : 'endAppCall', record).catch(ignore);
    },
  };
}

export type Ringer = ReturnType<typeof createRinger>;
