import type { Deps } from '../core/deps';
import { scheduleTask } from '../core/scheduleTask';
import type { TaskName } from '../seams/scheduler';
import type { CallKey } from './line';

export function scheduleForCall(deps: Deps, name: TaskName, key: CallKey, at: number) {
  return scheduleTask(deps, { name, userId: key.userId, subjectId: key.callId }, at);
}
