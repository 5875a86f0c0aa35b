import { useEffect, useState } from 'preact/hooks';

import { Control } from '../shared/Control';
import { Frame } from '../shared/Frame';
import { Icon } from '../shared/Icon';
import { useStore } from '../shared/useStore';
import { ActiveCall } from './ActiveCall';
import type { AnsweringDesk } from './answeringDesk';
import { Caller } from './Caller';
import { createRinger } from './ringer';
import type { AnswerWords } from './words';

interface DeskProps {
  desk: AnsweringDesk;
  email: string;
  words: AnswerWords;
  onSignOut: () => unknown;
}

export function Desk({ desk, email, words, onSignOut }: DeskProps) {
  const { allowed, online, ringing, active, error } = useStore(desk.store);
  const [ringer] = useState(createRinger);
  const { audible } = useStore(ringer.store);

  const rings = allowed === true && ringing !== null && active === null;

  useEffect(() => (rings ? ringer.ring() : undefined), [rings, ringer]);
  useEffect(() => () => void ringer.close(), [ringer]);

  if (active) return <ActiveCall {...active} words={words} />;

  if (rings) {
    return (
      <main class="call incoming">
        <Caller number={ringing.peer} words={words}>
          <p role="alert">{words.call.incoming}</p>
        </Caller>

        <div class="controls">
          <Control
            icon="hangUp"
            label={words.call.decline}
            look="hang-up"
            onClick={() => desk.decline(ringing)}
          />
          <Control
            icon="phone"
            label={words.call.answer}
            look="answer"
            onClick={() => desk.answer(ringing)}
          />
        </div>
      </main>
    );
  }

  const obstacle = (!online && 'offline') || (allowed === false && 'browser-answer-off');
  const readiness = allowed ? words.answer.ready : words.answer.loading;

  return (
    <Frame emblem={obstacle ? 'warning' : 'bell'}>
      <div role="status">
        <h1>{obstacle ? words.answer.off : readiness}</h1>
        <p class="supporting">{obstacle ? words.errors[obstacle] : words.answer.readyHint}</p>
      </div>

      <p class="error" role="alert">
        {error && words.errors[error]}
      </p>

      {allowed && !audible && (
        <button class="button" onClick={() => void ringer.allowSound()}>
          <Icon name="speaker" />
          {words.answer.turnOnSound}
        </button>
      )}

      <p class="note">{email}</p>

      <button class="button outline" onClick={() => void onSignOut()}>
        {words.signIn.signOut}
      </button>
    </Frame>
  );
}
