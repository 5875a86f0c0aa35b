import { errorCodeOf } from '@farline/common/api/errors';
import type { Cancel } from '@farline/common/cancel';
import { ignore } from '@farline/common/ignore';

import type { PushTokens } from '@/services/push/push';

import { savePushTokens } from '../pushRegistration';
import type { Shell } from '../shell';
import { RETRY_MS } from '../sync/sync';
import type { Account } from './account';
import { restorePurchases } from './purchases';

/** Keeps a loaded account in step with the server, at launch and whenever the network returns. */
export function connectAccount(shell: Shell, account: Account, onDeleted: () => void): Cancel {
  const { services, device, connectivity } = shell;
  const { records, overview, sync } = account;

  let listeners: Cancel[] | null = null;
  let retryTimer: ReturnType<typeof setTimeout> | undefined;
  let closed = false;

  const saveTokens = (tokens: PushTokens) => savePushTokens(shell, account, tokens);

  /** The carrier ends the call of a killed app too, but its word of that can be lost. */
  function endUnfinishedCall(): void {
    const callId = overview.getState().unfinishedCallId;
    if (!callId) return;

    services.backend
      .call('endPhoneCall', { callId, deviceId: device.getState().id })
      .then(() => overview.setState({ unfinishedCallId: null }), ignore);
  }

  function listen(): void {
    listeners ??= [
      sync.connect(),
      records.watchBalance((balanceCents) => overview.setState({ balanceCents })),
      records.watchNumber((number) => overview.setState({ rental: { number } })),
      records.watchUnseenCalls((unseenCalls) => overview.setState({ unseenCalls })),

      // The tokens are saved again at the next launch or reconnection.
      services.push.onTokenRefresh((tokens) => void saveTokens(tokens).catch(ignore)),
    ];
  }

  async function registerForPushes(): Promise<void> {
    try {
      const tokens = await services.push.register();

      if (!closed) await saveTokens(tokens);
    } catch (error) {
      if (errorCodeOf(error) !== 'push-unavailable') throw error;

      account.pushes.setState({ available: false });
    }
  }

  async function catchUp(): Promise<void> {
    const { displayName } = account.preferences.store.getState();

    void sync.flush();
    await services.backend.call('openAccount', { displayName });
    if (closed) return;

    overview.setState({ opened: true });
    listen();

    // A purchase that cannot be counted now is tried again at the next launch or reconnection.
    await Promise.all([registerForPushes(), restorePurchases(services).catch(ignore)]);
  }

  function catchUpUntilDone(): void {
    clearTimeout(retryTimer);
    if (!connectivity.getState().online) return;

    catchUp().catch((error: unknown) => {
      if (closed) return;

      if (errorCodeOf(error) === 'account-deleted') onDeleted();
      else retryTimer = setTimeout(catchUpUntilDone, RETRY_MS);
    });
  }

  if (overview.getState().opened) listen();
  endUnfinishedCall();
  catchUpUntilDone();
  const stopWatchingNetwork = connectivity.subscribe(catchUpUntilDone);

  return () => {
    closed = true;
    clearTimeout(retryTimer);
    stopWatchingNetwork();
    listeners?.forEach((cancel) => cancel());
    Object.values(account.lists).forEach((list) => list.stop());
  };
}
