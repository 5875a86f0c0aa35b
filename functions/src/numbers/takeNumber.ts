import type { PhoneNumber } from '@farline/common/api/documents';
import { nextAllowanceReset } from '@farline/common/money';

import type { Deps } from '../core/deps';
import { saveHeldNumber } from './plans';
import { readHeldNumber, rentalsIn, stateOf, type Rental } from './rental';

export const areaCodeOf = (usNumber: string) => usNumber.slice(2, 5);

function newNumber({ numberId, userId, e164, since, firstPeriod }: Rental): PhoneNumber {
  return {
    id: numberId,
    userId,
    e164,
    areaCode: areaCodeOf(e164),
    plan: firstPeriod.plan,
    status: 'active',
    periodStart: since,
    periodEnd: firstPeriod.paidUntil,
    includedUsedSeconds: 0,
    allowanceResetsAt: nextAllowanceReset(since, since),
    graceEndsAt: null,
  };
}

/** Takes a reserved number at the carrier. Null when it has gone. Safe to repeat. */
export async function takeNumber(deps: Deps, rental: Rental): Promise<PhoneNumber | null> {
  const { db, carrier } = deps;
  const taken = await carrier.takeNumber(rental.e164, rental.numberId);

  const number = await db.runTransaction(async (tx) => {
    const state = await stateOf(db, tx, rental);
    if (state === 'held') return readHeldNumber(db, tx, rental.userId);
    if (state !== 'taking') return null;

    if (!taken) {
      tx.delete(rentalsIn(db).doc(rental.userId));
      return null;
    }

    const created = newNumber(rental);
    saveHeldNumber(db, tx, created);

    return created;
  });

  // The account was deleted while the carrier was answering.
  if (taken && !number) await carrier.releaseNumber(rental.e164, rental.numberId);

  return number;
}
