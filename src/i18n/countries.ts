import { dialingCountries } from '@farline/common/dialing';
import type { Language } from '@farline/common/locales/languages';
import { countries as de } from 'i18n-iso-countries/langs/de.json';
import { countries as en } from 'i18n-iso-countries/langs/en.json';
import { countries as es } from 'i18n-iso-countries/langs/es.json';
import { countries as fr } from 'i18n-iso-countries/langs/fr.json';
import { countries as pt } from 'i18n-iso-countries/langs/pt.json';

import { foldText, sortByText } from './text';

type Names = Record<string, string | string[]>;

const NAMES = { en: () => en, es: () => es, fr: () => fr, de: () => de, pt: () => pt };

// These have calling codes of their own, but no ISO entry.
const ISLANDS: Names = { AC: 'Ascension', TA: 'Tristan da Cunha' };

const FLAG_OFFSET = 0x1f1e6 - 'A'.charCodeAt(0);

export interface Country {
  code: string;
  callingCode: string;
  name: string;
  searchText: string;
}

export function flagOf(code: string): string {
  return String.fromCodePoint(...Array.from(code, (letter) => letter.charCodeAt(0) + FLAG_OFFSET));
}

export function listCountries(language: Language): Country[] {
  const local: Names = { ...ISLANDS, ...NAMES[language]() };

  const countries = dialingCountries().map(({ code, callingCode }) => {
    const [name = code, ...otherNames] = [local[code] ?? []].flat();
    const searchText = foldText([name, ...otherNames, code, `+${callingCode}`].join(' '));

    return { code, callingCode, name, searchText };
  });

  return sortByText(countries, ({ name }) => name);
}
