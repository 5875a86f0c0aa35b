import type { CallRecord } from '@farline/common/api/documents';
import { isPhoneCall } from '@farline/common/calls/callStatus';
import { formatDuration } from '@farline/common/duration';
import type { TFunction } from 'i18next';

function talkedSeconds(call: CallRecord): number | null {
  if (call.answeredAt === null || call.endedAt === null) return null;

  // A paid call shows the very seconds that its bill counts.
  return isPhoneCall(call)
    ? call.includedSeconds + call.billedSeconds
    : (call.endedAt - call.answeredAt) / 1000;
}

/** Direction, status and duration, such as "Outgoing · Answered · 1:01". */
export function summarize(call: CallRecord, t: TFunction): string {
  const seconds = talkedSeconds(call);
  const status = call.status === 'ended' ? 'answered' : call.status;
  const wasBusy = call.direction === 'out' && call.endReason === 'busy';

  const parts = [
    t(`recents.direction.${call.direction}`),
    t(wasBusy ? 'outcome.busy' : `recents.status.${status}`),
    seconds !== null && formatDuration(seconds),
  ];

  return parts.filter(Boolean).join(' · ');
}
