import type { CallRecord, MediaKind } from '@farline/common/api/documents';
import { retryWhileOffline } from '@farline/common/backend/retry';
import { isLive } from '@farline/common/calls/callStatus';
import { createRoomCall } from '@farline/common/calls/room/roomCall';
import { ignore } from '@farline/common/ignore';
import { createStore } from 'zustand/vanilla';

import type { Account } from '../account/account';
import { newId } from '../newId';
import type { Shell } from '../shell';
import type { ActiveRoom } from './callState';
import { nameOfPeer } from './peerName';

export function visitRoom(
  { services, device, t }: Shell,
  slug: string,
  kind?: MediaKind
): ActiveRoom {
  const call = createRoomCall(
    {
      ...services.backend,
      platform: services.media,
      network: services.network,
      tokenMemory: {
        recall: () => device.getState().roomToken,
        remember: (roomToken) => device.setState({ roomToken }),
      },
    },
    slug,
    kind
  );

  void call.open();

  return {
    type: 'room',
    id: newId(),
    title: t('rooms.callTitle'),
    call,
    record: createStore(() => ({ record: null })),
    close: () => call.leave(),
  };
}

/** A visit that a ring began. The room and the call record end together. */
export function visitForRing(
  shell: Shell,
  account: Account,
  record: CallRecord,
  kind: MediaKind
): ActiveRoom {
  const visit = visitRoom(shell, record.roomSlug ?? '', kind);
  const { call } = visit;
  const ring = createStore(() => ({ record }));
  const request = { callId: record.id, deviceId: shell.device.getState().id };

  const stopFollowing = account.records.calls.watch(record.id, (latest) => {
    ring.setState({ record: latest });
    if (!isLive(latest)) call.leave();
  });

  call.store.subscribe(({ phase, peers }, before) => {
    // If this never arrives, the seat lapses, and that ends the record.
    if (phase === 'ended' && before.phase !== 'ended') {
      retryWhileOffline(() => shell.services.backend.call('endAppCall', request)).catch(ignore);
    }

    // A call by email is between two people, so it is over when the other one has gone.
    if (record.type === 'app' && peers.length < before.peers.length) call.leave();
  });

  async function joinOrEnd(): Promise<void> {
    if (isLive(record)) await call.join({ callId: record.id });
    if (call.store.getState().phase !== 'joined') call.leave();
  }

  void joinOrEnd();

  return {
    ...visit,
    id: record.id,
    record: ring,
    title: nameOfPeer(record, account.addressBook.byPhone.getState().contacts, shell.t),

    close() {
      call.leave();
      stopFollowing();
    },
  };
}
