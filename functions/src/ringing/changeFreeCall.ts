import type { CallRecord } from '@farline/common/api/documents';
import { isLive, isPhoneCall } from '@farline/common/calls/callStatus';

import { roomsIn, userData } from '../core/collections';
import type { Deps } from '../core/deps';

/** Gives one party's record as it should be next. */
export type Transition = (record: CallRecord) => CallRecord;

/**
 * Changes both parties' records of a live free call together. `decide` sees this user's record and
 * picks the transition, or null to change nothing. Returns this user's record as it is afterwards.
 */
export function changeFreeCall(
  { db }: Deps,
  userId: string,
  callId: string,
  decide: (call: CallRecord) => Transition | null
): Promise<CallRecord | null> {
  const recordOf = (partyId: string) => userData(db, partyId).calls.doc(callId);

  return db.runTransaction(async (transaction) => {
    const call = (await transaction.get(recordOf(userId))).data();
    if (!call || isPhoneCall(call)) return null;

    const transition = isLive(call) ? decide(call) : null;
    if (!transition) return call;

    const changed = transition(call);

    if (call.type === 'app' && call.peerUserId) {
      const other = (await transaction.get(recordOf(call.peerUserId))).data();

      if (other) transaction.set(recordOf(other.userId), transition(other));
      if (call.roomSlug && !isLive(changed)) transaction.delete(roomsIn(db).doc(call.roomSlug));
    }

    transaction.set(recordOf(userId), changed);

    return changed;
  });
}
