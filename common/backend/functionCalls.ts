import type { FirebaseApp } from 'firebase/app';
import { FunctionsError, getFunctions, httpsCallable } from 'firebase/functions';

import type { FunctionName, ReplyOf, RequestOf } from '../api';
import { refusalFromDetails } from '../api/errors';
import { withDeadline } from './deadline';

/** Calls a server function. It rejects with a Refusal. */
export type CallFunction = <Name extends FunctionName>(
  name: Name,
  request: RequestOf<Name>
) => Promise<ReplyOf<Name>>;

export function createFunctionCaller(app: FirebaseApp, webOrigin: string): CallFunction {
  const functions = getFunctions(app, `${webOrigin}/api`);

  return async <Name extends FunctionName>(name: Name, request: RequestOf<Name>) => {
    const callable = httpsCallable<RequestOf<Name>, ReplyOf<Name>>(functions, name);

    try {
      return (await withDeadline(callable(request))).data;
    } catch (error) {
      throw error instanceof FunctionsError ? refusalFromDetails(error) : error;
    }
  };
}
