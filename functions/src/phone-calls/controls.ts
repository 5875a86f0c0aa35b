import { errorCodeOf, Refusal } from '@farline/common/api/errors';

import type { Deps } from '../core/deps';
import type { Caller, Handler } from '../core/handlers';
import { requireLiveUser } from '../core/liveUser';
import { refuseAs } from '../core/outage';
import { enforceRateLimit, type RateLimit } from '../core/rateLimit';
import { endCallDespiteOutage } from './endCall';
import { isUnansweredIncoming, readLiveCall } from './line';

export const CONNECTS_PER_MINUTE = { name: 'connect-call', most: 30, windowMs: 60_000 };
const KEY_PRESSES_PER_MINUTE = { name: 'digits', most: 300, windowMs: 60_000 };

async function requireOwnCall(deps: Deps, caller: Caller, callId: string, limit: RateLimit) {
  const { id: userId } = await requireLiveUser(deps, caller);
  const [call] = await Promise.all([
    readLiveCall(deps.db, { userId, callId }),
    enforceRateLimit(deps, limit, { userId }),
  ]);

  if (!call || call.line.endReason || isUnansweredIncoming(call.record)) {
    throw new Refusal('call-ended');
  }
}

export const reconnectPhoneCall: Handler<'reconnectPhoneCall'> = async (deps, request, caller) => {
  const { callId, offer } = request;
  await requireOwnCall(deps, caller, callId, CONNECTS_PER_MINUTE);

  return deps.carrier.reconnect(callId, offer).catch(refuseAs('carrier-unavailable'));
};

export const sendDigits: Handler<'sendDigits'> = async (deps, request, caller) => {
  await requireOwnCall(deps, caller, request.callId, KEY_PRESSES_PER_MINUTE);

  try {
    await deps.carrier.sendDigits(request.callId, request.sequence, request.digits);
  } catch (error) {
    // The carrier's error may quote a PIN or a card number, so it is not logged or passed on.
    throw new Refusal(errorCodeOf(error) === 'call-ended' ? 'call-ended' : 'carrier-unavailable');
  }

  return null;
};

export const endPhoneCall: Handler<'endPhoneCall'> = async (deps, { callId, deviceId }, caller) => {
  const { id: userId } = await requireLiveUser(deps, caller);

  await endCallDespiteOutage(deps, { userId, callId }, ({ line, record }) => {
    // A late Decline on one device must not hang up on the device that answered.
    if (line.claimedBy && line.claimedBy !== deviceId) return null;
    if (record.status === 'answered') return 'hung-up';
    if (record.direction === 'out') return 'cancelled';

    return line.claimedBy ? 'failed' : 'declined';
  });

  return null;
};
