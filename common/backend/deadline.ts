import pTimeout from 'p-timeout';

import { Refusal } from '../api/errors';
import { REQUEST_DEADLINE_MS } from '../api/limits';

/** Firebase waits a minute or more before it gives up, which nobody watching a spinner does. */
export function withDeadline<Result>(request: Promise<Result>): Promise<Result> {
  return pTimeout(request, { milliseconds: REQUEST_DEADLINE_MS, message: new Refusal('timeout') });
}
