import type { FunctionName, RequestOf } from '@farline/common/api';
import { REQUEST_DEADLINE_MS } from '@farline/common/api/limits';

/** Speaks the callable protocol itself, because a guest's first requests precede any SDK. */
export function postCall<Name extends FunctionName>(name: Name, data: RequestOf<Name>) {
  return fetch(`/api/${name}`, {
    method: 'POST',
    headers: { 'Content-Type': 'application/json' },
    body: JSON.stringify({ data }),
    signal: AbortSignal.timeout(REQUEST_DEADLINE_MS),
    // Leaving has to get through while the page closes.
    keepalive: name === 'leaveRoom',
  });
}
