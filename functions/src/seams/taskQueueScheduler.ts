import type { Functions } from 'firebase-admin/functions';

import type { Scheduler } from './scheduler';

/** Each kind of task has a task queue function of the same name. */
export function createTaskQueueScheduler(functions: Functions): Scheduler {
  return {
    schedule: (task, at) =>
      functions.taskQueue(task.name).enqueue(task, { scheduleTime: new Date(at) }),
  };
}
