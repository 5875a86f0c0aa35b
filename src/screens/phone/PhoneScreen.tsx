import { ignore } from '@farline/common/ignore';
import { useIsFocused } from '@react-navigation/native';
import { useEffect } from 'react';
import { useStore } from 'zustand';

import { useAccount, useOnline, useServices } from '@/hooks/useApp';

import { Dialer } from './Dialer';
import { Recents } from './Recents';
import { Voicemails } from './Voicemails';

export function PhoneScreen() {
  const { backend } = useServices();
  const { phoneTab, overview } = useAccount();
  const segment = useStore(phoneTab, (tab) => tab.segment);
  const isOpen = useIsFocused();
  const online = useOnline();

  // Only opening the tab or a segment counts. A call missed while it lies open still gets a badge.
  useEffect(() => {
    if (!isOpen || !online || overview.getState().unseenCalls === 0) return;

    // If this fails, the badge stays until the next time.
    backend.call('markCallsSeen', {}).catch(ignore);
  }, [isOpen, segment, online, overview, backend]);

  if (segment === 'keypad') return <Dialer />;

  return segment === 'recents' ? <Recents /> : <Voicemails />;
}
