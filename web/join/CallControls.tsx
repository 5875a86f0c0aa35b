import { presenceOf } from '@farline/common/calls/room/outgoing';

import { browserMedia } from '../shared/browserMedia';
import { Control } from '../shared/Control';
import { fill } from '../shared/pageData';
import { useStore } from '../shared/useStore';
import type { PageProps } from './JoinPage';

export type PanelName = 'chat' | 'people';

interface CallControlsProps extends PageProps {
  panel: PanelName | null;
  onPanel: (panel: PanelName | null) => void;
}

export function CallControls({ call, words: { room }, panel, onPanel }: CallControlsProps) {
  const { unreadChat } = useStore(call.store);
  const media = useStore(call.media.store);

  const { camera, screen } = media;
  const { muted } = presenceOf(media);
  const toggle = (name: PanelName) => onPanel(panel === name ? null : name);

  return (
    <div class="controls">
      <Control
        icon={muted ? 'microphoneOff' : 'microphone'}
        label={muted ? room.unmute : room.mute}
        look={muted && 'on'}
        onClick={() => call.media.setMuted(!muted)}
      />

      <Control
        icon={camera ? 'camera' : 'cameraOff'}
        label={room.camera}
        pressed={camera !== null}
        onClick={() => call.media.setCamera(!camera)}
      />

      {camera && (
        <Control icon="switchCamera" label={room.switchCamera} onClick={call.media.switchCamera} />
      )}

      {browserMedia.canShareScreen && (
        <Control
          icon="screen"
          label={screen ? room.stopSharing : room.shareScreen}
          look={screen !== null && 'on'}
          onClick={() => call.media.setSharing(!screen)}
        />
      )}

      <Control
        icon="chat"
        label={room.chat}
        pressed={panel === 'chat'}
        onClick={() => toggle('chat')}
      >
        {unreadChat > 0 && (
          <span class="badge" role="status" aria-label={fill(room.unread, unreadChat)}>
            {unreadChat}
          </span>
        )}
      </Control>

      <Control
        icon="people"
        label={room.people}
        pressed={panel === 'people'}
        onClick={() => toggle('people')}
      />

      <Control icon="hangUp" label={room.leave} look="hang-up" onClick={call.leave} />
    </div>
  );
}
