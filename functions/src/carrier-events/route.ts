import type { Request, RequestHandler } from 'express';
import * as logger from 'firebase-functions/logger';

import type { Deps } from '../core/deps';
import { handleCarrierEvent } from './handleCarrierEvent';

/** Firebase parses the body before we see it, and keeps the bytes that were signed. */
type SignedRequest = Request & { rawBody?: Buffer };

/** POST /carrier/events */
export function carrierEventRoute(deps: Deps): RequestHandler {
  return async ({ rawBody, headers }: SignedRequest, response) => {
    const event = rawBody && deps.carrier.verifyEvent(rawBody, headers);

    if (!event) {
      response.sendStatus(403);
      return;
    }

    try {
      await handleCarrierEvent(deps, event);
      response.sendStatus(204);
    } catch (error) {
      logger.error(`A carrier's ${event.type} event failed, and will be sent again`, error);
      response.sendStatus(503);
    }
  };
}
