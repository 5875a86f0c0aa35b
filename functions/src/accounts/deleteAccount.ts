import { Refusal } from '@farline/common/api/errors';
import * as logger from 'firebase-functions/logger';

import { userData } from '../core/collections';
import type { Handler } from '../core/handlers';
import { requireIdentity } from '../core/liveUser';
import { scheduleTask } from '../core/scheduleTask';
import { cutOff } from './cutOff';

export const RECENT_SIGN_IN_MS = 5 * 60 * 1000;

export const deleteAccount: Handler<'deleteAccount'> = async (deps, _request, caller) => {
  const { userId, signInAgeMs } = requireIdentity(caller);
  if (signInAgeMs > RECENT_SIGN_IN_MS) throw new Refusal('signed-out');

  // A retry finds the account marked or gone, and has nothing left to do.
  const { user } = userData(deps.db, userId);
  if ((await user.get()).data()?.deletedAt !== null) return null;

  const now = deps.clock.now();
  await user.update({ deletedAt: now });

  // The purge repeats this until it works, so a carrier's outage does not fail the deletion.
  await cutOff(deps, userId).catch((error: unknown) => logger.error('Cut-off failed', error));
  await scheduleTask(deps, { name: 'purgeAccount', userId, subjectId: userId }, now);

  return null;
};
