import type { RequestOf } from '@farline/common/api';
import { Refusal } from '@farline/common/api/errors';
import { parseDialInput } from '@farline/common/dialing';

import type { Deps } from '../core/deps';
import type { Handler } from '../core/handlers';
import { requireLiveUser } from '../core/liveUser';
import { enforceRateLimit } from '../core/rateLimit';
import { readBalance } from '../credit/ledger';
import { callerIdOf } from '../numbers/rental';
import { findRate } from '../rates/findRate';

const QUOTES_PER_MINUTE = { name: 'quote', most: 120, windowMs: 60_000 };

/** The E.164 number to call. An emergency number is named as one even without a carrier. */
export function requireDialable({ carrier }: Deps, { number, region }: RequestOf<'quoteRate'>) {
  const dialed = parseDialInput(number, region);

  if (dialed.kind === 'emergency') throw new Refusal('emergency-number');
  if (dialed.kind !== 'number') throw new Refusal('invalid-number');
  if (!carrier.available) throw new Refusal('carrier-unavailable');

  return dialed.e164;
}

export const quoteRate: Handler<'quoteRate'> = async (deps, request, caller) => {
  const { id: userId } = await requireLiveUser(deps, caller);
  const e164 = requireDialable(deps, request);
  await enforceRateLimit(deps, QUOTES_PER_MINUTE, { userId });

  const [rate, balanceCents, callerId] = await Promise.all([
    findRate(deps.db, e164),
    readBalance(deps.db, userId),
    callerIdOf(deps.db, userId),
  ]);
  if (!rate) throw new Refusal('destination-not-supported');

  const { name: destination, countryCode, centsPerMinute } = rate;

  return { e164, destination, countryCode, centsPerMinute, balanceCents, callerId };
};
