import { callColors } from '@farline/common/theme';
import { useEffect } from 'react';
import { Keyboard, KeyboardAvoidingView, StyleSheet } from 'react-native';
import { SafeAreaView } from 'react-native-safe-area-context';

import { useApp } from '@/hooks/useApp';
import { useBackButton } from '@/hooks/useBackButton';
import { InCallContext } from '@/hooks/usePalette';
import { RoomScreen } from '@/screens/room';
import type { ActiveCall } from '@/stores/calls/callState';
import type { Incoming } from '@/stores/calls/ringer';

import { RingingScreen } from './RingingScreen';
import { PhoneCallScreen } from './PhoneCallScreen';

interface CallLayerProps {
  active: ActiveCall | null;
  incoming: Incoming | null;
}

function CurrentCall({ active, incoming }: CallLayerProps) {
  if (incoming) return <RingingScreen incoming={incoming} />;
  if (active?.type === 'room') return <RoomScreen key={active.id} visit={active} />;

  return active && <PhoneCallScreen key={active.id} active={active} />;
}

export function CallLayer(calls: CallLayerProps) {
  const { desk } = useApp();

  useEffect(() => Keyboard.dismiss(), []);

  // Back closes a lobby or a finished call. It never hangs up by accident.
  useBackButton(() => {
    if (!desk.store.getState().live) desk.close();
  });

  return (
    <InCallContext value>
      <KeyboardAvoidingView behavior="padding" style={[StyleSheet.absoluteFill, styles.layer]}>
        <SafeAreaView style={styles.content}>
          <CurrentCall {...calls} />
        </SafeAreaView>
      </KeyboardAvoidingView>
    </InCallContext>
  );
}

const styles = StyleSheet.create({
  layer: { backgroundColor: callColors.page },
  content: { flex: 1 },
});
