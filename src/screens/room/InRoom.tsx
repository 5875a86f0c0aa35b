import { connectionNotice } from '@farline/common/calls/room/notices';
import { spacing } from '@farline/common/theme';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';

import { CallTimer, Notice } from '@/components';
import { useServices } from '@/hooks/useApp';
import { useIsTablet } from '@/hooks/useIsTablet';
import type { ActiveRoom } from '@/stores/calls/callState';

import { MissingDeviceNotice } from './MissingDeviceNotice';
import { RoomControls } from './RoomControls';
import { RoomPanel, type PanelName } from './RoomPanel';
import { Stage } from './Stage';

export function InRoom({ visit }: { visit: ActiveRoom }) {
  const { call } = visit;
  const { t } = useTranslation();
  const { views } = useServices();
  const isTablet = useIsTablet();

  const connection = useStore(call.store, connectionNotice);
  const error = useStore(call.store, (state) => state.error);
  const talkingSince = useStore(call.store, (state) => state.talkingSince);
  const isSharing = useStore(call.media.store, ({ screen }) => screen !== null);

  const [panel, setPanel] = useState<PanelName | null>(null);

  // A phone has room for a panel or for the call, and a tablet for both.
  const showsCall = isTablet || panel === null;

  return (
    <>
      <ScrollView
        style={styles.notices}
        contentContainerStyle={styles.status}
        alwaysBounceVertical={false}
      >
        {talkingSince !== null && <CallTimer since={talkingSince} />}
        {connection && <Notice tone="warning" text={t(`room.${connection}`)} />}
        {error && <Notice tone="error" text={t(`errors.${error}`)} />}
        {isSharing && <Notice tone="warning" icon="screen" text={t('room.youAreSharing')} />}
        {showsCall && <MissingDeviceNotice call={call} />}
      </ScrollView>

      <View style={styles.middle}>
        {showsCall && <Stage visit={visit} />}
        {panel && <RoomPanel call={call} name={panel} onClose={() => setPanel(null)} />}
      </View>

      {showsCall && <RoomControls visit={visit} onPanel={setPanel} />}
      <views.ScreenSharePicker />
    </>
  );
}

const styles = StyleSheet.create({
  notices: { flexGrow: 0 },
  status: { gap: spacing.xs, paddingHorizontal: spacing.sm, paddingVertical: spacing.xs },
  middle: { flex: 1, flexDirection: 'row' },
});
