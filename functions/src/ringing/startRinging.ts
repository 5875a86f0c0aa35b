import type { CallRecord } from '@farline/common/api/documents';
import { LIVE_STATUSES } from '@farline/common/calls/callStatus';

import { userData } from '../core/collections';
import type { Deps } from '../core/deps';
import { scheduleTask } from '../core/scheduleTask';
import { ringDevices } from './ringDevices';

export function liveCallsOf({ db }: Deps, userId: string) {
  return userData(db, userId).calls.where('status', 'in', LIVE_STATUSES);
}

/** Rings the callee's devices and sets the server's timer, unless the call is already over. */
export async function startRinging(deps: Deps, incoming: CallRecord): Promise<void> {
  if (incoming.status !== 'ringing' || incoming.deadlineAt === null) return;

  const task = { name: 'endAppRing', userId: incoming.userId, subjectId: incoming.id } as const;

  await Promise.all([ringDevices(deps, incoming), scheduleTask(deps, task, incoming.deadlineAt)]);
}
