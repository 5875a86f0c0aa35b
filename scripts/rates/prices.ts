import { plainText } from '@farline/common/dialing/plainText';
import Big from 'big.js';

import { currenciesIn, mentionsCents } from './currencies';
import { ImportError, quoted } from './importError';

export interface Denomination {
  inCents: boolean;
  /** Set when the currency is not the US dollar. */
  exchangeRate?: Big;
}

// Several times the dearest satellite call. Anything above it is a slip, or the wrong column.
const MAX_DOLLARS_PER_MINUTE = 100;

const PRICE = /^([a-z\p{Sc} ]*)(-?\d*[.,]?\d+(?:e[+-]?\d\d?)?)([a-z\p{Sc} ]*)$/iu;
const PER_MINUTE = / ?(?:\/|per)? ?min(?:ute)?\.?$/i;
const MAY_BE_THOUSANDS = /^[1-9]\d{0,2}[.,]\d{3}$/;

const marksCents = (mark: string) => mark === 'c' || mentionsCents(mark);

const isKnownMark = (word: string) =>
  /^(?:\$|us|dollars?)?$/i.test(word) ||
  marksCents(word) ||
  currenciesIn(word.toUpperCase()).length > 0;

/** A price's figure, and the currency or unit written beside it. Null for anything else. */
function splitPrice(cell: string): { figure: string; mark: string } | null {
  const [, before = '', figure, after = ''] =
    PRICE.exec(plainText(cell).replace(PER_MINUTE, '')) ?? [];
  const mark = `${before} ${after}`.trim();

  return figure && mark.split(' ').every(isKnownMark) ? { figure, mark } : null;
}

/** What the carrier charges for a minute, in US dollars. */
export function readDollars(cell: string, { inCents, exchangeRate }: Denomination): Big {
  if (cell === '') throw new ImportError('the price is missing. Add it, or remove the line.');

  const price = splitPrice(cell);
  if (!price) {
    throw new ImportError(
      `${quoted(cell)} is not a price. Write it like 0.12, or remove the line.`
    );
  }

  const dollars = Big(price.figure.replace(',', '.'))
    .times(inCents || marksCents(price.mark) ? '0.01' : 1)
    .times(exchangeRate ?? 1);

  if (dollars.lte(0) || dollars.gt(MAX_DOLLARS_PER_MINUTE)) {
    throw new ImportError(
      `the price ${quoted(cell)} must be above zero and at most $${MAX_DOLLARS_PER_MINUTE} a ` +
        'minute. Correct it, or remove the line.'
    );
  }

  // Nobody charges 1,250 dollars a minute, but 1,250 rupiah is an ordinary price.
  const areThousandsPlausible = exchangeRate?.times(1000).lte(MAX_DOLLARS_PER_MINUTE);
  if (areThousandsPlausible && MAY_BE_THOUSANDS.test(price.figure)) {
    throw new ImportError(
      `the separator in ${quoted(cell)} may mark thousands or decimals. ` +
        'Remove it, or add a fourth decimal.'
    );
  }

  return dollars;
}

/** What a caller pays for a minute. Floating point would round 0.07 up to 8 cents. */
export function centsToCharge(dollars: Big, markupPercent: Big): number {
  return dollars.times(markupPercent.plus(100)).round(0, Big.roundUp).toNumber();
}
