import { useState } from 'preact/hooks';

import { Frame } from '../shared/Frame';
import type { JoinWords } from './words';

export function Unsupported({ words }: { words: JoinWords }) {
  const [copied, setCopied] = useState(false);
  const copy = () => navigator.clipboard.writeText(location.href).then(() => setCopied(true));

  return (
    <Frame>
      <h1>{words.room.invitation}</h1>
      <p>{words.join.unsupported}</p>

      <button class="button" onClick={() => void copy()}>
        {copied ? words.join.copied : words.join.copyLink}
      </button>
    </Frame>
  );
}
