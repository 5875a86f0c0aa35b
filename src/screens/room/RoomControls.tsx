import { presenceOf } from '@farline/common/calls/room/outgoing';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';

import { CallControl, CallControls, MuteControl, SpeakerControl } from '@/components';
import { useApp } from '@/hooks/useApp';
import type { ActiveRoom } from '@/stores/calls/callState';

import type { PanelName } from './RoomPanel';

interface RoomControlsProps {
  visit: ActiveRoom;
  onPanel: (name: PanelName) => void;
}

export function RoomControls({ visit, onPanel }: RoomControlsProps) {
  const { call } = visit;
  const { t } = useTranslation();
  const { desk } = useApp();
  const media = useStore(call.media.store);
  const unread = useStore(call.store, ({ unreadChat }) => unreadChat);

  const isOneToOne = useStore(visit.record, ({ record }) => record?.type === 'app');
  const { camera, screen } = media;

  return (
    <CallControls>
      <MuteControl muted={presenceOf(media).muted} onChange={call.media.setMuted} />

      <CallControl
        icon={camera ? 'camera' : 'cameraOff'}
        label={t('room.camera')}
        on={camera !== null}
        onPress={() => call.media.setCamera(!camera)}
      />

      <SpeakerControl />
      <CallControl
        icon="chat"
        label={t('room.chat')}
        unread={unread}
        onPress={() => onPanel('chat')}
      />

      <CallControl
        icon="switchCamera"
        label={t('room.switchCamera')}
        disabled={!camera}
        onPress={call.media.switchCamera}
      />

      <CallControl
        icon="screen"
        label={t(screen ? 'room.stopSharing' : 'room.shareScreen')}
        fill={screen ? 'controlOn' : 'control'}
        onPress={() => call.media.setSharing(!screen)}
      />

      <CallControl icon="people" label={t('room.people')} onPress={() => onPanel('people')} />
      <CallControl
        icon="hangUp"
        label={t(isOneToOne ? 'call.hangUp' : 'room.leave')}
        fill="hangUp"
        onPress={desk.close}
      />
    </CallControls>
  );
}
