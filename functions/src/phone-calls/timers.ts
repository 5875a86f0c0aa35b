import { BALANCE_CHECK_MS, LOW_CREDIT_WARNING_MS } from '@farline/common/api/limits';

import type { Deps } from '../core/deps';
import { SWEEP_BATCH, type Sweep, type TaskHandler } from '../core/handlers';
import { settleAll } from '../core/settleAll';
import { refreshDeadline, warningTime } from './deadline';
import { endCallIfDue } from './endCall';
import { linesIn, readLiveCall, type CallKey, type Line } from './line';
import { scheduleForCall } from './schedule';

/** Ends the call if it is due, and otherwise updates its deadline. Null once it is over. */
async function reviewCall(deps: Deps, key: CallKey): Promise<Line | null> {
  const call = await readLiveCall(deps.db, key);
  if (!call) return null;

  if (deps.clock.now() >= call.line.dueAt) {
    await endCallIfDue(deps, key);
    return null;
  }

  await refreshDeadline(deps, call);

  return call.line;
}

/** Reviews the call now, and again in ten seconds or at its warning or deadline, if sooner. */
export async function watchBalance(deps: Deps, key: CallKey): Promise<void> {
  const now = deps.clock.now();
  const line = await reviewCall(deps, key);
  if (!line) return;

  const moments = [now + BALANCE_CHECK_MS, warningTime(line.dueAt), line.dueAt];

  await scheduleForCall(deps, 'checkBalance', key, Math.min(...moments.filter((at) => at > now)));
}

export const checkBalance: TaskHandler = (deps, { userId, subjectId }) =>
  watchBalance(deps, { userId, callId: subjectId });

/** Ends and bills a call that has rung long enough, or that could not be hung up earlier. */
export const endCallOnTime: TaskHandler = async (deps, { name, userId, subjectId }) => {
  const key = { userId, callId: subjectId };
  const call = await readLiveCall(deps.db, key);
  if (!call) return;

  const { line, record } = call;

  if (deps.clock.now() >= line.dueAt) await endCallIfDue(deps, key);
  else if (record.status === 'ringing') await scheduleForCall(deps, name, key, line.dueAt);
};

/** Stands in for lost tasks. It looks one minute ahead, so that the warning still comes. */
export const sweepLines: Sweep = async (deps) => {
  const due = await linesIn(deps.db)
    .where('dueAt', '<=', deps.clock.now() + LOW_CREDIT_WARNING_MS)
    .orderBy('dueAt')
    .limit(SWEEP_BATCH)
    .get();

  await settleAll(due.docs, (line) => reviewCall(deps, line.data()));
};
