import { connectionNotice } from '@farline/common/calls/room/notices';
import { useState } from 'preact/hooks';

import { fill } from '../shared/pageData';
import { TrackVideo, Voices } from '../shared/TrackPlayers';
import { useStore } from '../shared/useStore';
import { CallControls, type PanelName } from './CallControls';
import { ChatPanel } from './ChatPanel';
import type { PageProps } from './JoinPage';
import { Panel } from './Panel';
import { PeopleList } from './PeopleList';
import { TileGrid } from './TileGrid';
import { Waiting } from './Waiting';

export function CallView({ call, words }: PageProps) {
  const state = useStore(call.store);
  const { camera, screen, missing } = useStore(call.media.store);
  const [panel, setPanel] = useState<PanelName | null>(null);

  const { peers, announcement, error } = state;
  const connection = connectionNotice(state);

  return (
    <main class="call">
      <h1 class="unseen">{words.join.title}</h1>

      <div role="status">
        {connection && <p class="notice">{words.room[connection]}</p>}
        {missing && <p class="notice">{words.join.missing[missing]}</p>}
        {screen && <p class="notice">{words.room.youAreSharing}</p>}
        {error && <p class="notice">{words.errors[error]}</p>}
      </div>

      <Voices
        voices={peers.map((peer) => ({ id: peer.seatId, track: peer.audioTrack }))}
        tapToHear={words.join.tapToHear}
      />

      <div class="stage-and-panel">
        <div class="stage">
          {peers.length > 0 ? (
            <TileGrid peers={peers} words={words} />
          ) : (
            <Waiting call={call} words={words} />
          )}

          {camera && !screen && (
            <TrackVideo track={camera.track} class={`self ${camera.mirrored ? 'mirrored' : ''}`} />
          )}

          <p class="announcement" role="status">
            {announcement && fill(words.room.announcement[announcement.type], announcement.name)}
          </p>
        </div>

        {panel && (
          <Panel title={words.room[panel]} close={words.room.close} onClose={() => setPanel(null)}>
            {panel === 'chat' ? (
              <ChatPanel call={call} words={words} />
            ) : (
              <PeopleList call={call} words={words} />
            )}
          </Panel>
        )}
      </div>

      <CallControls call={call} words={words} panel={panel} onPanel={setPanel} />
    </main>
  );
}
