import type { Departure, RoomSignal } from '@farline/common/api/seats';
import type { Transaction } from 'firebase-admin/firestore';

import type { Deps } from '../core/deps';
import { settleAll } from '../core/settleAll';
import { stamp, type Letter } from './mailboxes';
import { liveSeating, seatingsIn, type Seat, type Seating } from './seats';
import { closeRecordsOf, vacatedSeatsIn } from './vacatedSeats';

/** A room's seating while a transaction changes it. */
export interface SeatingDraft {
  seats: Seat[];
  locked: boolean;
  /** Those that have call records to close. */
  vacated: Seat[];
  letters: Letter[];
}

export function tellEveryone(draft: SeatingDraft, signal: RoomSignal): void {
  for (const to of draft.seats) {
    if (!to.held) draft.letters.push({ to, signal });
  }
}

export function vacate(draft: SeatingDraft, seat: Seat, why: Departure): void {
  tellEveryone(draft, { type: 'departed', seatId: seat.person.seatId, why });
  draft.seats = draft.seats.filter((other) => other !== seat);
  if (seat.visit || seat.ring) draft.vacated.push(seat);
}

function draftWithoutLapsedSeats(stored: Seating | undefined, now: number): SeatingDraft {
  const live = liveSeating(stored, now);
  const seats = stored?.seats ?? [];
  const draft: SeatingDraft = { seats, locked: live.locked, vacated: [], letters: [] };

  for (const seat of seats) {
    if (!live.seats.includes(seat)) vacate(draft, seat, 'left');
  }

  return draft;
}

function save(deps: Deps, transaction: Transaction, slug: string, draft: SeatingDraft): void {
  const { seats, locked } = draft;
  const seating = seatingsIn(deps).doc(slug);

  if (seats.length === 0) {
    transaction.delete(seating);
  } else {
    transaction.set(seating, {
      seats,
      locked,
      firstLapseAt: Math.min(...seats.map((seat) => seat.lapsesAt)),
      userIds: seats.flatMap((seat) => seat.visit?.userId ?? []),
    });
  }

  for (const seat of draft.vacated) {
    transaction.set(vacatedSeatsIn(deps).doc(seat.person.seatId), seat);
  }

  for (const letter of draft.letters) {
    const { ref, data } = stamp(deps, letter);
    transaction.create(ref, data);
  }
}

/** The one way to change who is in a room. Lapsed seats are dropped before `change` runs. */
export async function changeSeating<Result>(
  deps: Deps,
  slug: string,
  change: (draft: SeatingDraft, transaction: Transaction) => Result | Promise<Result>
): Promise<Result> {
  const { result, vacated } = await deps.db.runTransaction(async (transaction) => {
    const stored = await transaction.get(seatingsIn(deps).doc(slug));
    const draft = draftWithoutLapsedSeats(stored.data(), deps.clock.now());

    const result = await change(draft, transaction);
    save(deps, transaction, slug, draft);

    return { result, vacated: draft.vacated };
  });

  await settleAll(vacated, (seat) => closeRecordsOf(deps, seat));

  return result;
}
