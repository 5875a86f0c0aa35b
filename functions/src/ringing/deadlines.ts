import type { CallRecord } from '@farline/common/api/documents';

import { userData } from '../core/collections';
import type { Deps } from '../core/deps';
import { SWEEP_BATCH, type Sweep, type TaskHandler } from '../core/handlers';
import { settleAll } from '../core/settleAll';
import { readSeating } from '../rooms/seats';
import { changeFreeCall } from './changeFreeCall';
import { hungUp, notAnswered } from './transitions';

async function isSeated(deps: Deps, { id, userId, roomSlug }: CallRecord): Promise<boolean> {
  if (!roomSlug) return false;

  const { seats } = await readSeating(deps, roomSlug);

  return seats.some(({ visit }) => visit?.callId === id && visit.userId === userId);
}

async function enforceDeadline(deps: Deps, overdue: CallRecord): Promise<void> {
  const seated = await isSeated(deps, overdue);
  const now = deps.clock.now();

  await changeFreeCall(deps, overdue.userId, overdue.id, ({ status, deadlineAt }) => {
    if (deadlineAt === null || deadlineAt > now) return null;
    if (status === 'ringing') return notAnswered(deadlineAt, 'no-answer');

    // From here on, the seat's lease ends the call.
    return seated ? (record) => ({ ...record, deadlineAt: null }) : hungUp(deadlineAt);
  });
}

export const endAppRing: TaskHandler = async (deps, { userId, subjectId }) => {
  const call = (await userData(deps.db, userId).calls.doc(subjectId).get()).data();

  if (call) await enforceDeadline(deps, call);
};

export const sweepFreeCalls: Sweep = async (deps) => {
  // Settling the callee's record settles the caller's too.
  const overdue = deps.db
    .collectionGroup('calls')
    .where('type', 'in', ['app', 'room'])
    .where('direction', '==', 'in')
    .where('deadlineAt', '<=', deps.clock.now());
  const { docs } = await overdue.limit(SWEEP_BATCH).get();

  await settleAll(docs, (call) => enforceDeadline(deps, call.data() as CallRecord));
};
