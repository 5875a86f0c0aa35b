import { OVERAGE_CENTS_PER_MINUTE } from '@farline/common/api/limits';
import { affordableSeconds, allowanceAt, includedSecondsLeft } from '@farline/common/money';
import type { Transaction } from 'firebase-admin/firestore';

import type { Deps } from '../core/deps';
import { readBalance } from '../credit/ledger';
import type { Line } from '../phone-calls/line';
import { readHeldNumber } from './rental';

/** How long an incoming call could last if it were answered now. Null without a number. */
export async function readIncomingBudget(
  { db, clock }: Deps,
  tx: Transaction,
  userId: string
): Promise<Pick<Line, 'limitSeconds' | 'allowance'> | null> {
  const number = await readHeldNumber(db, tx, userId);
  if (!number) return null;

  const now = clock.now();
  const secondsLeft = includedSecondsLeft(number, now);
  const resetsAt = allowanceAt(number, now).allowanceResetsAt;
  const limitSeconds = affordableSeconds(await readBalance(db, userId, tx), {
    centsPerMinute: OVERAGE_CENTS_PER_MINUTE,
    includedSeconds: secondsLeft,
  });

  return { limitSeconds, allowance: { numberId: number.id, resetsAt, secondsLeft } };
}
