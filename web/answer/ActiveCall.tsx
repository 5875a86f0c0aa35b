import type { PhoneCall } from '@farline/common/calls/phone/phoneCall';
import { formatDuration } from '@farline/common/duration';
import { KEYPAD_ROWS, SYMBOL_KEYS } from '@farline/common/keypad';
import { useEffect, useState } from 'preact/hooks';

import { Control } from '../shared/Control';
import { Icon } from '../shared/Icon';
import { Voices } from '../shared/TrackPlayers';
import { useStore } from '../shared/useStore';
import { Caller } from './Caller';
import type { AnswerWords } from './words';

interface CallProps {
  call: PhoneCall;
  words: AnswerWords;
}

function Timer({ since }: { since: number }) {
  const [now, setNow] = useState(Date.now);

  useEffect(() => {
    const timer = setInterval(() => setNow(Date.now), 1000);

    return () => clearInterval(timer);
  }, []);

  return <p role="timer">{formatDuration((now - since) / 1000)}</p>;
}

function Keypad({ call, words }: CallProps) {
  return (
    <div class="keypad">
      {KEYPAD_ROWS.flat().map((key) => {
        const symbol = SYMBOL_KEYS[key];

        return (
          <button
            key={key}
            class="disc"
            aria-label={symbol && words.call[symbol.name]}
            onClick={() => void call.sendDigits(key)}
          >
            {symbol ? <Icon name={symbol.icon} /> : key}
          </button>
        );
      })}
    </div>
  );
}

export function ActiveCall({ call, caller, words }: CallProps & { caller: string }) {
  const { record, talkingSince, reconnecting, remoteAudio, error } = useStore(call.store);
  const { muted } = useStore(call.media.store);
  const [keypad, setKeypad] = useState(false);

  // A reload cannot bring the call back, so the browser asks first.
  useEffect(() => {
    const ask = (event: Event) => event.preventDefault();
    window.addEventListener('beforeunload', ask);

    return () => window.removeEventListener('beforeunload', ask);
  }, []);

  return (
    <main class="call">
      <div role="status">
        {reconnecting && <p class="notice">{words.call.reconnecting}</p>}
        {record?.lowCredit && <p class="notice">{words.call.lowCredit}</p>}
        {error && <p class="notice">{words.errors[error]}</p>}
      </div>

      <Voices voices={[{ id: caller, track: remoteAudio }]} tapToHear={words.answer.tapToHear} />

      <Caller number={caller} words={words}>
        {talkingSince ? <Timer since={talkingSince} /> : <p>{words.call.connecting}</p>}
        {keypad && <Keypad call={call} words={words} />}
      </Caller>

      <div class="controls">
        <Control
          icon={muted ? 'microphoneOff' : 'microphone'}
          label={muted ? words.call.unmute : words.call.mute}
          look={muted && 'on'}
          onClick={() => call.media.setMuted(!muted)}
        />
        <Control
          icon="keypad"
          label={words.call.keypad}
          pressed={keypad}
          onClick={() => setKeypad(!keypad)}
        />
        <Control icon="hangUp" label={words.call.hangUp} look="hang-up" onClick={call.hangUp} />
      </div>
    </main>
  );
}
