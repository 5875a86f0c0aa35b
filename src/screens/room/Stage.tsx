import { gridLayout } from '@farline/common/calls/room/gridLayout';
import { callColors, radius, spacing } from '@farline/common/theme';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { useStore } from 'zustand';

import { Text } from '@/components';
import { useAnnouncement } from '@/hooks/useAnnouncement';
import { useServices } from '@/hooks/useApp';
import type { ActiveRoom } from '@/stores/calls/callState';

import { Tile } from './Tile';
import { Waiting } from './Waiting';

export function Stage({ visit }: { visit: ActiveRoom }) {
  const { t } = useTranslation();
  const { views } = useServices();
  const { peers, announcement } = useStore(visit.call.store);
  const { camera, screen } = useStore(visit.call.media.store);

  const [area, setArea] = useState<{ width: number; height: number }>(useWindowDimensions());
  const { columns, rows } = gridLayout(peers.length, area.width, area.height);
  const cell = { width: Math.floor(area.width / columns), height: Math.floor(area.height / rows) };

  const news =
    announcement && t(`room.announcement.${announcement.type}`, { name: announcement.name });
  useAnnouncement(news);

  return (
    <View style={styles.stage} onLayout={({ nativeEvent }) => setArea(nativeEvent.layout)}>
      {peers.length === 0 ? (
        <Waiting visit={visit} />
      ) : (
        <View style={[StyleSheet.absoluteFill, styles.grid]}>
          {peers.map((peer) => (
            <View key={peer.seatId} style={cell}>
              <Tile peer={peer} />
            </View>
          ))}
        </View>
      )}

      {camera && !screen && (
        <View style={[styles.self, { height: Math.min(160, area.height / 4) }]}>
          <views.Video source={camera.track} fit="cover" mirrored={camera.mirrored} onTop />
        </View>
      )}

      {news !== null && (
        <Text variant="small" color="onHeader" style={styles.news}>
          {news}
        </Text>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  stage: { flex: 3 },
  grid: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'center' },
  self: {
    position: 'absolute',
    top: spacing.md,
    right: spacing.md,
    aspectRatio: 3 / 4,
    overflow: 'hidden',
    borderWidth: 2,
    borderRadius: radius.md,
    borderColor: callColors.text,
  },
  news: {
    position: 'absolute',
    top: spacing.md,
    left: spacing.md,
    maxWidth: '60%',
    padding: spacing.sm,
    borderRadius: radius.md,
    backgroundColor: callColors.scrim,
  },
});
