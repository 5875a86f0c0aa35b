import { gridLayout } from '@farline/common/calls/room/gridLayout';
import { tileNotice } from '@farline/common/calls/room/notices';
import type { Peer } from '@farline/common/calls/room/roomState';
import { useEffect, useState } from 'preact/hooks';

import { Avatar } from '../shared/Avatar';
import { Icon } from '../shared/Icon';
import { TrackVideo } from '../shared/TrackPlayers';
import type { JoinWords } from './words';

function Tile({ peer, words }: { peer: Peer; words: JoinWords }) {
  const notice = tileNotice(peer);
  const showsPicture = peer.video !== 'none' && !notice;

  return (
    <li class={`tile ${peer.speaking ? 'speaking' : ''}`}>
      {peer.videoTrack && <TrackVideo track={peer.videoTrack} class={`remote ${peer.video}`} />}

      {!showsPicture && (
        <div class="no-picture">
          <Avatar name={peer.name} />
          {notice && <p>{words.room[notice]}</p>}
        </div>
      )}

      <p class="name-tag">
        {peer.muted && <Icon name="microphoneOff" />}
        {peer.speaking && <Icon name="speaker" />}
        <bdi>{peer.name}</bdi>
        {peer.role === 'guest' && <span class="role">{words.room.guest}</span>}
        {peer.muted && <span class="unseen">{words.room.muted}</span>}
      </p>
    </li>
  );
}

const windowSize = () => ({ width: window.innerWidth, height: window.innerHeight });

export function TileGrid({ peers, words }: { peers: Peer[]; words: JoinWords }) {
  const [{ width, height }, setSize] = useState(windowSize);
  const { columns } = gridLayout(peers.length, width, height);

  useEffect(() => {
    const measure = () => setSize(windowSize);
    window.addEventListener('resize', measure);

    return () => window.removeEventListener('resize', measure);
  }, []);

  return (
    <ul class="tiles" style={{ '--columns': columns }}>
      {peers.map((peer) => (
        <Tile key={peer.seatId} peer={peer} words={words} />
      ))}
    </ul>
  );
}
