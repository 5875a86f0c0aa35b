import { Refusal } from '@farline/common/api/errors';
import type { Person } from '@farline/common/api/seats';

import { collectionOf } from '../core/collections';
import type { Deps } from '../core/deps';

export interface Seat {
  person: Person;
  mailboxId: string;
  lapsesAt: number;
  /** Kept for a page that may be reloading. Nobody sees a held seat, but it takes a place. */
  held: boolean;
  /** A signed-in user's call record, which ends with the seat. */
  visit: { userId: string; callId: string } | null;
  /** The owner's call record, if this person has rung them. */
  ring: { userId: string; callId: string } | null;
}

/** Who is in a room. The document exists only while somebody is. */
export interface Seating {
  seats: Seat[];
  locked: boolean;
  // The next two repeat what the seats say, in a form that can be queried.
  firstLapseAt: number;
  userIds: string[];
}

export function seatingsIn({ db }: Deps) {
  return collectionOf<Seating>(db, 'seatings');
}

/** The seats whose leases hold. A lock ends with the last of them. */
export function liveSeating(seating: Seating | undefined, now: number) {
  const seats = seating?.seats.filter((seat) => seat.lapsesAt > now) ?? [];

  return { seats, locked: seats.length > 0 && seating?.locked === true };
}

export async function readSeating(deps: Deps, slug: string) {
  return liveSeating((await seatingsIn(deps).doc(slug).get()).data(), deps.clock.now());
}

export function findSeat(seats: Seat[], seatId: string | undefined): Seat | undefined {
  return seats.find((seat) => seat.person.seatId === seatId);
}

export function requireSeat(seats: Seat[], seatId: string): Seat {
  const seat = findSeat(seats, seatId);
  if (!seat || seat.held) throw new Refusal('seat-lost');

  return seat;
}
