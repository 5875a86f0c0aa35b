import type { StoreApi } from 'zustand/vanilla';

import type { CallFunction } from '../../backend/functionCalls';
import { retryWhileOffline } from '../../backend/retry';
import { sleep } from '../../sleep';
import { isLive } from '../callStatus';
import type { RoomState } from './roomState';

const CHECK_MS = 2000;

/** Rings the room's owner, and shows it as ringing until they arrive or the ring ends. */
export async function followOwnerRing(
  call: CallFunction,
  store: StoreApi<RoomState>,
  currentToken: () => string | undefined
): Promise<void> {
  if (store.getState().ownerRing === 'ringing') return;

  const ask = async (name: 'ringOwner' | 'checkOwnerRing') => {
    const token = currentToken();
    const stillAlone = store.getState().peers.length === 0;

    return token && stillAlone ? retryWhileOffline(() => call(name, { token })) : null;
  };

  store.setState({ ownerRing: 'ringing' });

  try {
    let ring = await ask('ringOwner');

    while (ring && isLive(ring)) {
      await sleep(CHECK_MS);
      ring = await ask('checkOwnerRing');
    }

    store.setState({ ownerRing: ring ? 'unanswered' : 'idle' });
  } catch (error) {
    store.setState({ ownerRing: 'idle' });
    throw error;
  }
}
