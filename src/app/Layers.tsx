import { findRoomSlug } from '@farline/common/links';
import { useEffect } from 'react';
import { StatusBar, StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';

import { CoveredContext, Toasts } from '@/components';
import { AccountContext, useApp } from '@/hooks/useApp';
import { usePalette } from '@/hooks/usePalette';
import { Navigator } from '@/navigation/Navigator';
import { CallLayer } from '@/screens/call';
import { WelcomeScreen } from '@/screens/welcome';

/** A call is drawn over the other screens, so that they keep whatever was typed into them. */
export function Layers() {
  const { services, session, desk, ringer } = useApp();
  const { starting, account } = useStore(session.store);
  const active = useStore(desk.store, (calls) => calls.active);
  const incoming = useStore(ringer.store, (rings) =>
    rings.incoming?.needsOwnScreen ? rings.incoming : null
  );
  const palette = usePalette();

  const covered = active !== null || incoming !== null;

  useEffect(
    () =>
      services.links.watch((url) => {
        const slug = findRoomSlug(url);

        if (slug) void desk.openRoom(slug);
      }),
    [services, desk]
  );

  return (
    <AccountContext value={account}>
      <StatusBar barStyle="light-content" />

      <View aria-hidden={covered} style={[styles.fill, { backgroundColor: palette.header }]}>
        <CoveredContext value={covered}>
          {account && <Navigator key={account.userId} />}
          {!account && !starting && <WelcomeScreen />}
        </CoveredContext>
      </View>

      {covered && !starting && <CallLayer active={active} incoming={incoming} />}
      <Toasts />
    </AccountContext>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
});
