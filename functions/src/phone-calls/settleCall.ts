import { allowanceAt } from '@farline/common/money';
import type { Transaction } from 'firebase-admin/firestore';

import { userData } from '../core/collections';
import type { Deps } from '../core/deps';
import { postEntry, readBalance } from '../credit/ledger';
import type { CallOutcome } from '../seams/carrier';
import { billCall } from './bill';
import { callDocuments, readLiveCall, type CallKey, type Line, type LiveCall } from './line';

/** A call counts in the month in which it was answered, so it takes nothing from the next. */
async function spendAllowance({ db, clock }: Deps, tx: Transaction, line: Line, seconds: number) {
  if (!line.allowance || seconds === 0) return;

  const document = userData(db, line.userId).numbers.doc(line.allowance.numberId);
  const number = (await tx.get(document)).data();
  if (!number) return;

  const { allowanceResetsAt, includedUsedSeconds } = allowanceAt(number, clock.now());
  if (allowanceResetsAt !== line.allowance.resetsAt) return;

  tx.update(document, { allowanceResetsAt, includedUsedSeconds: includedUsedSeconds + seconds });
}

/** Only the carrier's account of a call is billed, so a call without one costs nothing. */
function neverConnected({ record }: LiveCall, endedAt: number): CallOutcome {
  return { answeredAt: null, endedAt, reason: record.status === 'answered' ? 'failed' : 'hung-up' };
}

/** Closes the record, debits its cost and frees the line in one transaction, so it happens once. */
export async function settleCall(deps: Deps, key: CallKey, outcome: CallOutcome | null) {
  const { db, clock } = deps;

  await db.runTransaction(async (tx) => {
    const call = await readLiveCall(db, key, tx);
    if (!call) return;

    const balance = await readBalance(db, key.userId, tx);
    const record = billCall(call, outcome ?? neverConnected(call, clock.now()), balance);
    const documents = callDocuments(db, key);

    await spendAllowance(deps, tx, call.line, record.includedSeconds);
    tx.set(documents.record, record);
    tx.delete(documents.line);

    if (record.costCents > 0) {
      postEntry(db, tx, {
        userId: key.userId,
        kind: record.direction === 'out' ? 'outbound_call' : 'overage',
        refId: key.callId,
        amountCents: -record.costCents,
        createdAt: clock.now(),
      });
    }
  });
}
