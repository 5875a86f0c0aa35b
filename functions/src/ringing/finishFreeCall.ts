import type { CallRecord, EndReason } from '@farline/common/api/documents';

import type { Deps } from '../core/deps';
import { changeFreeCall, type Transition } from './changeFreeCall';
import { hungUp, notAnswered } from './transitions';

/** What it means when the owner of this record ends the call. */
export function endingBy(call: CallRecord, now: number): Transition {
  if (call.status === 'answered') return hungUp(now);

  return notAnswered(now, call.direction === 'in' ? 'declined' : 'cancelled');
}

export async function finishFreeCall(deps: Deps, userId: string, callId: string): Promise<void> {
  await changeFreeCall(deps, userId, callId, (call) => endingBy(call, deps.clock.now()));
}

/** Leaves an answered call alone. */
export async function stopRinging(
  deps: Deps,
  userId: string,
  callId: string,
  reason: EndReason
): Promise<void> {
  await changeFreeCall(deps, userId, callId, (call) =>
    call.status === 'ringing' ? notAnswered(deps.clock.now(), reason) : null
  );
}
