import type { RoomCall } from '@farline/common/calls/room/roomCall';

import { Frame } from '../shared/Frame';
import { useStore } from '../shared/useStore';
import { CallView } from './CallView';
import { Lobby } from './Lobby';
import { recall, remember } from './tabMemory';
import type { JoinWords } from './words';

export interface PageProps {
  call: RoomCall;
  words: JoinWords;
}

export function JoinPage({ call, words }: PageProps) {
  const { phase, room, error, ending } = useStore(call.store);
  const { camera, missing } = useStore(call.media.store);

  if (phase === 'joined') return <CallView call={call} words={words} />;

  if (error === 'room-not-found') {
    return (
      <Frame emblem="link">
        <h1>{words.errors[error]}</h1>
      </Frame>
    );
  }

  if (ending) {
    return (
      <Frame emblem="hangUp">
        <div role="alert">
          <h1>{words.room.ending[ending]}</h1>
        </div>

        {(ending === 'left' || ending === 'connection-lost') && (
          <button class="button" onClick={() => location.reload()}>
            {words.room.rejoin}
          </button>
        )}
      </Frame>
    );
  }

  // Somebody who reloads has a seat to take back, however locked or full the room is.
  const closed = room && room.state !== 'open' && !recall().token ? room.state : null;

  return (
    <Lobby
      words={words}
      ownerName={room?.ownerName}
      voiceOnly={room?.kind === 'voice'}
      camera={camera}
      missing={missing}
      error={error ?? (closed && `room-${closed}`)}
      joining={phase === 'joining'}
      onJoin={(name) => {
        remember({ name });
        void call.join({ name });
      }}
    />
  );
}
