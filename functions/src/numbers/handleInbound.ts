import type { CallRecord, EndReason } from '@farline/common/api/documents';
import {
  MAX_VOICEMAIL_SECONDS,
  NUMBER_RING_MS,
  OVERAGE_CENTS_PER_MINUTE,
} from '@farline/common/api/limits';
import type { Transaction } from 'firebase-admin/firestore';

import { newCallRecord } from '../core/callRecord';
import type { Deps } from '../core/deps';
import { staysLive } from '../core/staysLive';
import { missedCall } from '../phone-calls/bill';
import { callDocuments, newLine, readLine, type CallKey } from '../phone-calls/line';
import { scheduleForCall } from '../phone-calls/schedule';
import { isBlocked } from '../ringing/blocklist';
import { ringDevices } from '../ringing/ringDevices';
import type { CarrierEvent } from '../seams/carrier';
import { abandonedMark } from './abandonedCalls';
import { readIncomingBudget } from './incomingBudget';
import { findRenter } from './rental';

type Incoming = Extract<CarrierEvent, { type: 'incoming' }>;

const ringDeadline = (event: Incoming) => event.at + NUMBER_RING_MS;

async function reasonNotToRing(
  deps: Deps,
  tx: Transaction,
  userId: string,
  event: Incoming
): Promise<EndReason | null> {
  if ((await tx.get(abandonedMark(deps, event.callId))).exists) return 'cancelled';
  if (deps.clock.now() >= ringDeadline(event)) return 'no-answer';
  if (await readLine(deps.db, userId, tx)) return 'busy';

  const budget = await readIncomingBudget(deps, tx, userId);

  return budget && budget.limitSeconds > 0 ? null : 'out-of-credit';
}

/** Writes the call's record, once, as blocked, missed or ringing. Null for a deleted account. */
async function recordIncoming(deps: Deps, key: CallKey, event: Incoming) {
  const { db, clock } = deps;
  const { userId, callId } = key;
  const documents = callDocuments(db, key);
  const blocked = event.from !== null && (await isBlocked(db, userId, 'phoneE164', event.from));

  async function openingState(tx: Transaction): Promise<Partial<CallRecord>> {
    if (blocked) return { status: 'blocked', endReason: 'busy', endedAt: event.at };

    const reason = await reasonNotToRing(deps, tx, userId, event);

    return reason ? missedCall(reason, clock.now()) : { deadlineAt: ringDeadline(event) };
  }

  return db.runTransaction(async (tx) => {
    const earlier = (await tx.get(documents.record)).data();
    if (earlier) return { record: earlier, isNew: false };
    if (!(await staysLive(db, tx, userId))) return null;

    const record = newCallRecord({
      id: callId,
      userId,
      type: 'pstn_in',
      direction: 'in',
      peer: event.from ?? '',
      startedAt: event.at,
      centsPerMinute: OVERAGE_CENTS_PER_MINUTE,
      ...(await openingState(tx)),
    });

    tx.create(documents.record, record);
    if (record.status === 'ringing') {
      tx.create(documents.line, newLine({ ...key, dueAt: ringDeadline(event), limitSeconds: 0 }));
    }

    return { record, isNew: true };
  });
}

/** A repeat gives the carrier the same command again, since the first may not have reached it. */
export async function handleInbound(deps: Deps, event: Incoming): Promise<void> {
  const { callId } = event;
  const rental = await findRenter(deps.db, event);
  const call = rental && (await recordIncoming(deps, { userId: rental.userId, callId }, event));

  if (!call || call.record.status === 'blocked') {
    await deps.carrier.rejectAsBusy(callId);
  } else if (call.record.status === 'missed') {
    await deps.carrier.sendToVoicemail(callId, MAX_VOICEMAIL_SECONDS);
  } else if (call.isNew) {
    const key = { userId: call.record.userId, callId };

    await Promise.all([
      ringDevices(deps, call.record),
      scheduleForCall(deps, 'endNumberRing', key, ringDeadline(event)),
    ]);
  }
}
