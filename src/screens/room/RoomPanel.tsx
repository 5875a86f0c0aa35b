import type { RoomCall } from '@farline/common/calls/room/roomCall';
import { spacing } from '@farline/common/theme';
import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';

import { IconButton, Text } from '@/components';
import { useServices } from '@/hooks/useApp';
import { useBackButton } from '@/hooks/useBackButton';

import { PeopleList } from './PeopleList';

export type PanelName = 'chat' | 'people';

function RoomChat({ call }: { call: RoomCall }) {
  const { t } = useTranslation();
  const { views } = useServices();
  const lines = useStore(call.store, ({ chat }) => chat);
  const ownId = useStore(call.store, ({ self }) => self?.seatId ?? '');

  useEffect(() => call.markChatRead(), [call, lines]);

  const texts = {
    placeholder: t('room.message'),
    send: t('room.send'),
    empty: t('room.chatEmpty'),
    tooLong: t('room.chatTooLong'),
  };

  return <views.Chat lines={lines} ownId={ownId} texts={texts} onSend={call.sendChat} />;
}

interface RoomPanelProps {
  call: RoomCall;
  name: PanelName;
  onClose: () => void;
}

export function RoomPanel({ call, name, onClose }: RoomPanelProps) {
  const { t } = useTranslation();

  useBackButton(onClose);

  return (
    <View style={styles.panel}>
      <View style={styles.header}>
        <Text role="heading" variant="title">
          {t(`room.${name}`)}
        </Text>

        <IconButton icon="close" label={t('inCall.backToCall')} tone="text" onPress={onClose} />
      </View>

      {name === 'chat' ? <RoomChat call={call} /> : <PeopleList call={call} />}
    </View>
  );
}

const styles = StyleSheet.create({
  panel: { flex: 2 },
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    paddingHorizontal: spacing.md,
    paddingBottom: spacing.sm,
  },
});
