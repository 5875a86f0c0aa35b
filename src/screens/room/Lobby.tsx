import { displayName } from '@farline/common/api/fields';
import type { RoomCall } from '@farline/common/calls/room/roomCall';
import { callColors, radius } from '@farline/common/theme';
import { zodResolver } from '@hookform/resolvers/zod';
import { useContext } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { z } from 'zod/v4';
import { useStore } from 'zustand';

import { Button, CallEnded, Centered, FormField, Icon, Notice, Scroller, Text } from '@/components';
import { AccountContext, useApp } from '@/hooks/useApp';

import { MissingDeviceNotice } from './MissingDeviceNotice';

/** Opening a link never joins. Here the user sees themselves, and gives a name first. */
export function Lobby({ call }: { call: RoomCall }) {
  const { t } = useTranslation();
  const { services, desk } = useApp();
  const account = useContext(AccountContext);
  const { phase, room, error } = useStore(call.store);
  const { camera } = useStore(call.media.store);

  const ownName = account?.preferences.store.getState().displayName ?? '';
  const { control, handleSubmit } = useForm({
    resolver: zodResolver(z.object({ name: displayName })),
    defaultValues: { name: ownName },
  });

  const join = () => void handleSubmit(call.join)();
  const obstacle = error ?? (room && room.state !== 'open' && (`room-${room.state}` as const));
  const host = room && room.ownerName !== ownName && room.ownerName;

  if (error === 'room-not-found') return <CallEnded outcome={t(`errors.${error}`)} />;

  return (
    <Scroller>
      <Centered>
        <Text role="heading" variant="title" centered>
          {host ? t('room.invitationFrom', { name: host }) : t('rooms.callTitle')}
        </Text>

        <View style={styles.preview}>
          <Icon
            name={room?.kind === 'voice' ? 'phone' : 'camera'}
            color={callColors.text}
            size={48}
          />
          {camera && (
            <services.views.Video
              source={camera.track}
              fit="cover"
              mirrored={camera.mirrored}
              onTop={false}
            />
          )}
        </View>

        <FormField
          control={control}
          name="name"
          label={t('room.yourName')}
          whenInvalid={t('room.nameNeeded')}
          autoComplete="given-name"
          onSubmitEditing={join}
        />

        {obstacle && <Notice tone="error" text={t(`errors.${obstacle}`)} />}

        <Button label={t('room.join')} tone="green" busy={phase === 'joining'} onPress={join} />
        <MissingDeviceNotice call={call} />
        <Button label={t('common.cancel')} look="outline" onPress={desk.close} />
      </Centered>
    </Scroller>
  );
}

const styles = StyleSheet.create({
  preview: {
    alignItems: 'center',
    justifyContent: 'center',
    aspectRatio: 16 / 9,
    overflow: 'hidden',
    borderRadius: radius.lg,
    backgroundColor: callColors.tile,
  },
});
