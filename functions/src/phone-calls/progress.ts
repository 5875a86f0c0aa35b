import type { Deps } from '../core/deps';
import { callDocuments, readLiveCall, type CallKey } from './line';
import { watchBalance } from './timers';

export async function markRinging({ db }: Deps, key: CallKey, ringingAt: number): Promise<void> {
  await db.runTransaction(async (tx) => {
    const call = await readLiveCall(db, key, tx);

    if (call?.record.status === 'ringing' && call.record.ringingAt === null) {
      tx.update(callDocuments(db, key).record, { ringingAt });
    }
  });
}

/** Starts the call's clock and its balance checks. False when the call is no longer wanted. */
export async function markAnswered(deps: Deps, key: CallKey, answeredAt: number) {
  const { db } = deps;

  const result = await db.runTransaction(async (tx) => {
    const call = await readLiveCall(db, key, tx);
    if (!call || call.line.endReason) return 'unwanted';

    const { line, record } = call;
    if (record.direction === 'in' && !line.claimedBy) return 'unwanted';
    if (record.status === 'answered') return 'known';

    const deadlineAt = answeredAt + line.limitSeconds * 1000;
    const documents = callDocuments(db, key);

    tx.update(documents.line, { dueAt: deadlineAt });
    tx.update(documents.record, {
      status: 'answered',
      answeredAt,
      answeredBy: line.claimedBy,
      deadlineAt,
      includedSeconds: line.allowance?.secondsLeft ?? 0,
    });

    return 'started';
  });

  if (result === 'started') await watchBalance(deps, key);

  return result !== 'unwanted';
}
