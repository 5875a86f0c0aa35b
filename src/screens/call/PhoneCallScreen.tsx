import { useStore } from 'zustand';

import type { ActivePhoneCall } from '@/stores/calls/callState';

import { LivePhoneCall } from './LivePhoneCall';
import { PhoneCallEnded } from './PhoneCallEnded';

export function PhoneCallScreen({ active }: { active: ActivePhoneCall }) {
  const hasEnded = useStore(active.call.store, ({ phase }) => phase === 'ended');

  return hasEnded ? <PhoneCallEnded active={active} /> : <LivePhoneCall active={active} />;
}
