import { LOW_CREDIT_WARNING_MS } from '@farline/common/api/limits';
import { affordableSeconds } from '@farline/common/money';
import type { Firestore } from 'firebase-admin/firestore';
import * as logger from 'firebase-functions/logger';

import type { Deps } from '../core/deps';
import { readBalance } from '../credit/ledger';
import { callDocuments, readLine, readLiveCall, type CallKey, type LiveCall } from './line';

export const warningTime = (deadlineAt: number) => deadlineAt - LOW_CREDIT_WARNING_MS;

/** Once a deadline has passed the carrier has cut the call, and no top-up may move it. */
function isRunning({ line, record }: LiveCall, now: number): boolean {
  return record.status === 'answered' && !line.endReason && now < line.dueAt;
}

async function affordableLimit(db: Firestore, { record }: LiveCall) {
  return affordableSeconds(await readBalance(db, record.userId), record);
}

/** Stores the deadline and warning of a limit that the carrier holds. */
async function storeLimit({ db, clock }: Deps, key: CallKey, heldSeconds: number) {
  await db.runTransaction(async (tx) => {
    const call = await readLiveCall(db, key, tx);
    if (!call || !isRunning(call, clock.now())) return;

    const limitSeconds = Math.max(heldSeconds, call.line.limitSeconds);
    const deadlineAt = call.line.dueAt + (limitSeconds - call.line.limitSeconds) * 1000;
    const { line, record } = callDocuments(db, key);

    tx.update(line, { limitSeconds, dueAt: deadlineAt });
    tx.update(record, { deadlineAt, lowCredit: clock.now() >= warningTime(deadlineAt) });
  });
}

/**
 * Raises the carrier's limit to what the credit buys, and returns the limit that it now holds.
 * It looks again after each change, since the commands of two top-ups can pass each other.
 */
async function raiseCarrierLimit({ db, carrier }: Deps, call: LiveCall): Promise<number> {
  let held = call.line.limitSeconds;
  let affordable = await affordableLimit(db, call);

  try {
    while (affordable > held) {
      await carrier.setLimit(call.line.callId, affordable);
      held = affordable;
      affordable = await affordableLimit(db, call);
    }
  } catch (error) {
    logger.error('A call limit could not be raised. The next check tries again.', error);
  }

  return held;
}

/** Brings a running call's deadline and warning in line with the balance and the time. */
export async function refreshDeadline(deps: Deps, call: LiveCall): Promise<void> {
  const { line, record } = call;
  if (!isRunning(call, deps.clock.now())) return;

  const held = await raiseCarrierLimit(deps, call);
  const needsWarning = !record.lowCredit && deps.clock.now() >= warningTime(line.dueAt);

  if (held > line.limitSeconds || needsWarning) await storeLimit(deps, line, held);
}

/** Lets new credit count at once in the call that the user is on, if there is one. */
export async function extendLiveCall(deps: Deps, userId: string): Promise<void> {
  const line = await readLine(deps.db, userId);
  const call = line && (await readLiveCall(deps.db, line));

  if (call) await refreshDeadline(deps, call);
}
