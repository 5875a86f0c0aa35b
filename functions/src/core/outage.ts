import { Refusal, type ErrorCode } from '@farline/common/api/errors';
import * as logger from 'firebase-functions/logger';

/** For a `catch`: turns a vendor's failure into a refusal that the app can explain. */
export function refuseAs(code: ErrorCode): (error: unknown) => never {
  return (error) => {
    if (error instanceof Refusal) throw error;

    logger.error(code, error);
    throw new Refusal(code);
  };
}
