/** @jsxImportSource preact */
import { parseDialInput } from '@farline/common/dialing/parseDialInput';

import { OUTSIDE_NUMBER } from '../../phone-network/testNumbers';
import type { FieldValue } from './ActionForm';
import { askNetwork } from './server';
import { usePolled } from './usePolled';
import { showNumber } from './wording';

const listHeldNumbers = () => askNetwork('listHeldNumbers', {});

export function RentedNumberField({ label }: { label: string }) {
  const { value: numbers = [] } = usePolled(listHeldNumbers);

  return (
    <label>
      {label}
      <select name="to" required>
        {numbers.length === 0 && <option value="">Rent a number in the app first</option>}
        {numbers.map((e164) => (
          <option key={e164} value={e164}>
            {showNumber(e164)}
          </option>
        ))}
      </select>
    </label>
  );
}

export function DialFields() {
  return (
    <>
      <RentedNumberField label="Number to call" />
      <label>
        Your number
        <input name="from" type="tel" defaultValue={showNumber(OUTSIDE_NUMBER)} />
      </label>
      <label class="choice">
        <input name="withheld" type="checkbox" /> Withhold caller ID
      </label>
    </>
  );
}

export function readDialFields(valueOf: FieldValue) {
  const to = valueOf('to');
  if (valueOf('withheld')) return { from: null, to };

  const caller = parseDialInput(valueOf('from'), 'US');
  if (caller.kind !== 'number') throw new Error('Type your number in full, or withhold caller ID.');

  return { from: caller.e164, to };
}
