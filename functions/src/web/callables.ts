import { requestSchemas, type FunctionName } from '@farline/common/api';
import { Refusal, type ErrorCode } from '@farline/common/api/errors';
import { Router } from 'express';
import {
  HttpsError,
  onCall,
  type CallableRequest,
  type FunctionsErrorCode,
  type Request,
} from 'firebase-functions/https';
import * as logger from 'firebase-functions/logger';

import type { Deps } from '../core/deps';
import type { Caller } from '../core/handlers';
import { runCall } from '../registry';
import { clientAddress } from './clientAddress';

const STATUSES: Partial<Record<ErrorCode, FunctionsErrorCode>> = {
  'invalid-input': 'invalid-argument',
  'too-many-requests': 'resource-exhausted',
  'signed-out': 'unauthenticated',
  'not-allowed': 'permission-denied',
};

function callerOf({ auth, rawRequest }: CallableRequest): Caller {
  return {
    identity: auth
      ? { userId: auth.uid, signInAgeMs: Date.now() - auth.token.auth_time * 1000 }
      : null,
    address: clientAddress(rawRequest.get('x-forwarded-for')),
  };
}

/** The reason travels in `details`, where clients read it. */
function toHttpsError(name: FunctionName, error: unknown): HttpsError {
  if (error instanceof Refusal) {
    return new HttpsError(STATUSES[error.code] ?? 'failed-precondition', error.message, error.code);
  }

  logger.error(`${name} failed`, error);

  return new HttpsError('internal', 'Something went wrong.', 'unknown');
}

/** Serves each callable function at its own name. */
export function callableRoutes(deps: Deps): Router {
  const router = Router();

  for (const name of Object.keys(requestSchemas) as FunctionName[]) {
    const callable = onCall((request) =>
      runCall(deps, name, request.data, callerOf(request)).catch((error: unknown) => {
        throw toHttpsError(name, error);
      })
    );

    router.all(`/${name}`, (request, response) => callable(request as Request, response));
  }

  return router;
}
