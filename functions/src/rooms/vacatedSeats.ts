import { collectionOf } from '../core/collections';
import type { Deps } from '../core/deps';
import { finishFreeCall, stopRinging } from '../ringing/finishFreeCall';
import type { Seat } from './seats';

/** A seat waits here until its call records are closed, so that a crash leaves nobody busy. */
export function vacatedSeatsIn({ db }: Deps) {
  return collectionOf<Seat>(db, 'vacatedSeats');
}

export async function closeRecordsOf(deps: Deps, { person, visit, ring }: Seat): Promise<void> {
  if (visit) await finishFreeCall(deps, visit.userId, visit.callId);
  if (ring) await stopRinging(deps, ring.userId, ring.callId, 'cancelled');

  await vacatedSeatsIn(deps).doc(person.seatId).delete();
}
