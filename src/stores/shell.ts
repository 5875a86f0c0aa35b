import type { RequestOf } from '@farline/common/api';
import type { TFunction } from 'i18next';
import { createStore } from 'zustand/vanilla';

import type { SignedInUser } from '@/services/auth/auth';
import type { Services } from '@/services/services';

import { createCache } from './sync/cache';

interface DeviceState {
  /** Names this install to the server. */
  id: string;
  /** Lets the app start signed in, without waiting for Auth to reach the network. */
  lastUser: SignedInUser | null;
  roomToken: string | null;
  /** Whose calls are pushed to this device, and whose should no longer be. */
  registration: RequestOf<'forgetDevice'> | null;
  staleRegistrations: RequestOf<'forgetDevice'>[];
}

export interface Toast {
  text: string;
  tone: 'success' | 'error';
}

/** What the app holds whoever is signed in. */
export function createShell(services: Services, t: TFunction) {
  const deviceCache = createCache(services.storage, 'device');
  const toasts = createStore<{ toast: Toast | null }>(() => ({ toast: null }));

  return {
    services,
    t,
    device: deviceCache.store<DeviceState>('state', {
      id: '',
      lastUser: null,
      roomToken: null,
      registration: null,
      staleRegistrations: [],
    }),
    deviceLoaded: deviceCache.loaded(),
    connectivity: createStore(() => ({ online: true })),
    toasts,
    toast: (text: string, tone: Toast['tone'] = 'success') =>
      toasts.setState({ toast: { text, tone } }),
  };
}

export type Shell = ReturnType<typeof createShell>;
