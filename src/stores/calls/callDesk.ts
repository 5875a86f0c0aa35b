import type { CallRecord, MediaKind } from '@farline/common/api/documents';
import type { Quote } from '@farline/common/api/phoneCalls';
import { retryWhileOffline } from '@farline/common/backend/retry';
import { isPhoneCall } from '@farline/common/calls/callStatus';
import { createPhoneCall, type PhoneCall } from '@farline/common/calls/phone/phoneCall';
import type { Cancel } from '@farline/common/cancel';
import { postDialSteps } from '@farline/common/dialing';
import { ignore } from '@farline/common/ignore';
import { createStore } from 'zustand/vanilla';

import type { Account } from '../account/account';
import { newId } from '../newId';
import type { Shell } from '../shell';
import type { ActiveCall, CallState } from './callState';
import { holdDevice, isUnderWay, recordOf } from './holdDevice';
import { nameOfNumber } from './peerName';
import { visitForRing, visitRoom } from './roomVisit';

function startsWithVideo(active: ActiveCall): boolean {
  if (active.type === 'phone') return false;

  return (recordOf(active) ?? active.call.store.getState().room)?.kind === 'video';
}

/** Starts calls of every kind, and holds the one that is on screen. */
export function createCallDesk(shell: Shell, currentAccount: () => Account | null) {
  const { services, device, t } = shell;
  const store = createStore<CallState>(() => ({ active: null, live: false, speaker: false }));

  function setSpeaker(speaker: boolean): void {
    services.callAudio.setSpeaker(speaker);
    store.setState({ speaker });
  }

  function close(): void {
    store.getState().active?.close();
    store.setState({ active: null });
  }

  function show(active: ActiveCall): void {
    let releaseDevice: Cancel | null = null;

    function followPhase(): void {
      const live = isUnderWay(active);
      if (live === (releaseDevice !== null)) return;

      releaseDevice?.();
      releaseDevice = live ? holdDevice(shell, active, startsWithVideo(active)) : null;
      store.setState({ live });

      const prefersSpeaker = currentAccount()?.preferences.store.getState().speakerDefault === true;
      if (live) setSpeaker(prefersSpeaker || startsWithVideo(active));
    }

    close();
    store.setState({ active });
    active.call.store.subscribe(followPhase);
    followPhase();
  }

  /** The voicemail player must let go of the audio before a call takes it, not after. */
  const stopOtherAudio = () => services.voicemailPlayer.stop().catch(ignore);

  function showPhoneCall(account: Account, id: string, number: string): PhoneCall {
    const call = createPhoneCall({
      call: services.backend.call,
      records: account.records.calls,
      platform: services.media,
      network: services.network,
      deviceId: device.getState().id,
    });
    const title = nameOfNumber(number, account.addressBook.byPhone.getState().contacts, t);

    show({ type: 'phone', id, title, call, record: call.store, close: call.close });

    return call;
  }

  /** Shows a room's lobby. A link that is opened during a call must not end that call. */
  async function openRoom(slug: string) {
    await stopOtherAudio();
    if (store.getState().live) return shell.toast(t('errors.already-on-a-call'), 'error');

    const visit = visitRoom(shell, slug);
    show(visit);

    return visit.call;
  }

  return {
    store,
    setSpeaker,
    close,
    openRoom,

    async joinRoom(slug: string): Promise<void> {
      const call = await openRoom(slug);

      await call?.join({});
    },

    async ringUser(account: Account, email: string, kind: MediaKind): Promise<void> {
      await stopOtherAudio();
      const record = await services.backend.call('ringByEmail', {
        requestId: newId(),
        email,
        kind,
      });

      if (store.getState().active?.id !== record.id)
        show(visitForRing(shell, account, record, kind));
    },

    async callPhone(account: Account, quote: Quote, postDial: string): Promise<void> {
      await stopOtherAudio();
      if (store.getState().live) return;

      const requestId = newId();
      const { region } = account.dialer.getState();
      const request = {
        requestId,
        number: quote.e164,
        region,
        centsPerMinute: quote.centsPerMinute,
      };

      await showPhoneCall(account, requestId, quote.e164).place(request, postDialSteps(postDial));
    },

    async answer(account: Account, record: CallRecord, kind: MediaKind): Promise<void> {
      await stopOtherAudio();

      if (isPhoneCall(record)) {
        return showPhoneCall(account, record.id, record.peer).answer(record.id, 'app');
      }

      const request = { callId: record.id, deviceId: device.getState().id };
      await retryWhileOffline(() => services.backend.call('answerAppCall', request));

      show(visitForRing(shell, account, { ...record, status: 'answered' }, kind));
    },
  };
}

export type CallDesk = ReturnType<typeof createCallDesk>;
