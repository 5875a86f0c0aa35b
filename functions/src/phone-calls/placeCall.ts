import { Refusal } from '@farline/common/api/errors';
import { affordableSeconds } from '@farline/common/money';

import { newCallRecord } from '../core/callRecord';
import type { Deps } from '../core/deps';
import type { Handler } from '../core/handlers';
import { keyedUuid } from '../core/hashes';
import { requireLiveUser } from '../core/liveUser';
import { refuseAs } from '../core/outage';
import { enforceRateLimit } from '../core/rateLimit';
import { requireStaysLive } from '../core/staysLive';
import { readBalance } from '../credit/ledger';
import { callerIdOf } from '../numbers/rental';
import { findRate } from '../rates/findRate';
import type { OutgoingCall } from '../seams/carrier';
import { endCallDespiteOutage } from './endCall';
import { callDocuments, newLine, readLine, type CallKey } from './line';
import { requireDialable } from './quoteRate';
import { scheduleForCall } from './schedule';

// Unanswered calls are free, so only this limit stops an account from ringing strangers all day.
export const CALLS_PER_HOUR = { name: 'place-call', most: 60, windowMs: 3_600_000 };

/** Longer than networks let a phone ring, so it matters only when the carrier's event is lost. */
export const DIAL_TIMEOUT_MS = 120_000;

/** Takes the line and freezes the price. A retry gets the call that it opened before. */
async function openCall(deps: Deps, key: CallKey, to: string, centsPerMinute: number) {
  const { db, clock } = deps;
  const { userId, callId } = key;
  const documents = callDocuments(db, key);
  const rate = await findRate(db, to);

  return db.runTransaction(async (tx) => {
    const line = await readLine(db, userId, tx);
    const earlier = (await tx.get(documents.record)).data();

    if (earlier) {
      if (line?.callId !== callId || line.endReason) throw new Refusal('call-ended');

      return { to: earlier.peer, limitSeconds: line.limitSeconds };
    }

    if (!rate) throw new Refusal('destination-not-supported');
    if (rate.centsPerMinute !== centsPerMinute) throw new Refusal('rate-changed');
    if (line) throw new Refusal('already-on-a-call');
    await requireStaysLive(db, tx, userId);

    const balance = await readBalance(db, userId, tx);
    const limitSeconds = affordableSeconds(balance, { centsPerMinute, includedSeconds: 0 });
    if (limitSeconds === 0) throw new Refusal('not-enough-credit');

    const startedAt = clock.now();
    const deadlineAt = startedAt + DIAL_TIMEOUT_MS;
    const call = { id: callId, userId, peer: to, startedAt, deadlineAt, centsPerMinute };

    tx.create(documents.record, newCallRecord({ ...call, type: 'pstn_out', direction: 'out' }));
    tx.create(documents.line, newLine({ ...key, dueAt: deadlineAt, limitSeconds }));

    return { to, limitSeconds };
  });
}

async function dial(deps: Deps, key: CallKey, call: OutgoingCall): Promise<string> {
  const { answer } = await deps.carrier.placeCall(call);

  // A hang-up that overtook the dialing found nothing at the carrier, and freed the line.
  const line = await readLine(deps.db, key.userId);
  if (line?.callId !== key.callId || line.endReason) await deps.carrier.hangUp(key.callId);

  return answer;
}

export const placeCall: Handler<'placeCall'> = async (deps, request, caller) => {
  const { id: userId } = await requireLiveUser(deps, caller);
  const e164 = requireDialable(deps, request);
  await enforceRateLimit(deps, CALLS_PER_HOUR, { userId });

  const callId = keyedUuid(deps.settings().signingKey, 'phone-call', userId, request.requestId);
  const key = { userId, callId };
  const from = await callerIdOf(deps.db, userId);
  const opened = await openCall(deps, key, e164, request.centsPerMinute);

  try {
    const [answer] = await Promise.all([
      dial(deps, key, { ...opened, callId, from, offer: request.offer }),
      scheduleForCall(deps, 'debitCall', key, deps.clock.now() + DIAL_TIMEOUT_MS),
    ]);

    return { callId, answer };
  } catch (error) {
    // The carrier may have dialed although its reply never came.
    await endCallDespiteOutage(deps, key, () => 'failed');

    return refuseAs('carrier-unavailable')(error);
  }
};
