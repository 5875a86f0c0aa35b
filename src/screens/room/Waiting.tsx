import type { CallRecord } from '@farline/common/api/documents';
import type { RoomCall } from '@farline/common/calls/room/roomCall';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';

import { Avatar, Button, Centered, Hero, IconDisc, Scroller, Text } from '@/components';
import { useAnnouncement } from '@/hooks/useAnnouncement';
import { useShareRoom } from '@/hooks/useShareRoom';
import type { ActiveRoom } from '@/stores/calls/callState';

const EMBLEM_SIZE = 96;

function ringStatus({ status, ringingAt }: CallRecord) {
  if (status !== 'ringing') return 'call.connecting';

  return ringingAt === null ? 'inCall.calling' : 'inCall.ringing';
}

function WaitingForAnswer({ name, record }: { name: string; record: CallRecord }) {
  const { t } = useTranslation();
  const status = t(ringStatus(record));

  useAnnouncement(status);

  return (
    <>
      <Hero emblem={<Avatar name={name} size={EMBLEM_SIZE} />} title={name} hint={status} />

      {record.peerEmailVerified === false && (
        <Text color="orange" centered>
          {t('incoming.unverified')}
        </Text>
      )}
    </>
  );
}

function WaitingInRoom({ call }: { call: RoomCall }) {
  const { t } = useTranslation();
  const { room, self, ownerRing } = useStore(call.store);
  const share = useShareRoom();

  const name = room?.ownerName ?? '';
  const hint = {
    idle: undefined,
    ringing: t('room.ringingOwner', { name }),
    unanswered: t('room.ownerUnanswered'),
  }[ownerRing];

  useAnnouncement(hint);

  if (self?.role === 'owner') {
    return (
      <>
        <Hero
          emblem={<IconDisc icon="link" size={EMBLEM_SIZE} />}
          title={t('inCall.alone')}
          hint={t('inCall.aloneHint')}
        />
        <Button label={t('rooms.share')} icon="share" onPress={() => share(call.slug)} />
      </>
    );
  }

  return (
    <>
      <Hero
        emblem={<Avatar name={name} size={EMBLEM_SIZE} />}
        title={t('room.waitingFor', { name })}
        hint={hint}
      />

      {room?.guestsMayRing && ownerRing !== 'ringing' && (
        <Button
          label={t('room.ring', { name })}
          icon="bell"
          tone="green"
          onPress={call.ringOwner}
        />
      )}
    </>
  );
}

/** What someone sees while nobody else is in the room. */
export function Waiting({ visit }: { visit: ActiveRoom }) {
  const { record } = useStore(visit.record);
  const isSeated = useStore(visit.call.store, ({ self }) => self !== null);

  return (
    <Scroller>
      <Centered>
        {record && (record.type === 'app' || !isSeated) ? (
          <WaitingForAnswer name={visit.title} record={record} />
        ) : (
          <WaitingInRoom call={visit.call} />
        )}
      </Centered>
    </Scroller>
  );
}
