import type { Deps } from '../core/deps';
import { decideToEnd } from './endCall';
import { readLine } from './line';
import { settleCall } from './settleCall';

/** For a deleted account. A call that still rings is hung up, as nobody would hear a voicemail. */
export async function endLivePhoneCall(deps: Deps, userId: string): Promise<void> {
  const line = await readLine(deps.db, userId);
  if (!line) return;

  await decideToEnd(deps, line, () => 'cancelled');
  await settleCall(deps, line, await deps.carrier.hangUp(line.callId));
}
