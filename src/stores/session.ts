import type { Cancel } from '@farline/common/cancel';
import { ignore } from '@farline/common/ignore';
import { createTurns } from '@farline/common/inTurn';
import { createStore } from 'zustand/vanilla';

import type { SignedInUser } from '@/services/auth/auth';

import { loadAccount, type Account } from './account/account';
import { connectAccount } from './account/connectAccount';
import { newId } from './newId';
import { endPushRegistration, forgetStaleRegistrations } from './pushRegistration';
import type { Shell } from './shell';

interface SessionState {
  starting: boolean;
  user: SignedInUser | null;
  account: Account | null;
}

/** Who is signed in, with their account loaded. */
export function createSession(shell: Shell) {
  const { services, device, connectivity } = shell;
  const store = createStore<SessionState>(() => ({ starting: true, user: null, account: null }));

  const inTurn = createTurns();
  let disconnect: Cancel | null = null;

  /** It keeps the last user's cache, since a keychain that cannot be read also reports no user. */
  async function show(user: SignedInUser | null): Promise<void> {
    device.setState({ lastUser: user });
    if (user && user.id === store.getState().user?.id) return store.setState({ user });

    disconnect?.();
    const account = user && (await loadAccount(shell, user));

    disconnect = account && connectAccount(shell, account, () => void forget(account));
    store.setState({ starting: false, user, account });
  }

  async function forget(account: Account): Promise<void> {
    await inTurn(() => show(null));
    await account.cache.clear();
    await services.auth.signOut();
  }

  const started = inTurn(async () => {
    await shell.deviceLoaded;

    device.setState(({ id }) => ({ id: id || newId() }));
    void forgetStaleRegistrations(shell);
    await show(device.getState().lastUser);
  });

  const stopWatchingUser = services.auth.watchUser((user) => void inTurn(() => show(user)));
  const stopWatchingNetwork = connectivity.subscribe(() => void forgetStaleRegistrations(shell));

  return {
    store,

    /** For work that can begin before the app has started, such as a push. */
    whenStarted: () => started.then(() => store.getState().account),

    async signOut(account: Account): Promise<void> {
      await forget(account);
      endPushRegistration(shell);
    },

    async deleteAccount(account: Account, password: string): Promise<void> {
      if (!(await services.auth.signInAgain(password))) return;

      await services.backend.call('deleteAccount', {});

      // The server's purge removes the Auth user too, and may have been quicker.
      await services.auth.deleteUser().catch(ignore);
      await forget(account);
      shell.toast(shell.t('deleteAccount.done'));
    },

    stop(): void {
      stopWatchingUser();
      stopWatchingNetwork();
      disconnect?.();
    },
  };
}

export type Session = ReturnType<typeof createSession>;
