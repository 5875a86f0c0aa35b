import * as logger from 'firebase-functions/logger';

import type { Deps } from '../core/deps';
import type { TaskName } from '../seams/scheduler';
import type { CallKey } from './line';

/** A call must not fail for want of a task: the carrier's limit and the sweep stand behind it. */
export async function scheduleForCall(deps: Deps, name: TaskName, key: CallKey, at: number) {
  await deps.scheduler
    .schedule({ name, userId: key.userId, subjectId: key.callId }, at)
    .catch((error: unknown) => logger.error(`${name} could not be scheduled`, error));
}
