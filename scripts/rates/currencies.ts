// These two are more often words in a title set in capitals.
const CODES = new Set(
  Intl.supportedValuesOf('currency').filter((code) => code !== 'ALL' && code !== 'TOP')
);

const OTHER_NAMES: Record<string, string> = {
  US$: 'USD',
  A$: 'AUD',
  C$: 'CAD',
  R$: 'BRL',
  '€': 'EUR',
  EURO: 'EUR',
  EUROS: 'EUR',
  EUROCENT: 'EUR',
  EUROCENTS: 'EUR',
  '£': 'GBP',
  POUNDS: 'GBP',
  PENCE: 'GBP',
  STERLING: 'GBP',
  'AUSTRALIAN DOLLARS': 'AUD',
  'CANADIAN DOLLARS': 'CAD',
  'US DOLLARS': 'USD',
};

const WORD_OR_SYMBOL = /[a-z]+(?:\$| dollars)?|\p{Sc}/giu;
const CENTS = /¢|\b(?:(?:euro)?cents?|cts?|centavos|centimes|pence)\b/i;

/** A lone $ or ¢ names no currency, since many countries use them. */
export function currenciesIn(text: string): string[] {
  const currencies = (text.match(WORD_OR_SYMBOL) ?? []).flatMap((token) => {
    const namesItself = CODES.has(token) || /^[^a-z$¢]$/i.test(token);

    return OTHER_NAMES[token.toUpperCase()] ?? (namesItself ? token : []);
  });

  return [...new Set(currencies)];
}

export const mentionsCents = (text: string) => CENTS.test(text);
