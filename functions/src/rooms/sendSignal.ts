import type { Handler } from '../core/handlers';
import { rateLimiter } from '../core/rateLimit';
import { requireRoomToken } from './leases';
import { stamp } from './mailboxes';
import { findSeat, readSeating, requireSeat } from './seats';

// Enough for seven connections that each restart every few seconds.
export const SIGNALS = { name: 'sendSignal', most: 300, windowMs: 60_000 };

export const sendSignal: Handler<'sendSignal'> = async (deps, request) => {
  const { slug, seatId } = requireRoomToken(deps, request.token);
  const limiter = rateLimiter(deps, SIGNALS, { subject: seatId });
  const [{ seats }] = await Promise.all([readSeating(deps, slug), limiter.refuseIfExceeded()]);

  const from = requireSeat(seats, seatId);
  const to = findSeat(seats, request.to);

  // Signalling someone who has just left is no mistake of the sender's.
  if (!to) return null;

  const signal = { type: 'peer', from: from.person, signal: request.signal } as const;
  const { ref, data } = stamp(deps, { to, from, signal });
  await ref.create(data);

  // Counted afterwards, because a picture is waiting for this signal.
  await limiter.countUse();

  return null;
};
