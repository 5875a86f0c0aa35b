import { UTCDateMini } from '@date-fns/utc/date/mini';
import { addMonths } from 'date-fns/addMonths';
import { differenceInCalendarMonths } from 'date-fns/differenceInCalendarMonths';

import type { PhoneNumber } from '../api/documents';
import { INCLUDED_SECONDS } from '../api/limits';

type Allowance = Pick<PhoneNumber, 'includedUsedSeconds' | 'allowanceResetsAt'>;
type Metered = Allowance & Pick<PhoneNumber, 'periodStart'>;

/** Months are counted from the start each time, so that 28 February leads back to 31 March. */
export function nextAllowanceReset(periodStart: number, now: number): number {
  const start = new UTCDateMini(periodStart);
  const months = differenceInCalendarMonths(new UTCDateMini(now), start);
  const thisMonth = addMonths(start, months).getTime();

  return thisMonth > now ? thisMonth : addMonths(start, months + 1).getTime();
}

/** The allowance as it stands now, also when the stored one belongs to a month that is over. */
export function allowanceAt(number: Metered, now: number): Allowance {
  const { includedUsedSeconds, allowanceResetsAt, periodStart } = number;

  return now < allowanceResetsAt
    ? { includedUsedSeconds, allowanceResetsAt }
    : { includedUsedSeconds: 0, allowanceResetsAt: nextAllowanceReset(periodStart, now) };
}

export function includedSecondsLeft(number: Metered, now: number): number {
  return Math.max(0, INCLUDED_SECONDS - allowanceAt(number, now).includedUsedSeconds);
}
