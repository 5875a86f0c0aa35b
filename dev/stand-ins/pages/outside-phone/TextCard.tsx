/** @jsxImportSource preact */
import { parseDialInput } from '@farline/common/dialing/parseDialInput';

import { OUTSIDE_NUMBER } from '../../../phone-network/testNumbers';
import { ActionForm, type FieldValue } from '../ActionForm';
import { RentedNumberField } from '../numberFields';
import { Card } from '../Page';
import { askNetwork } from '../server';
import { showNumber } from '../wording';

function sendText(valueOf: FieldValue) {
  const sender = valueOf('from').trim();
  const parsed = parseDialInput(sender, 'US');
  const from = parsed.kind === 'number' ? parsed.e164 : sender;

  return askNetwork('sendText', { from, to: valueOf('to'), body: valueOf('body') });
}

export function TextCard() {
  return (
    <Card title="Texts" icon="chat">
      <ActionForm button="Send text" done="Text sent" action={sendText}>
        <RentedNumberField label="Number to text" />
        <label>
          Sender: a number, short code or name
          <input name="from" required defaultValue={showNumber(OUTSIDE_NUMBER)} />
        </label>
        <label>
          Message
          <textarea name="body" required rows={3} />
        </label>
      </ActionForm>
    </Card>
  );
}
