import type { Deps } from '../core/deps';
import { settleAll } from '../core/settleAll';
import { releaseNumbersOf } from '../numbers/releaseNumbers';
import { endLivePhoneCall } from '../phone-calls/endLivePhoneCall';
import { finishFreeCall } from '../ringing/finishFreeCall';
import { liveCallsOf } from '../ringing/startRinging';
import { removeFromAllRooms } from '../rooms/closeRoom';

/** Ends every way of reaching a deleted user: links, live calls and the rented number. */
export async function cutOff(deps: Deps, userId: string): Promise<void> {
  await removeFromAllRooms(deps, userId);

  const live = await liveCallsOf(deps, userId).get();
  await settleAll(live.docs, (call) => finishFreeCall(deps, userId, call.id));

  await endLivePhoneCall(deps, userId);
  await releaseNumbersOf(deps, userId);
}
