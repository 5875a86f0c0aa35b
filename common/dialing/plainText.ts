const ALREADY_PLAIN = /^[!-~]*$/;

const DIGIT = /\p{Nd}/u;
const NON_ASCII_DIGIT = /(?![0-9])\p{Nd}/gu;

// Direction marks, joiners, soft hyphens, variation selectors, and the frame of a keycap emoji.
const INVISIBLE = /[\p{Cf}\p{Default_Ignorable_Code_Point}\p{Me}]/gu;

// Beside true dashes: the hyphen bullet, modifier minus, box lines and katakana's long vowel.
const DASH = /[\p{Dash}\u2043\u02d7\u2500\u2501\u2796\u30fc]/gu;
const DOT = /[\u00b7\u2022\u2027\u2219\u3002\u30fb]/g;

// Normalizing would turn a footnote's ¹ into one more digit of the number.
const DIGIT_LOOKALIKE = /\p{No}/gu;

/** Unicode keeps each script's digits in a run from 0 to 9, and some runs follow one another. */
function asciiDigit(digit: string): string {
  const codePoint = digit.codePointAt(0) ?? 0;
  let runStart = codePoint;
  while (DIGIT.test(String.fromCodePoint(runStart - 1))) runStart -= 1;

  return String((codePoint - runStart) % 10);
}

/** The same text with ASCII digits, punctuation and spaces. Line breaks inside it are kept. */
export function plainText(typed: string): string {
  if (ALREADY_PLAIN.test(typed)) return typed;

  return typed
    .replace(DIGIT_LOOKALIKE, '\ufffd')
    .normalize('NFKC')
    .replace(INVISIBLE, '')
    .replace(NON_ASCII_DIGIT, asciiDigit)
    .replace(DASH, '-')
    .replace(DOT, '.')
    .replace(/\u2795/g, '+')
    .replace(/[\u060c\u3001]/g, ',')
    .replace(/\u061b/g, ';')
    .replace(/\s+/g, (gap) => (/[\t\n\r\u2028\u2029]/.test(gap) ? '\n' : ' '))
    .trim();
}
