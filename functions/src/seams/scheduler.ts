export const TASK_NAMES = [
  'checkBalance',
  'debitCall',
  'endAppRing',
  'endNumberRing',
  'purgeAccount',
] as const;

export type TaskName = (typeof TASK_NAMES)[number];

export interface Task {
  name: TaskName;
  userId: string;
  /** The call that the task is about, or the user again for a task about the account. */
  subjectId: string;
}

/** A task may run twice, early, late or never, so its handler rereads state and time. */
export interface Scheduler {
  schedule(task: Task, at: number): Promise<void>;
}

export interface Clock {
  now(): number;
}
