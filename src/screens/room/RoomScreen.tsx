import { useStore } from 'zustand';

import type { ActiveRoom } from '@/stores/calls/callState';

import { InRoom } from './InRoom';
import { Lobby } from './Lobby';
import { RoomEnded } from './RoomEnded';

export function RoomScreen({ visit }: { visit: ActiveRoom }) {
  const phase = useStore(visit.call.store, (state) => state.phase);
  const beganWithRing = useStore(visit.record, ({ record }) => record !== null);

  if (phase === 'ended') return <RoomEnded visit={visit} />;

  return phase === 'joined' || beganWithRing ? (
    <InRoom visit={visit} />
  ) : (
    <Lobby call={visit.call} />
  );
}
