import { Refusal } from '@farline/common/api/errors';
import { SEAT_LEASE_MS } from '@farline/common/api/limits';
import type { Lease } from '@farline/common/api/seats';
import { z } from 'zod/v4';

import type { Deps } from '../core/deps';
import { readToken, signToken } from '../core/tokens';
import type { SeatingDraft } from './changeSeating';
import { iceServersFor, RELAY_WHILE_SEATED_MS } from './iceServers';
import type { Seat } from './seats';

const PURPOSE = 'room';
const claims = z.object({ slug: z.string(), seatId: z.string() });

export function readRoomToken(deps: Deps, token: string) {
  return readToken(deps, PURPOSE, token, claims);
}

export function requireRoomToken(deps: Deps, token: string) {
  const holder = readRoomToken(deps, token);
  if (!holder) throw new Refusal('seat-lost');

  return holder;
}

export function leaseFor(deps: Deps, slug: string, draft: SeatingDraft, seat: Seat): Lease {
  const others = draft.seats.filter((other) => other !== seat && !other.held);

  return {
    token: signToken(deps, PURPOSE, { slug, seatId: seat.person.seatId }, SEAT_LEASE_MS),
    iceServers: iceServersFor(deps, RELAY_WHILE_SEATED_MS),
    self: seat.person,
    others: others.map((other) => other.person),
    locked: draft.locked,
  };
}
