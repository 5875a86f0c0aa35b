import { MAX_DIGITS_AT_ONCE } from '../api/limits';

export type PostDialStep =
  { type: 'digits'; digits: string } | { type: 'pause'; ms: number } | { type: 'wait' };

const PAUSE_MS = 2000;

const EXTENSION_WORDS = {
  en: 'extension|extn|ext|ex|xt|x',
  es: 'extensión|anexo|interno|int',
  fr: 'poste',
  de: 'durchwahl|durchw|dw|nebenstelle|nst|apparat|app',
  pt: 'extensão|extensao|ramal',
};

const EXTENSION_WORD = `(?:${Object.values(EXTENSION_WORDS).join('|')})`;
const EXTENSION = new RegExp(
  `[\\s,;(/-]*(?:(?<![a-z])${EXTENSION_WORD}(?: n[°o])?|#)[\\s.:=#-]*(\\d[\\d\\s*#,;-]*)\\)?$`,
  'i'
);

// Older phones and address books write a pause as p and a wait as w.
const LETTERED_PAUSES = /(?<=[\d,])[pw][\d*#,;pw]*[\d*#]$/i;

const STEP = new RegExp(`[,;]|[\\d*#]{1,${MAX_DIGITS_AT_ONCE}}`, 'g');

/** Cuts the text where the number ends. The rest keeps its pauses, but no extension mark. */
export function splitAtPostDial(typed: string): { number: string; rest: string } {
  const text = typed.replace(LETTERED_PAUSES, (keys) =>
    keys.replace(/p/gi, ',').replace(/w/gi, ';')
  );
  const firstPause = text.search(/[,;]|$/);
  const extension = EXTENSION.exec(text);

  return extension && extension.index <= firstPause
    ? { number: text.slice(0, extension.index), rest: extension[1] ?? '' }
    : { number: text.slice(0, firstPause), rest: text.slice(firstPause) };
}

/** What to do after the call is answered, in order. Each run of digits fits one request. */
export function postDialSteps(postDial = ''): PostDialStep[] {
  return Array.from(postDial.matchAll(STEP), ([step]): PostDialStep => {
    if (step === ',') return { type: 'pause', ms: PAUSE_MS };
    if (step === ';') return { type: 'wait' };

    return { type: 'digits', digits: step };
  });
}
