import type { EndReason } from '@farline/common/api/documents';
import { SEAT_LEASE_MS } from '@farline/common/api/limits';

import type { Transition } from './changeFreeCall';

/** The deadline lets the sweep end a call whose room nobody ever enters. */
export const answered =
  (now: number, deviceId: string | null): Transition =>
  (record) => ({
    ...record,
    status: 'answered',
    answeredAt: now,
    answeredBy: record.direction === 'in' ? deviceId : null,
    deadlineAt: now + SEAT_LEASE_MS,
  });

export const notAnswered =
  (now: number, endReason: EndReason): Transition =>
  (record) => ({
    ...record,
    status: record.direction === 'in' ? 'missed' : 'unanswered',
    seen: record.direction === 'out' || endReason === 'declined',
    endReason,
    endedAt: now,
    deadlineAt: null,
  });

export const hungUp =
  (now: number): Transition =>
  (record) => ({
    ...record,
    status: 'ended',
    endReason: 'hung-up',
    endedAt: now,
    deadlineAt: null,
  });
