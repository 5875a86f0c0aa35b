import { parsePhoneNumberFromString } from 'libphonenumber-js/max';

import { plainText } from './plainText';

// libphonenumber judges only whole numbers, and a young area code has few exchanges open.
const SAMPLE_EXCHANGES = ['200', '300', '400', '500', '600', '700', '800', '900'];

function isUsGeographic(e164: string): boolean {
  const number = parsePhoneNumberFromString(e164);

  return number?.country === 'US' && number.getType() === 'FIXED_LINE_OR_MOBILE';
}

/** The three digits of a US geographic area code, typed as "212", "(212)" or "+1 212". */
export function parseAreaCode(typed: string): string | null {
  const keys = plainText(typed).replace(/[\s().-]/g, '');
  const areaCode = /^(?:\+?1)?([2-9]\d\d)$/.exec(keys)?.[1];
  if (!areaCode) return null;

  return SAMPLE_EXCHANGES.some((exchange) => isUsGeographic(`+1${areaCode}${exchange}0100`))
    ? areaCode
    : null;
}
