import { isValidChat } from '@farline/common/calls/room/peerMessages';
import { useLayoutEffect, useRef, useState } from 'preact/hooks';

import { useStore } from '../shared/useStore';
import type { PageProps } from './JoinPage';

export function ChatPanel({ call, words: { room } }: PageProps) {
  const { chat, self } = useStore(call.store);
  const [draft, setDraft] = useState('');
  const log = useRef<HTMLDivElement>(null);
  const input = useRef<HTMLInputElement>(null);

  useLayoutEffect(() => input.current?.focus(), []);

  useLayoutEffect(() => {
    call.markChatRead();
    log.current?.scrollTo(0, log.current.scrollHeight);
  }, [call, chat]);

  function send(event: Event) {
    event.preventDefault();
    if (!isValidChat(draft)) return;

    call.sendChat(draft);
    setDraft('');
  }

  return (
    <>
      <div class="panel-content" ref={log} role="log" aria-label={room.chat} tabIndex={0}>
        {chat.length === 0 && <p class="role">{room.chatEmpty}</p>}

        {chat.map((line) => (
          <p key={line.id} class={`chat-line ${line.authorId === self?.seatId ? 'own' : ''}`}>
            <bdi class="role">{line.authorName}</bdi>
            <span dir="auto">{line.text}</span>
          </p>
        ))}
      </div>

      {draft.trim() !== '' && !isValidChat(draft) && (
        <p class="notice" role="alert">
          {room.chatTooLong}
        </p>
      )}

      <form class="composer" onSubmit={send}>
        <input
          ref={input}
          aria-label={room.message}
          placeholder={room.message}
          autoComplete="off"
          enterKeyHint="send"
          value={draft}
          onInput={(event) => setDraft(event.currentTarget.value)}
        />
        <button class="button green">{room.send}</button>
      </form>
    </>
  );
}
