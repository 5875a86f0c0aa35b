import { roomLink } from '@farline/common/links';
import { useNavigation } from '@react-navigation/native';
import { useMutation } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';

import {
  Button,
  Card,
  ConfirmButton,
  ErrorNotice,
  GoneDetail,
  Screen,
  Scroller,
  Stack,
  Text,
  type DetailProps,
} from '@/components';
import { useAccount, useOnline, useServices } from '@/hooks/useApp';
import { useCalling } from '@/hooks/useCalling';
import { useListItem } from '@/hooks/useListItem';
import { useShareRoom } from '@/hooks/useShareRoom';

import { GuestRingToggle } from './GuestRingToggle';
import { KIND_ICONS } from './kindIcons';

export function RoomDetail({ id: slug, onClose }: DetailProps) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { backend, config } = useServices();
  const { rooms } = useAccount().lists;
  const { join } = useCalling();
  const share = useShareRoom();
  const online = useOnline();
  const room = useListItem(rooms, slug);

  const setRinging = useMutation({
    mutationFn: (guestsMayRing: boolean) => backend.call('updateRoom', { slug, guestsMayRing }),
    onSuccess: (_reply, guestsMayRing) => rooms.patch(slug, { guestsMayRing }),
  });

  async function deleteRoom(): Promise<void> {
    await backend.call('deleteRoom', { slug });
    onClose();
    rooms.patch(slug, null);
  }

  if (!room) return <GoneDetail />;

  return (
    <Screen title={t(`rooms.kind.${room.kind}`)}>
      <Scroller>
        <Stack>
          <Card>
            <Text variant="label">{t('rooms.linkHint')}</Text>

            <Text variant="small" selectable>
              {roomLink(config.webOrigin, slug)}
            </Text>
          </Card>

          <Button
            label={t('room.join')}
            icon={KIND_ICONS[room.kind]}
            tone="green"
            disabled={!online}
            onPress={() => join(slug)}
          />
          <Button label={t('rooms.share')} icon="share" onPress={() => share(slug)} />

          <Button
            label={t('rooms.preview')}
            icon="eye"
            look="outline"
            onPress={() => navigation.navigate('GuestPreview', { slug })}
          />
        </Stack>

        <GuestRingToggle
          on={setRinging.isPending ? setRinging.variables : room.guestsMayRing}
          onChange={setRinging.mutate}
        />

        <Stack>
          <ErrorNotice error={setRinging.error} />

          <ConfirmButton
            label={t('rooms.delete')}
            icon="trash"
            question={t('rooms.deleteQuestion')}
            consequence={t('rooms.deleteConsequence')}
            confirmLabel={t('common.delete')}
            onConfirm={deleteRoom}
          />
        </Stack>
      </Scroller>
    </Screen>
  );
}
