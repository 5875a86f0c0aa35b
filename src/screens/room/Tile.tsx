import { tileNotice } from '@farline/common/calls/room/notices';
import { personNotes } from '@farline/common/calls/room/people';
import type { Peer } from '@farline/common/calls/room/roomState';
import { callColors, radius, spacing } from '@farline/common/theme';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Avatar, Icon, Text } from '@/components';
import { useServices } from '@/hooks/useApp';

export const Tile = memo(function Tile({ peer }: { peer: Peer }) {
  const { t } = useTranslation();
  const { views } = useServices();

  const notice = tileNotice(peer);
  const picture = peer.video !== 'none' && !notice && peer.videoTrack;

  const notes = [...personNotes(peer), notice, peer.speaking && 'speaking'] as const;
  const spoken = [peer.name, ...notes.flatMap((note) => (note ? t(`room.${note}`) : []))];

  return (
    <View
      accessible
      aria-label={spoken.join(', ')}
      style={[styles.tile, peer.speaking && styles.speaking]}
    >
      {picture && (
        <views.Video
          source={picture}
          fit={peer.video === 'screen' ? 'contain' : 'cover'}
          mirrored={false}
          onTop={false}
        />
      )}

      {!picture && !notice && <Avatar name={peer.name} size={84} />}

      {notice && (
        <Text variant="small" centered>
          {t(`room.${notice}`)}
        </Text>
      )}

      <View style={styles.tag}>
        {peer.muted && <Icon name="microphoneOff" color={callColors.text} size={20} />}
        {peer.speaking && <Icon name="speaker" color={callColors.speaking} size={20} />}

        <Text
          variant="small"
          color="onHeader"
          numberOfLines={1}
          ellipsizeMode="middle"
          style={styles.name}
        >
          {peer.role === 'guest' ? `${peer.name} · ${t('room.guest')}` : peer.name}
        </Text>
      </View>
    </View>
  );
});

const styles = StyleSheet.create({
  tile: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    margin: spacing.xs,
    overflow: 'hidden',
    borderWidth: 3,
    borderRadius: radius.lg,
    borderColor: callColors.tile,
    backgroundColor: callColors.tile,
  },
  speaking: { borderColor: callColors.speaking },
  tag: {
    position: 'absolute',
    left: spacing.xs,
    bottom: spacing.xs,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    maxWidth: '94%',
    paddingHorizontal: spacing.sm,
    paddingVertical: spacing.xs,
    borderRadius: radius.md,
    backgroundColor: callColors.scrim,
  },
  name: { flexShrink: 1 },
});
