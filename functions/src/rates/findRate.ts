import { countryOfNumber, isCallable } from '@farline/common/dialing';
import type { Firestore } from 'firebase-admin/firestore';

import { destinationName } from './destinationName';
import { rateData, type Rate } from './rateTables';

/** +1 and +7 hold dearer countries too, and those need a prefix of their own. */
function shortestPrefixLength(e164: string, countryCode: string): number {
  if (e164.startsWith('+1') && countryCode !== 'US' && countryCode !== 'CA') return '1876'.length;
  if (e164.startsWith('+7') && countryCode !== 'RU') return '77'.length;

  return 1;
}

function prefixesLongestFirst(e164: string, countryCode: string): string[] {
  const digits = e164.slice(1);

  return Array.from(digits, (_, dropped) => digits.slice(0, digits.length - dropped)).filter(
    (prefix) => prefix.length >= shortestPrefixLength(e164, countryCode)
  );
}

/** Both reads see one moment, so a load that switches tables between them does no harm. */
function readLiveRates(db: Firestore, prefixes: string[]): Promise<Rate[]> {
  const { inUse, ratesOf } = rateData(db);

  return db.runTransaction(
    async (snapshot) => {
      const liveId = (await snapshot.get(inUse)).data()?.liveId;
      if (!liveId) return [];

      const found = await snapshot.getAll(...prefixes.map((prefix) => ratesOf(liveId).doc(prefix)));

      return found.flatMap((rate) => rate.data() ?? []);
    },
    { readOnly: true }
  );
}

/** The rate of the number's longest listed prefix. Null means "Destination not supported". */
export async function findRate(db: Firestore, e164: string): Promise<Rate | null> {
  const countryCode = countryOfNumber(e164);
  if (!countryCode || !isCallable(e164)) return null;

  const [rate] = await readLiveRates(db, prefixesLongestFirst(e164, countryCode));

  return rate ? { ...rate, countryCode, name: destinationName(rate, countryCode) } : null;
}
