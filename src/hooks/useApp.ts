import { createContext, useContext } from 'react';
import { useStore } from 'zustand';

import type { Services } from '@/services/services';
import type { Account } from '@/stores/account/account';
import type { CallDesk } from '@/stores/calls/callDesk';
import type { Ringer } from '@/stores/calls/ringer';
import type { Session } from '@/stores/session';
import type { Shell } from '@/stores/shell';

export interface App extends Shell {
  session: Session;
  desk: CallDesk;
  ringer: Ringer;
}

export const AppContext = createContext<App | null>(null);
export const AccountContext = createContext<Account | null>(null);

export function useApp(): App {
  const app = useContext(AppContext);
  if (!app) throw new Error('This component must be inside the app’s root');

  return app;
}

export function useAccount(): Account {
  const account = useContext(AccountContext);
  if (!account) throw new Error('This component needs a signed-in user');

  return account;
}

export function useServices(): Services {
  return useApp().services;
}

export function useOnline(): boolean {
  return useStore(useApp().connectivity, ({ online }) => online);
}
