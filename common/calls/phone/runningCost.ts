import type { CallRecord } from '../../api/documents';
import { callCostCents } from '../../money';

/** What the call would cost if it ended now. The server's deadline caps it, as it does the bill. */
export function runningCostCents(record: CallRecord, elapsedSeconds: number): number {
  const { answeredAt, deadlineAt, includedSeconds, centsPerMinute } = record;
  const allowedSeconds = answeredAt && deadlineAt ? (deadlineAt - answeredAt) / 1000 : Infinity;
  const chargedSeconds = Math.min(elapsedSeconds, allowedSeconds) - includedSeconds;

  return callCostCents(Math.max(0, chargedSeconds), centsPerMinute);
}
