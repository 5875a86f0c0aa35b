import type { MediaKind } from '@farline/common/api/documents';
import { useMutation } from '@tanstack/react-query';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Button, Choice, ErrorNotice, Screen, Scroller, Stack } from '@/components';
import { useOnline, useServices } from '@/hooks/useApp';
import { useCalling } from '@/hooks/useCalling';
import { useShareRoom } from '@/hooks/useShareRoom';
import type { ScreenProps } from '@/navigation/routes';
import { newId } from '@/stores/newId';

import { GuestRingToggle } from './GuestRingToggle';
import { KIND_ICONS } from './kindIcons';

const KINDS: MediaKind[] = ['video', 'voice'];

export function NewRoomScreen({ navigation }: ScreenProps<'NewRoom'>) {
  const { t } = useTranslation();
  const { backend } = useServices();
  const { join } = useCalling();
  const share = useShareRoom();
  const online = useOnline();

  const [visitId] = useState(newId);
  const [kind, setKind] = useState<MediaKind>('video');
  const [guestsMayRing, setGuestsMayRing] = useState(false);

  // A retry gets the same room, unless the choices have changed.
  const requestId = `${visitId}-${kind}-${guestsMayRing}`;

  const create = useMutation({
    mutationFn: () => backend.call('createRoom', { requestId, kind, guestsMayRing }),

    async onSuccess({ slug }) {
      if (!navigation.isFocused()) return;

      await share(slug);
      navigation.goBack();
      join(slug);
    },
  });

  return (
    <Screen title={t('rooms.new')}>
      <Scroller>
        <Stack>
          {KINDS.map((option) => (
            <Choice
              key={option}
              icon={KIND_ICONS[option]}
              label={t(`rooms.kind.${option}`)}
              hint={t(`rooms.kindHint.${option}`)}
              chosen={option === kind}
              onChoose={() => setKind(option)}
            />
          ))}
        </Stack>

        <GuestRingToggle on={guestsMayRing} onChange={setGuestsMayRing} />

        <Stack>
          <ErrorNotice error={create.error} />
          <Button
            label={t('rooms.create')}
            icon="share"
            busy={create.isPending}
            disabled={!online}
            onPress={create.mutate}
          />
        </Stack>
      </Scroller>
    </Screen>
  );
}
