import { isSupportedCountry, type CountryCode } from 'libphonenumber-js/max';

import { isEmergencyNumber } from './emergency';
import { unwrapPhoneLink } from './phoneLink';
import { plainText } from './plainText';
import { splitAtPostDial } from './postDial';
import { readNumber } from './readNumber';
import { withoutLabels, withoutTrailingWords } from './surroundingWords';

export type DialInput =
  { kind: 'number'; e164: string; postDial?: string } | { kind: 'emergency' } | { kind: 'invalid' };

const MAX_TYPED_LENGTH = 200;
const MIN_LISTED_DIGITS = 7;

/** A list sets its numbers out with spaces or dashes. A calling card's digits run together. */
function isSecondNumber(rest: string, picked: CountryCode | undefined): boolean {
  return (
    /^[,;].*[\s-]/.test(rest) &&
    rest.replace(/\D/g, '').length >= MIN_LISTED_DIGITS &&
    rest.split(/[,;]/, 2).some((entry) => readNumber(entry, picked) !== null)
  );
}

function readDialString(text: string, picked: CountryCode | undefined): DialInput {
  const { number, rest } = splitAtPostDial(text);
  if (isEmergencyNumber(number, picked)) return { kind: 'emergency' };

  const e164 = readNumber(number, picked)?.number;
  const postDial = rest.replace(/[\s-]/g, '');
  if (!e164 || /[^\d*#,;]/.test(postDial) || isSecondNumber(rest, picked)) {
    return { kind: 'invalid' };
  }

  return /[\d*#]/.test(postDial) ? { kind: 'number', e164, postDial } : { kind: 'number', e164 };
}

/**
 * Reads what a person typed or pasted. `region` is the picked country, which a plus or an exit
 * code overrides. `postDial` holds the keys, pauses (,) and waits (;) to send after answer.
 */
export function parseDialInput(typed: string, region: string): DialInput {
  const text = typed.length <= MAX_TYPED_LENGTH ? unwrapPhoneLink(plainText(typed)) : null;
  if (!text) return { kind: 'invalid' };

  const country = region.toUpperCase();
  const picked = isSupportedCountry(country) ? country : undefined;
  const dialString = withoutLabels(text);

  // Words after a whole number are a remark. After part of one, they may spell the rest.
  const withoutRemark = readDialString(withoutTrailingWords(dialString), picked);

  return withoutRemark.kind === 'invalid' ? readDialString(dialString, picked) : withoutRemark;
}
