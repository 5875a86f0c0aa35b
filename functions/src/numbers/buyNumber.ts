import { randomUUID } from 'node:crypto';

import { Refusal } from '@farline/common/api/errors';
import { parseAreaCode } from '@farline/common/dialing';

import type { Deps } from '../core/deps';
import type { Handler } from '../core/handlers';
import { requireLiveUser } from '../core/liveUser';
import { refuseAs } from '../core/outage';
import { enforceRateLimit } from '../core/rateLimit';
import { readDocument } from '../core/readDocument';
import { requireStaysLive } from '../core/staysLive';
import { askStoreForPaidTime, recordSubscription } from './plans';
import { finishRelease } from './releaseNumbers';
import { readRental, rentalDocuments, rentalsIn, RETRY_MS, type Rental } from './rental';
import { areaCodeOf, takeNumber } from './takeNumber';

export const SEARCHES_PER_MINUTE = { name: 'search-numbers', most: 20, windowMs: 60_000 };
const BUYS_PER_MINUTE = { name: 'buy-number', most: 20, windowMs: 60_000 };

const US_NUMBER = /^\+1\d{10}$/;

export const searchNumbers: Handler<'searchNumbers'> = async (deps, request, caller) => {
  const { id: userId } = await requireLiveUser(deps, caller);
  if (!deps.carrier.available) throw new Refusal('carrier-unavailable');

  const areaCode = parseAreaCode(request.areaCode);
  if (!areaCode) throw new Refusal('invalid-area-code');
  await enforceRateLimit(deps, SEARCHES_PER_MINUTE, { userId });

  const [numbers, rental] = await Promise.all([
    deps.carrier.searchNumbers(areaCode).catch(refuseAs('carrier-unavailable')),
    readRental(deps.db, userId),
  ]);
  const paid = rental?.state === 'held' ? null : await askStoreForPaidTime(deps, userId);

  return { numbers, paidPlan: paid?.plan ?? null };
};

/** The user's working number, once any take or release that an outage stopped is finished. */
async function settledNumberOf(deps: Deps, userId: string) {
  const rental = await readRental(deps.db, userId);
  if (!rental) return null;

  switch (rental.state) {
    case 'taking':
      return takeNumber(deps, rental);
    case 'held':
      return readDocument(rentalDocuments(deps.db, rental).number);
    case 'releasing':
      await finishRelease(deps, rental);
      return null;
  }
}

async function reserve(deps: Deps, userId: string, e164: string): Promise<Rental> {
  const { db, clock } = deps;

  const firstPeriod = await askStoreForPaidTime(deps, userId);
  if (!firstPeriod) throw new Refusal('payment-needed');

  return db.runTransaction(async (tx) => {
    const existing = await readRental(db, userId, tx);
    if (existing?.e164 === e164) return existing;
    if (existing) throw new Refusal('already-has-number');
    await requireStaysLive(db, tx, userId);

    const rental: Rental = {
      userId,
      numberId: randomUUID(),
      e164,
      state: 'taking',
      since: clock.now(),
      firstPeriod,
      dueAt: clock.now() + RETRY_MS,
    };
    tx.create(rentalsIn(db).doc(userId), rental);

    return rental;
  });
}

export const buyNumber: Handler<'buyNumber'> = async (deps, { e164, receipt }, caller) => {
  const { id: userId } = await requireLiveUser(deps, caller);

  // The payment is recorded first, so that no refusal below can lose it.
  if (receipt) await recordSubscription(deps, userId, receipt);

  if (!deps.carrier.available) throw new Refusal('carrier-unavailable');
  if (!US_NUMBER.test(e164)) throw new Refusal('invalid-number');
  if (!parseAreaCode(areaCodeOf(e164))) throw new Refusal('invalid-area-code');
  await enforceRateLimit(deps, BUYS_PER_MINUTE, { userId });

  const current = await settledNumberOf(deps, userId).catch(refuseAs('carrier-unavailable'));
  if (current?.e164 === e164) return current;
  if (current) throw new Refusal('already-has-number');

  const rental = await reserve(deps, userId, e164);
  const number = await takeNumber(deps, rental).catch(refuseAs('carrier-unavailable'));
  if (!number) throw new Refusal('number-taken');

  return number;
};
