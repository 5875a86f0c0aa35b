import * as logger from 'firebase-functions/logger';

import type { Task } from '../seams/scheduler';
import type { Deps } from './deps';

/** A request must not fail for want of a task, since the sweep stands behind every one. */
export async function scheduleTask({ scheduler }: Deps, task: Task, at: number): Promise<void> {
  await scheduler
    .schedule(task, at)
    .catch((error: unknown) => logger.error(`${task.name} could not be scheduled`, error));
}
