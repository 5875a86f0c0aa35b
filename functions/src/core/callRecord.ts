import type { CallRecord } from '@farline/common/api/documents';

type Essentials = Pick<CallRecord, 'id' | 'userId' | 'type' | 'direction' | 'peer' | 'startedAt'>;

/** A free voice call that has just begun to ring, unless the fields say otherwise. */
export function newCallRecord(fields: Essentials & Partial<CallRecord>): CallRecord {
  return {
    peerName: null,
    peerUserId: null,
    peerEmailVerified: null,
    kind: 'voice',
    roomSlug: null,
    status: 'ringing',
    endReason: null,
    ringingAt: null,
    answeredAt: null,
    answeredBy: null,
    endedAt: null,
    deadlineAt: null,
    lowCredit: false,
    centsPerMinute: 0,
    includedSeconds: 0,
    billedSeconds: 0,
    costCents: 0,
    seen: true,
    ...fields,
  };
}
