/** @jsxImportSource preact */
import { MAX_VOICEMAIL_SECONDS } from '@farline/common/api/limits';

import { NO_MEDIA } from '../../../phone-network/testNumbers';
import { ActionForm, type FieldValue } from '../ActionForm';
import { DialFields, readDialFields } from '../numberFields';
import { Card } from '../Page';
import { askNetwork, askPush, listCalls } from '../server';
import { usePolled } from '../usePolled';
import { showNumber, STATE_WORDS } from '../wording';

const CALLS_SHOWN = 3;

const listInstalls = () => askPush('listInstalls', {});

const dial = (valueOf: FieldValue) =>
  askNetwork('dial', {
    ...readDialFields(valueOf),
    offer: NO_MEDIA,
    messageSeconds: Number(valueOf('messageSeconds')),
  });

const pushCall = (installName: string) =>
  askPush('pushIncomingCall', {
    installName,
    push: { callId: crypto.randomUUID(), caller: 'Test caller', kind: 'voice' },
  });

export function ScriptedCallCard() {
  const { value: calls = [] } = usePolled(listCalls);
  const latest = calls.filter((call) => call.farEnd === 'script').slice(-CALLS_SHOWN);

  return (
    <Card title="Scripted caller" icon="incoming">
      <ActionForm button="Call" colour="green" action={dial}>
        <DialFields />
        <label>
          Seconds of voicemail, if nobody answers
          <input
            name="messageSeconds"
            type="number"
            min={0}
            max={MAX_VOICEMAIL_SECONDS}
            defaultValue="20"
          />
        </label>
      </ActionForm>

      {latest.toReversed().map(({ callId, to, state, outcome }) => (
        <div key={callId} class="row">
          <p>
            <strong>{showNumber(to)}</strong>
            {STATE_WORDS[state]}
          </p>
          {!outcome && (
            <ActionForm
              button="Hang up"
              colour="red"
              action={() => askNetwork('hangUp', { callId })}
            />
          )}
        </div>
      ))}
    </Card>
  );
}

export function PushCard() {
  const { value: installs } = usePolled(listInstalls);

  return (
    <Card title="Scripted push" icon="bell">
      <p>Announces a call that the server never had. The app should check it, and not ring.</p>

      {installs?.length === 0 && <p>No install has registered. Sign in to the app first.</p>}

      {installs?.map((installName) => (
        <div key={installName} class="row">
          <strong>{installName}</strong>
          <ActionForm button="Push a call" done="Sent" action={() => pushCall(installName)} />
        </div>
      ))}
    </Card>
  );
}
