import type { Room } from '@farline/common/api/documents';
import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import {
  Button,
  IconButton,
  IconDisc,
  ListDetail,
  PagedListView,
  Row,
  Screen,
  SectionTitle,
  Stack,
  Strip,
  type Selection,
} from '@/components';
import { useAccount, useOnline } from '@/hooks/useApp';
import { useCalling } from '@/hooks/useCalling';
import { useFormats } from '@/hooks/useFormats';
import { useShareRoom } from '@/hooks/useShareRoom';

import { RingObstacleNotice } from './RingObstacleNotice';
import { RingUserForm } from './RingUserForm';
import { RoomDetail } from './RoomDetail';
import { KIND_ICONS } from './kindIcons';

function RoomRow({ room, selectedId, open }: Selection & { room: Room }) {
  const { t } = useTranslation();
  const formats = useFormats();
  const { join } = useCalling();
  const share = useShareRoom();

  return (
    <Row
      title={t(`rooms.kind.${room.kind}`)}
      details={[formats.moment(room.lastActiveAt)]}
      leading={<IconDisc icon={KIND_ICONS[room.kind]} />}
      selected={room.id === selectedId}
      accessibilityHint={t('room.join')}
      onPress={() => join(room.slug)}
      actions={
        <>
          <IconButton
            icon="share"
            label={t('rooms.share')}
            look="plain"
            onPress={() => share(room.slug)}
          />
          <IconButton
            icon="more"
            label={t('rooms.options')}
            look="plain"
            onPress={() => open(room.id)}
          />
        </>
      }
    />
  );
}

function WaysToCall() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const online = useOnline();

  return (
    <>
      <Strip>
        <Button
          label={t('rooms.new')}
          icon="plus"
          disabled={!online}
          onPress={() => navigation.navigate('NewRoom')}
        />

        <Button
          label={t('rooms.joinByLink')}
          icon="link"
          look="outline"
          disabled={!online}
          onPress={() => navigation.navigate('JoinByLink')}
        />
      </Strip>

      <Stack>
        <RingObstacleNotice />
        <RingUserForm />
      </Stack>

      <SectionTitle title={t('rooms.recent')} />
    </>
  );
}

/** Without the usual emblem, which would push its words off a small screen. */
function NoRooms() {
  const { t } = useTranslation();

  return (
    <Row
      title={t('rooms.empty')}
      details={[t('rooms.emptyHint')]}
      leading={<IconDisc icon="link" />}
    />
  );
}

export function CallsScreen() {
  const { t } = useTranslation();
  const { lists } = useAccount();

  return (
    <ListDetail route="RoomDetail" Detail={RoomDetail} icon="link" prompt={t('rooms.pick')}>
      {(selection) => (
        <Screen title={t('tabs.Calls')} tabIcon="camera">
          <PagedListView
            list={lists.rooms}
            header={<WaysToCall />}
            renderItem={(room) => <RoomRow room={room} {...selection} />}
            empty={<NoRooms />}
          />
        </Screen>
      )}
    </ListDetail>
  );
}
