import { retryWhileOffline } from '@farline/common/backend/retry';
import type { Cancel } from '@farline/common/cancel';
import { ignore } from '@farline/common/ignore';
import { sleep } from '@farline/common/sleep';

import type { SystemCallAction } from '@/services/system-calls/systemCalls';

import type { Account } from '../account/account';
import type { Session } from '../session';
import type { Shell } from '../shell';
import { until, whileTrue } from '../storeConditions';
import type { CallDesk } from './callDesk';
import type { ActiveCall } from './callState';
import type { Ringer } from './ringer';

/** The app stays awake until a button's handler is done, which lets a hang-up be sent. */
const HANG_UP_MS = 5000;

/**
 * Connects the three ways in which a call reaches the app: a push, the open app's listener, and
 * the buttons of the system's call interface. None of them needs a screen.
 */
export function listenForCalls(
  shell: Shell,
  session: Session,
  desk: CallDesk,
  ringer: Ringer
): Cancel {
  const { push, systemCalls } = shell.services;

  let stopListening: Cancel | null = null;
  let mutedBeforeHold = false;

  /** A push or a button is only a hint. The call's record says whether it still rings. */
  async function findRinging(callId: string) {
    const account = await session.whenStarted();
    if (!account) return null;

    const record =
      ringer.ringingAs(callId)?.record ??
      (await retryWhileOffline(() => account.records.calls.read(callId)).catch(ignore));

    return record?.status === 'ringing' ? { account, record } : null;
  }

  async function onPush({ callId }: { callId: string }): Promise<void> {
    const ringing = await findRinging(callId);
    if (ringing) ringer.offer(ringing.account, ringing.record);

    // iOS shows a pushed call before any of this runs, so one that does not ring is taken down.
    if (!ringer.ringingAs(callId)) return ringer.stopRinging(callId);

    await until(ringer.store, () => !ringer.ringingAs(callId));
  }

  async function actOnActive({ call }: ActiveCall, action: SystemCallAction): Promise<void> {
    if (action.type === 'end') {
      desk.close();
      await sleep(HANG_UP_MS);
    }

    if (action.type === 'mute') await call.media.setMuted(action.muted);

    if (action.type === 'hold') {
      if (action.held) mutedBeforeHold = call.media.store.getState().muted;
      await call.media.setMuted(action.held || mutedBeforeHold);
    }
  }

  async function onAction(action: SystemCallAction): Promise<void> {
    const { active } = desk.store.getState();
    if (active?.id === action.callId) return actOnActive(active, action);
    if (action.type !== 'answer' && action.type !== 'end') return;

    const ringing = await findRinging(action.callId);

    if (!ringing) ringer.stopRinging(action.callId);
    else if (action.type === 'end') await ringer.decline(ringing.record);
    else await ringer.answer(ringing.account, ringing.record, ringing.record.kind);
  }

  function listenAs(account: Account | null): void {
    const { incoming } = ringer.store.getState();
    if (incoming) ringer.stopRinging(incoming.record.id);

    stopListening?.();
    stopListening =
      account &&
      whileTrue(
        account.overview,
        ({ opened }) => opened,
        () =>
          account.records.calls.watchIncoming((calls) =>
            calls.forEach((record) => ringer.offer(account, record))
          )
      );
  }

  systemCalls.listen(onAction);

  const subscriptions = [
    push.onIncoming(onPush),
    session.store.subscribe(({ account }, before) => {
      if (account === before.account) return;

      if (before.account) desk.close();
      listenAs(account);
    }),
  ];

  return () => {
    subscriptions.forEach((cancel) => cancel());
    listenAs(null);
  };
}
