/** @jsxImportSource preact */
import type { CallSummary } from '../../../phone-network/call';
import { ActionForm } from '../ActionForm';
import { DialFields, readDialFields } from '../numberFields';
import { Card } from '../Page';
import { askNetwork } from '../server';
import { showNumber, STATE_WORDS } from '../wording';
import { useOutsideCall } from './useOutsideCall';
import { useTone } from './useTone';

function Reading({ label, value }: { label: string; value: string }) {
  return (
    <label>
      {label}
      <output>{value}</output>
    </label>
  );
}

function Display({ call, status }: { call: CallSummary; status: string }) {
  return (
    <div class="display">
      <output class="state" aria-label="Call status">
        {status}
      </output>
      {call.state === 'voicemail' && <p>Speak after the beep, then hang up.</p>}
      <Reading label="Caller ID" value={showNumber(call.from)} />
      <Reading label="Number dialed" value={showNumber(call.to)} />
      {call.answeredAt !== null && (
        <Reading label="Digits received" value={call.digits || 'None'} />
      )}
    </div>
  );
}

export function CallCard() {
  const { call, earpiece, dial, answer } = useOutsideCall();
  const isIncoming = call?.direction === 'out' && call.state === 'ringing';
  const isLive = call?.outcome === null;

  useTone(call?.state === 'ringing' || call?.state === 'busy' ? call.state : null);

  return (
    <Card title="Calls" icon="phone">
      <audio autoplay srcObject={earpiece} />

      {call ? (
        <Display call={call} status={isIncoming ? 'Incoming call' : STATE_WORDS[call.state]} />
      ) : (
        <p>This phone rings when the app calls any number but a test number.</p>
      )}

      {isIncoming && (
        <div class="pair">
          <ActionForm
            button="Decline"
            colour="red"
            action={() => askNetwork('decline', { callId: call.callId })}
          />
          <ActionForm button="Answer" colour="green" action={() => answer(call.callId)} />
        </div>
      )}

      {isLive && !isIncoming && (
        <ActionForm
          button="Hang up"
          colour="red"
          action={() => askNetwork('hangUp', { callId: call.callId })}
        />
      )}

      <div hidden={isLive}>
        <ActionForm
          button="Call"
          colour="green"
          action={(valueOf) => dial(readDialFields(valueOf))}
        >
          <DialFields />
        </ActionForm>
      </div>
    </Card>
  );
}
