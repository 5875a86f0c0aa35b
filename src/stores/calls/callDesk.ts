import type { CallRecord, MediaKind } from '@farline/common/api/documents';
import type { Quote } from '@farline/common/api/phoneCalls';
import { isLive, isPhoneCall } from '@farline/common/calls/callStatus';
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

    call.store.subscribe(({ record }, before) => {
      if (record && record !== before.record) {
        account.overview.setState({ unfinishedCallId: isLive(record) ? record.id : null });
      }
    });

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

      const { active, live } = store.getState();
      if (active?.id === record.id) return;

      // A call that was answered while this one was being placed comes first.
      const visit = visitForRing(shell, account, record, kind);
      if (live || account !== currentAccount()) visit.close();
      else show(visit);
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
      if (account !== currentAccount()) return;

      if (isPhoneCall(record)) {
        return showPhoneCall(account, record.id, record.peer).answer(record.id, 'app');
      }

      show(visitForRing(shell, account, { ...record, status: 'answered' }, kind));
    },
  };
}

export type CallDesk = ReturnType<typeof createCallDesk>;
