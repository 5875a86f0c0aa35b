import type { Deps } from '../core/deps';
import { enforceRateLimit } from '../core/rateLimit';
import { requireRoomToken } from './leases';

const SEAT_REQUESTS = { name: 'seat', most: 60, windowMs: 60_000 };

/** Checks the token of a seated person's request, and counts the request against the seat. */
export async function admitSeatRequest(deps: Deps, token: string) {
  const holder = requireRoomToken(deps, token);
  await enforceRateLimit(deps, SEAT_REQUESTS, { subject: holder.seatId });

  return holder;
}
