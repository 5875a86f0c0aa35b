import { formatPhoneNumber } from '@farline/common/dialing';
import type { ComponentChildren } from 'preact';

import { Avatar } from '../shared/Avatar';
import type { AnswerWords } from './words';

interface CallerProps {
  number: string;
  words: AnswerWords;
  children: ComponentChildren;
}

export function Caller({ number, words, children }: CallerProps) {
  return (
    <div class="caller">
      <Avatar name={number} />
      <h1>{formatPhoneNumber(number) || words.call.noCallerId}</h1>
      {children}
    </div>
  );
}
