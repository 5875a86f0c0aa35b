import { errorCodeOf, Refusal } from '@farline/common/api/errors';

import { userData } from '../core/collections';
import type { Deps } from '../core/deps';
import type { Handler } from '../core/handlers';
import { requireLiveUser } from '../core/liveUser';
import { refuseAs } from '../core/outage';
import { enforceRateLimit } from '../core/rateLimit';
import { readIncomingBudget } from '../numbers/incomingBudget';
import { CONNECTS_PER_MINUTE } from './controls';
import { endCallDespiteOutage } from './endCall';
import { callDocuments, readLiveCall, type CallKey } from './line';
import { markAnswered } from './progress';

/** Keeps voicemail from taking a call that was answered in its last second of ringing. */
const CONNECT_MS = 10_000;

/** The first device to get here wins the call. Returns the call's limit in seconds. */
function claimCall(deps: Deps, key: CallKey, deviceId: string): Promise<number> {
  const { db, clock } = deps;

  return db.runTransaction(async (tx) => {
    const call = await readLiveCall(db, key, tx);
    const now = clock.now();
    if (call?.record.direction !== 'in') throw new Refusal('call-ended');

    const { line } = call;
    if (line.endReason || now >= line.dueAt) throw new Refusal('call-ended');
    if (line.claimedBy === deviceId) return line.limitSeconds;
    if (line.claimedBy) throw new Refusal('answered-elsewhere');

    const budget = await readIncomingBudget(deps, tx, key.userId);
    if (!budget) throw new Refusal('call-ended');

    const dueAt = Math.max(line.dueAt, now + CONNECT_MS);
    tx.update(callDocuments(db, key).line, { ...budget, claimedBy: deviceId, dueAt });

    return budget.limitSeconds;
  });
}

async function connect(deps: Deps, key: CallKey, offer: string, limitSeconds: number) {
  const { answer, answeredAt } = await deps.carrier.answerCall(key.callId, offer, limitSeconds);

  // The device gets no audio without the answer, so it never has a call that is not billed.
  if (await markAnswered(deps, key, answeredAt)) return { answer };

  await deps.carrier.hangUp(key.callId);
  throw new Refusal('call-ended');
}

export const answerPhoneCall: Handler<'answerPhoneCall'> = async (deps, request, caller) => {
  const { id: userId } = await requireLiveUser(deps, caller);
  await enforceRateLimit(deps, CONNECTS_PER_MINUTE, { userId });

  if (request.device === 'browser') {
    const settings = (await userData(deps.db, userId).settings.get()).data();
    if (!settings?.browserAnswer) throw new Refusal('browser-answer-off');
  }

  const key = { userId, callId: request.callId };
  const limitSeconds = await claimCall(deps, key, request.deviceId);

  try {
    return await connect(deps, key, request.offer, limitSeconds);
  } catch (error) {
    const callerHasGone = errorCodeOf(error) === 'call-ended';
    if (callerHasGone) await endCallDespiteOutage(deps, key, () => 'cancelled');

    return refuseAs('carrier-unavailable')(error);
  }
};
