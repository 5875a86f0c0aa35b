import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';

import { Button, CallEnded, Notice } from '@/components';
import { useApp } from '@/hooks/useApp';
import type { ActiveRoom } from '@/stores/calls/callState';

export function RoomEnded({ visit }: { visit: ActiveRoom }) {
  const { t } = useTranslation();
  const { desk } = useApp();
  const { ending, error } = useStore(visit.call.store);
  const { record } = useStore(visit.record);

  const lostConnection = ending === 'connection-lost';

  if (record?.type === 'app') {
    const reason = lostConnection ? ending : (record.endReason ?? 'hung-up');

    return (
      <CallEnded outcome={t(`outcome.${reason}`)} hint={visit.title}>
        {(error === 'offline' || error === 'timeout') && (
          <Notice tone="error" text={t(`errors.${error}`)} />
        )}
      </CallEnded>
    );
  }

  return (
    <CallEnded outcome={t(`room.ending.${ending ?? 'left'}`)}>
      {error && <Notice tone="error" text={t(`errors.${error}`)} />}
      {lostConnection && (
        <Button label={t('room.rejoin')} onPress={() => desk.openRoom(visit.call.slug)} />
      )}
    </CallEnded>
  );
}
