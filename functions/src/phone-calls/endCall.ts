import type { EndReason } from '@farline/common/api/documents';
import { BALANCE_CHECK_MS, MAX_VOICEMAIL_SECONDS } from '@farline/common/api/limits';
import * as logger from 'firebase-functions/logger';

import type { Deps } from '../core/deps';
import { missedCall } from './bill';
import {
  callDocuments,
  isUnansweredIncoming,
  readLiveCall,
  type CallKey,
  type LiveCall,
} from './line';
import { scheduleForCall } from './schedule';
import { settleCall } from './settleCall';

/** Why the call should end, judged inside the transaction. Null lets it go on. */
type Verdict = (call: LiveCall) => EndReason | null;

/** The decision is stored before the carrier hears of it, so an outage cannot undo it. */
export function decideToEnd({ db, clock }: Deps, key: CallKey, verdict: Verdict) {
  return db.runTransaction(async (tx) => {
    const call = await readLiveCall(db, key, tx);
    if (!call || call.line.endReason) return call;

    const endReason = verdict(call);
    if (!endReason) return null;

    const { line, record } = callDocuments(db, key);
    const now = clock.now();

    tx.update(line, { endReason, dueAt: now });
    if (isUnansweredIncoming(call.record)) tx.update(record, missedCall(endReason, now));

    return call;
  });
}

async function endAtCarrier(deps: Deps, { line, record }: LiveCall): Promise<void> {
  if (isUnansweredIncoming(record)) {
    await deps.carrier.sendToVoicemail(line.callId, MAX_VOICEMAIL_SECONDS);
    await settleCall(deps, line, null);
  } else {
    await settleCall(deps, line, await deps.carrier.hangUp(line.callId));
  }
}

/** Hangs up and bills, or sends a call that still rings to voicemail. Safe to repeat. */
export async function endCall(deps: Deps, key: CallKey, verdict: Verdict): Promise<void> {
  const call = await decideToEnd(deps, key, verdict);

  if (call) await endAtCarrier(deps, call);
}

/** For when a person is waiting: if the carrier cannot be told now, a task tells it later. */
export async function endCallDespiteOutage(deps: Deps, key: CallKey, verdict: Verdict) {
  const call = await decideToEnd(deps, key, verdict);
  if (!call) return;

  try {
    await endAtCarrier(deps, call);
  } catch (error) {
    logger.error('A call could not be ended at the carrier', error);
    await scheduleForCall(deps, 'debitCall', key, deps.clock.now() + BALANCE_CHECK_MS);
  }
}

export function endCallIfDue(deps: Deps, key: CallKey): Promise<void> {
  return endCall(deps, key, ({ line, record }) => {
    if (deps.clock.now() < line.dueAt) return null;

    return record.status === 'answered' ? 'out-of-credit' : 'no-answer';
  });
}
