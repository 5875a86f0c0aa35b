import { SWEEP_BATCH, type Sweep } from '../core/handlers';
import { settleAll } from '../core/settleAll';
import { changeSeating } from './changeSeating';
import { seatingsIn } from './seats';
import { closeRecordsOf, vacatedSeatsIn } from './vacatedSeats';

export const sweepSeats: Sweep = async (deps) => {
  const lapsed = seatingsIn(deps).where('firstLapseAt', '<=', deps.clock.now());
  const { docs } = await lapsed.limit(SWEEP_BATCH).get();

  // Any change drops the lapsed seats and closes their call records.
  await settleAll(docs, (seating) => changeSeating(deps, seating.id, () => undefined));

  const leftOver = await vacatedSeatsIn(deps).limit(SWEEP_BATCH).get();
  await settleAll(leftOver.docs, (seat) => closeRecordsOf(deps, seat.data()));
};
