import type { MediaKind } from '@farline/common/api/documents';
import { spacing } from '@farline/common/theme';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { Avatar, CallControl, CallControls, Scroller, Text } from '@/components';
import { useAnnouncement } from '@/hooks/useAnnouncement';
import { useApp } from '@/hooks/useApp';
import type { Incoming } from '@/stores/calls/ringer';

export function RingingScreen({ incoming }: { incoming: Incoming }) {
  const { account, record, caller, answering } = incoming;
  const { t } = useTranslation();
  const { ringer } = useApp();
  const { height } = useWindowDimensions();

  const isVideo = record.kind === 'video';
  const status = t(answering ? 'call.connecting' : `incoming.${record.kind}`);
  const answer = (kind: MediaKind) => ringer.answer(account, record, kind);

  useAnnouncement(`${caller}, ${status}`);

  return (
    <>
      <Scroller>
        <View style={styles.caller}>
          <Avatar name={caller} size={Math.min(200, height / 3.5)} />

          <Text role="heading" variant="display" centered>
            {caller}
          </Text>

          {record.type === 'app' && <Text centered>{record.peer}</Text>}
          {record.type === 'room' && <Text centered>{t('incoming.guest')}</Text>}
          {record.peerEmailVerified === false && (
            <Text color="orange">{t('incoming.unverified')}</Text>
          )}

          <Text variant="title" color="supportingText" centered>
            {status}
          </Text>
        </View>
      </Scroller>

      <CallControls>
        <CallControl
          large
          icon="hangUp"
          label={t('call.decline')}
          fill="hangUp"
          disabled={answering}
          onPress={() => ringer.decline(record)}
        />

        {isVideo && (
          <CallControl
            large
            icon="cameraOff"
            label={t('incoming.withoutVideo')}
            disabled={answering}
            onPress={() => answer('voice')}
          />
        )}

        <CallControl
          large
          icon={isVideo ? 'camera' : 'phone'}
          label={t('call.answer')}
          fill="answer"
          disabled={answering}
          onPress={() => answer(record.kind)}
        />
      </CallControls>
    </>
  );
}

const styles = StyleSheet.create({
  caller: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    padding: spacing.lg,
  },
});
