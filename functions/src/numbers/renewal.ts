import type { PhoneNumber } from '@farline/common/api/documents';
import { GRACE_MS } from '@farline/common/api/limits';
import { allowanceAt } from '@farline/common/money';

import type { Deps } from '../core/deps';
import { SWEEP_BATCH, type Sweep } from '../core/handlers';
import { settleAll } from '../core/settleAll';
import { askStoreForPaidTime, renewed, saveHeldNumber } from './plans';
import { beginRelease, finishRelease } from './releaseNumbers';
import {
  readHeldNumber,
  rentalDocuments,
  rentalsIn,
  RETRY_MS,
  stateOf,
  type Rental,
} from './rental';
import { takeNumber } from './takeNumber';

/** Grace counts from the day that the lapse is known, so an outage never shortens the warning. */
function inGrace(number: PhoneNumber, now: number) {
  return {
    ...number,
    status: 'grace',
    periodEnd: Math.min(number.periodEnd, now),
    graceEndsAt: number.graceEndsAt ?? now + GRACE_MS,
  } as const;
}

/**
 * What needs no vendor: starts a new month's allowance, and moves the rental to the back of the
 * queue, so that one which keeps failing holds up no other.
 */
async function prepareReview({ db, clock }: Deps, rental: Rental): Promise<void> {
  await db.runTransaction(async (tx) => {
    if ((await stateOf(db, tx, rental)) !== rental.state) return;

    const documents = rentalDocuments(db, rental);
    const number = await readHeldNumber(db, tx, rental.userId);

    tx.update(documents.rental, { dueAt: clock.now() + RETRY_MS });
    if (number) tx.update(documents.number, allowanceAt(number, clock.now()));
  });
}

/** Renews, starts grace or releases, as the store says. If it cannot say, nothing changes. */
async function reviewPlan(deps: Deps, rental: Rental): Promise<void> {
  const { db, clock } = deps;
  const before = (await rentalDocuments(db, rental).number.get()).data();
  const paid = await askStoreForPaidTime(deps, rental.userId);

  const graceIsOver = await db.runTransaction(async (tx) => {
    const number = await readHeldNumber(db, tx, rental.userId);

    // A receipt that came in meanwhile is newer than the store's answer.
    if (number?.id !== rental.numberId || number.periodEnd !== before?.periodEnd) return false;

    const next = paid ? renewed(number, paid) : inGrace(number, clock.now());
    const isOver = next.graceEndsAt !== null && next.graceEndsAt <= clock.now();

    if (isOver) beginRelease(deps, tx, rental);
    else saveHeldNumber(db, tx, next);

    return isOver;
  });

  if (graceIsOver) await finishRelease(deps, rental);
}

const NEXT_STEP = { taking: takeNumber, held: reviewPlan, releasing: finishRelease };

export const sweepRentals: Sweep = async (deps) => {
  const due = rentalsIn(deps.db).where('dueAt', '<=', deps.clock.now()).orderBy('dueAt');
  const rentals = (await due.limit(SWEEP_BATCH).get()).docs.map((found) => found.data());

  await settleAll(rentals, async (rental) => {
    await prepareReview(deps, rental);
    await NEXT_STEP[rental.state](deps, rental);
  });
};
