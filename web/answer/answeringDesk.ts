import type { CallRecord } from '@farline/common/api/documents';
import type { ErrorCode } from '@farline/common/api/errors';
import { NUMBER_RING_MS } from '@farline/common/api/limits';
import { paths } from '@farline/common/api/paths';
import { createCallRecords } from '@farline/common/backend/callRecords';
import { createFunctionCaller } from '@farline/common/backend/functionCalls';
import { retryWhileOffline } from '@farline/common/backend/retry';
import { createPhoneCall, type PhoneCall } from '@farline/common/calls/phone/phoneCall';
import { ignore } from '@farline/common/ignore';
import type { FirebaseApp } from 'firebase/app';
import { doc, getFirestore, onSnapshot } from 'firebase/firestore';
import { createStore } from 'zustand/vanilla';

import { browserMedia } from '../shared/browserMedia';
import { browserNetwork } from '../shared/browserNetwork';

interface DeskState {
  /** The "answer in a browser" setting. Null until it has been read. */
  allowed: boolean | null;
  online: boolean;
  ringing: CallRecord | null;
  active: { call: PhoneCall; caller: string } | null;
  error: ErrorCode | null;
}

/** Waits for calls to one user's rented number, and takes or declines them. */
export function openAnsweringDesk(app: FirebaseApp, userId: string) {
  const db = getFirestore(app);
  const services = {
    call: createFunctionCaller(app, location.origin),
    records: createCallRecords(db, userId),
    platform: browserMedia,
    network: browserNetwork,
    deviceId: crypto.randomUUID(),
  };

  const store = createStore<DeskState>(() => ({
    allowed: null,
    online: true,
    ringing: null,
    active: null,
    error: null,
  }));

  let lastRungId: string | undefined;
  let ringTimer: number | undefined;

  function showRinging(calls: CallRecord[]): void {
    const ringing = calls.find(({ type }) => type === 'pstn_in');
    if (ringing?.id === lastRungId) return;

    lastRungId = ringing?.id;
    store.setState(ringing ? { ringing, error: null } : { ringing: null });

    // The server ends the ring. The timer is for a page that loses its network meanwhile.
    clearTimeout(ringTimer);
    ringTimer = window.setTimeout(() => store.setState({ ringing: null }), NUMBER_RING_MS);
  }

  const subscriptions = [
    browserNetwork.watchOnline((online) => store.setState({ online })),

    onSnapshot(
      doc(db, paths.settings(userId)),
      (settings) => store.setState({ allowed: settings.get('browserAnswer') === true }),
      // The rules refuse somebody who has signed in here but has no account in the app.
      () => store.setState({ allowed: false })
    ),

    services.records.watchIncoming(showRinging),
  ];

  return {
    store,

    async answer({ id, peer }: CallRecord): Promise<void> {
      const call = createPhoneCall(services);
      store.setState({ active: { call, caller: peer }, error: null });

      const stopWatching = call.store.subscribe(({ phase, error }) => {
        if (phase !== 'ended') return;

        stopWatching();
        call.close();
        store.setState({ active: null, error });
      });

      await call.answer(id, 'browser');
    },

    decline({ id }: CallRecord): void {
      const request = { callId: id, deviceId: services.deviceId };
      store.setState({ ringing: null });

      // If this never arrives, the call rings out at the server.
      retryWhileOffline(() => services.call('endPhoneCall', request)).catch(ignore);
    },

    close(): void {
      store.getState().active?.call.close();
      subscriptions.forEach((cancel) => cancel());
    },
  };
}

export type AnsweringDesk = ReturnType<typeof openAnsweringDesk>;
