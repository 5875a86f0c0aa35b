import { functionUrl, originOf, type Ports } from '../addresses';
import { createStandInControls } from '../stand-ins/controls';

/** Moves the stand-ins' clock and the functions' together, and runs whatever came due. */
export async function advanceTime(ports: Ports, ms: number): Promise<void> {
  const standIns = createStandInControls(originOf(ports.standIns));

  await standIns.advanceClock(ms);
  await fetch(`${functionUrl(ports, 'advanceClock')}?ms=${ms}`);
  await standIns.eventsDelivered();
}
