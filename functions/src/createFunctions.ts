import { onRequest, type HttpsOptions } from 'firebase-functions/https';
import { onSchedule } from 'firebase-functions/scheduler';
import { onTaskDispatched } from 'firebase-functions/tasks';

import type { Deps } from './core/deps';
import { runSweeps, runTask } from './registry';
import type { Task } from './seams/scheduler';
import { createWebApp } from './web/webApp';

type DeployOptions = Pick<HttpsOptions, 'secrets' | 'minInstances'>;

export function createFunctions(deps: Deps, { secrets = [], minInstances }: DeployOptions = {}) {
  const taskQueue = () =>
    onTaskDispatched<Task>(
      { secrets, retryConfig: { maxAttempts: 5, minBackoffSeconds: 2 } },
      (request) => runTask(deps, request.data)
    );

  return {
    web: onRequest(
      { secrets, minInstances, invoker: 'public', memory: '512MiB' },
      createWebApp(deps)
    ),

    sweep: onSchedule({ secrets, schedule: 'every 1 minutes' }, () => runSweeps(deps)),

    checkBalance: taskQueue(),
    debitCall: taskQueue(),
    endAppRing: taskQueue(),
    endNumberRing: taskQueue(),
    purgeAccount: taskQueue(),
  };
}
