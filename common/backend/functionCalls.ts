import type { FirebaseApp } from 'firebase/app';
import { FunctionsError, getFunctions, httpsCallable } from 'firebase/functions';

import type { FunctionName, ReplyOf, RequestOf } from '../api';
import { ERROR_CODES, Refusal } from '../api/errors';
import { withDeadline } from './deadline';

/** Calls a server function. It rejects only with a Refusal. */
export type CallFunction = <Name extends FunctionName>(
  name: Name,
  request: RequestOf<Name>
) => Promise<ReplyOf<Name>>;

function toRefusal(error: unknown): Refusal {
  if (error instanceof Refusal) return error;
  if (!(error instanceof FunctionsError)) return new Refusal('unknown', String(error));

  // Our functions always give a reason, so an error without one never reached them.
  const code = ERROR_CODES.find((known) => known === error.details) ?? 'offline';

  return new Refusal(code, error.message);
}

export function createFunctionCaller(app: FirebaseApp, webOrigin: string): CallFunction {
  const functions = getFunctions(app, `${webOrigin}/api`);

  return async <Name extends FunctionName>(name: Name, request: RequestOf<Name>) => {
    const callable = httpsCallable<RequestOf<Name>, ReplyOf<Name>>(functions, name);

    try {
      return (await withDeadline(callable(request))).data;
    } catch (error) {
      throw toRefusal(error);
    }
  };
}
