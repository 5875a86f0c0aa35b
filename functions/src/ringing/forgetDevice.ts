import { userData } from '../core/collections';
import type { Handler } from '../core/handlers';
import { enforceRateLimit } from '../core/rateLimit';

const SIGN_OUTS = { name: 'forgetDevice', most: 60, windowMs: 60_000 };

/** A device that signed out while offline has no user any more, so its push token is its proof. */
export const forgetDevice: Handler<'forgetDevice'> = async (deps, request, caller) => {
  await enforceRateLimit(deps, SIGN_OUTS, { subject: caller.address });

  const device = await userData(deps.db, request.userId).deviceTokens.doc(request.deviceId).get();
  if (device.data()?.pushToken === request.pushToken) await device.ref.delete();

  return null;
};
