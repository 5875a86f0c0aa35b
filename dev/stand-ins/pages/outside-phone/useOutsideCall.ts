import { useEffect, useState } from 'preact/hooks';

import { askNetwork, listCalls } from '../server';
import { usePolled } from '../usePolled';
import { liftHandset, type Handset, type Negotiate } from './handset';

/** The call that the page shows: its own while that is live, else one that is ringing it. */
export function useOutsideCall() {
  const { value: calls = [] } = usePolled(listCalls);
  const [handset, setHandset] = useState<Handset>();

  const own = calls.find(({ callId }) => callId === handset?.callId);
  const isOwnLive = own?.outcome === null;
  const incoming = calls.find(
    (call) =>
      call.farEnd === 'outside-phone' && call.direction === 'out' && call.state === 'ringing'
  );

  const hasOwnEnded = Boolean(own?.outcome);

  useEffect(() => () => handset?.putDown(), [handset]);

  useEffect(() => {
    if (hasOwnEnded) handset?.putDown();
  }, [handset, hasOwnEnded]);

  const lift = async (negotiate: Negotiate) => setHandset(await liftHandset(negotiate));

  return {
    call: isOwnLive ? own : (incoming ?? own),
    earpiece: handset?.earpiece ?? null,

    dial: (parties: { from: string | null; to: string }) =>
      lift((offer) => askNetwork('dial', { ...parties, offer })),

    answer: (callId: string) => lift((offer) => askNetwork('answer', { callId, offer })),
  };
}
