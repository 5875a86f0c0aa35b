import type { CallRecord, EndReason } from '@farline/common/api/documents';
import { callCostCents } from '@farline/common/money';

import type { CallOutcome, CarrierEndReason } from '../seams/carrier';
import { isUnansweredIncoming, type LiveCall } from './line';

const END_REASONS: Record<CarrierEndReason, EndReason> = {
  'hung-up': 'hung-up',
  busy: 'busy',
  'no-answer': 'no-answer',
  failed: 'failed',
  'time-limit': 'out-of-credit',
  'media-lost': 'connection-lost',
};

export function missedCall(endReason: EndReason, endedAt: number) {
  return { status: 'missed', endReason, endedAt, seen: endReason === 'declined' } as const;
}

function unconnectedCall({ line, record }: LiveCall, outcome: CallOutcome): CallRecord {
  const endReason =
    outcome.reason === 'hung-up' ? (line.endReason ?? 'declined') : END_REASONS[outcome.reason];
  const failed = endReason === 'failed' || endReason === 'connection-lost';
  const status = failed ? 'failed' : 'unanswered';

  return { ...record, status, endReason, endedAt: outcome.endedAt, includedSeconds: 0 };
}

/** The record of a call that is over, with what it costs. */
export function billCall(call: LiveCall, outcome: CallOutcome, balanceCents: number): CallRecord {
  const { line, record } = call;
  const { answeredAt } = outcome;

  if (record.status === 'missed') return record;
  if (isUnansweredIncoming(record))
    return { ...record, ...missedCall('cancelled', outcome.endedAt) };
  if (answeredAt === null) return unconnectedCall(call, outcome);

  const deadlineAt = answeredAt + line.limitSeconds * 1000;
  const endedAt = Math.min(Math.max(outcome.endedAt, answeredAt), deadlineAt);
  const seconds = Math.ceil((endedAt - answeredAt) / 1000);
  const includedSeconds = Math.min(seconds, record.includedSeconds);
  const billedSeconds = seconds - includedSeconds;

  return {
    ...record,
    status: 'ended',
    endReason: endedAt === deadlineAt ? 'out-of-credit' : END_REASONS[outcome.reason],
    answeredAt,
    endedAt,
    deadlineAt,
    includedSeconds,
    billedSeconds,
    costCents: Math.min(callCostCents(billedSeconds, record.centsPerMinute), balanceCents),
  };
}
