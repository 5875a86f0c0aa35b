/** What a heading means. The first match wins, so "Rate status" is no price. */
const MEANINGS = [
  ['other', /\b(orig\w*|source|caller|cli|ani|a number|previous|prev|old|tech)\b/],
  ['fee', /\b(connect\w*|set ?up|flag ?fall|surcharge|per call|min(imum)? (charge|cost|fee))\b/],
  ['endDate', /\b(expir\w*|end date|until|(valid|effective) (to|till|through))\b/],
  ['price', /\beffective (rate|price)\b/],
  ['startDate', /\b(effective|eff|start date|valid from|gultig ab|vigencia)\b/],
  ['status', /\b(status|changes?|action|indicator|comments?|remarks?|notes?)\b/],
  ['currency', /\b(currency|ccy|wahrung|moneda|devise|moeda)\b/],
  ['other', /\b(date|id|type|increments?|interval|duration|rate (plan|center|code))\b/],
  ['other', /\b(carrier|vendor|customer|account|product|plan|trunk) name\b/],
  ['iso', /\biso ?\d*\b/],
  ['countryCode', /\b(country (calling |dial\w* )?(code|prefix)|cc|landesvorwahl)\b/],
  ['areaCode', /\b((area|city|network|operator) (code|prefix)\w*|ndc|npa\w*|ortsvorwahl)\b/],
  ['rangeEnd', /\b(prefix|code|range) (to|end)\b|\b(to|end|last) (prefix|code)\b/],
  ['description', /\b(descri\w*|bezeichnung)\b/],
  ['country', /^(country|pais|pays|land)( name)?$/],
  ['name', /\b(name|nombre|nom|nome)\b/],
  [
    'prefix',
    /\b(prefi[xj]\w*|(dial)?codes?|digits|starts? with|e ?164|vorwahl|indicati\w+|codigo)\b/,
  ],
  [
    'price',
    /\b(rates?|prices?|costs?|charge|tarif\w*|preis|precio|preco|prix|usd|eur|cents|peak)\b/,
  ],
  ['price', /\bper min/],
  ['name', /\b(destin\w*|dest|ziel|zone|breakout|route)\b/],
] as const;

export type Meaning = (typeof MEANINGS)[number][0];

/** "Préfixe", "dialCode" and "RATE_USD" as plain lower-case words. */
export function wordsOf(heading: string): string {
  return heading
    .normalize('NFKD')
    .replace(/\p{M}/gu, '')
    .replace(/(\p{Ll})(\p{Lu})/gu, '$1 $2')
    .replace(/[^\p{L}\p{N}\p{Sc}]+/gu, ' ')
    .trim()
    .toLowerCase();
}

export function meaningOf(heading: string): Meaning {
  const words = wordsOf(heading);

  return MEANINGS.find(([, pattern]) => pattern.test(words))?.[0] ?? 'other';
}

/** Whether a flag's value picks the column at this index, by heading or by number. */
export function isPicked(choice: string, heading: string, index: number): boolean {
  return choice === String(index + 1) || wordsOf(choice) === wordsOf(heading);
}
