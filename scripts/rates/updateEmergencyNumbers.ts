// libphonenumber-js leaves out short numbers, and Google's own port is too large for the app.
// This copies the one pattern a country that the dialer needs from Google's metadata.
import { writeFileSync } from 'node:fs';

import google from 'google-libphonenumber';
import { z } from 'zod/v4';

const TARGET = 'common/dialing/emergencyNumbers.json';

// Field numbers in libphonenumber's phonemetadata.proto.
const EMERGENCY_FIELD = 27;
const PATTERN_FIELD = 2;

const message = z.array(z.unknown());
const { shortnumbermetadata } = z
  .object({ shortnumbermetadata: z.object({ countryToMetadata: z.record(z.string(), message) }) })
  .parse(google);

const patterns = Object.entries(shortnumbermetadata.countryToMetadata)
  .map(([country, fields]) => [country, message.parse(fields[EMERGENCY_FIELD])[PATTERN_FIELD]])
  .filter(([, pattern]) => typeof pattern === 'string');

writeFileSync(TARGET, `${JSON.stringify(Object.fromEntries(patterns), null, 2)}\n`);
console.log(`Wrote the emergency numbers of ${patterns.length} countries to ${TARGET}.`);
