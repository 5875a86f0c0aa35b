import { requestSchemas, type FunctionName, type RequestOf } from '@farline/common/api';
import { Refusal } from '@farline/common/api/errors';
import { z } from 'zod/v4';

import * as accounts from './accounts';
import type { Deps } from './core/deps';
import type { Caller, Handlers, Sweep, TaskHandler } from './core/handlers';
import { settleAll } from './core/settleAll';
import * as credit from './credit';
import * as numbers from './numbers';
import * as phoneCalls from './phone-calls';
import * as ringing from './ringing';
import * as rooms from './rooms';
import type { TaskName } from './seams/scheduler';

const handlers: Handlers = {
  ...accounts.handlers,
  ...rooms.handlers,
  ...ringing.handlers,
  ...phoneCalls.handlers,
  ...credit.handlers,
  ...numbers.handlers,
};

const tasks: Record<TaskName, TaskHandler> = {
  ...accounts.tasks,
  ...ringing.tasks,
  ...phoneCalls.tasks,
  ...numbers.tasks,
};

const sweeps: Sweep[] = [accounts, rooms, ringing, phoneCalls, numbers].flatMap(
  (subject) => subject.sweeps
);

export async function runCall<Name extends FunctionName>(
  deps: Deps,
  name: Name,
  input: unknown,
  caller: Caller
) {
  const request = requestSchemas[name].safeParse(input);
  if (!request.success) throw new Refusal('invalid-input', z.prettifyError(request.error));

  return handlers[name](deps, request.data as RequestOf<Name>, caller);
}

export const runTask: TaskHandler = (deps, task) => tasks[task.name](deps, task);

export const runSweeps: Sweep = (deps) => settleAll(sweeps, (sweep) => sweep(deps));
