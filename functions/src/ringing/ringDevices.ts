import type { CallRecord } from '@farline/common/api/documents';
import * as logger from 'firebase-functions/logger';

import { userData } from '../core/collections';
import type { Deps } from '../core/deps';
import { settleAll } from '../core/settleAll';

const MOST_DEVICES = 20;

/** Pushes an incoming call to each of the user's devices. An open app rings even if this fails. */
export async function ringDevices({ db, push }: Deps, call: CallRecord): Promise<void> {
  const devices = await userData(db, call.userId).deviceTokens.limit(MOST_DEVICES).get();
  const hint = { callId: call.id, caller: call.peerName ?? call.peer, kind: call.kind };

  await settleAll(devices.docs, async (device) => {
    if ((await push.send(device.data(), hint)) === 'unregistered') await device.ref.delete();
  }).catch((error: unknown) => logger.error('A push could not be sent', error));
}
