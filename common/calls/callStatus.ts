import type { CallRecord, CallStatus } from '../api/documents';

export const LIVE_STATUSES: CallStatus[] = ['ringing', 'answered'];

export function isLive(call: Pick<CallRecord, 'status'>): boolean {
  return LIVE_STATUSES.includes(call.status);
}

export function isPhoneCall(call: Pick<CallRecord, 'type'>): boolean {
  return call.type === 'pstn_in' || call.type === 'pstn_out';
}
