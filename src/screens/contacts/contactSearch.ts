import type { Contact } from '@farline/common/api/documents';
import { parseDialInput } from '@farline/common/dialing';
import Fuse from 'fuse.js';

import { foldText, sortByText } from '@/i18n/text';

const MOST_RESULTS = 50;

/** Favourites first, and each group in alphabetical order. */
export function sortContacts(contacts: Contact[]): Contact[] {
  const byName = sortByText(contacts, ({ name }) => name);

  return [...byName.filter((one) => one.favourite), ...byName.filter((one) => !one.favourite)];
}

/** The digits to look for, or null if the search is for a name. */
function digitsOf(search: string, region: string): string | null {
  const whole = parseDialInput(search, region);
  if (whole.kind === 'number') return whole.e164;

  // A part of a number may begin with the zero that is dialed only at home.
  return /^[\d\s+().-]+$/.test(search)
    ? search.replace(/\D/g, '').replace(/^0+(?=\d\d)/, '')
    : null;
}

/** Names forgive typos and accents. Numbers must match, since a near number is someone else's. */
export function createContactSearch(contacts: Contact[], region: string) {
  const folded = contacts.map((contact) => ({ contact, name: foldText(contact.name) }));
  const fuzzy = new Fuse(folded, { keys: ['name'], threshold: 0.34, ignoreLocation: true });

  function findByName(wanted: string): Contact[] {
    const exact = folded.filter(({ name }) => ` ${name}`.includes(` ${wanted}`));
    if (exact.length > 0) return exact.map(({ contact }) => contact);

    return fuzzy.search(wanted, { limit: MOST_RESULTS }).map(({ item }) => item.contact);
  }

  return (search: string): Contact[] => {
    const wanted = foldText(search);
    if (wanted === '') return contacts;

    const digits = digitsOf(wanted, region);
    if (digits === null) return findByName(wanted);

    return contacts.filter(
      ({ name, phoneE164 }) => phoneE164?.includes(digits) || name.includes(wanted)
    );
  };
}
