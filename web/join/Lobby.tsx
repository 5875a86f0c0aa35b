import type { ErrorCode } from '@farline/common/api/errors';
import type { LocalMediaState } from '@farline/common/calls/localMedia';
import { appRoomLink } from '@farline/common/links';
import { cleanName, isValidName } from '@farline/common/names';
import { useLayoutEffect, useRef, useState } from 'preact/hooks';

import { Frame } from '../shared/Frame';
import { Icon } from '../shared/Icon';
import { fill } from '../shared/pageData';
import { TrackVideo } from '../shared/TrackPlayers';
import { recall } from './tabMemory';
import type { JoinWords } from './words';

interface LobbyProps extends Partial<Pick<LocalMediaState, 'camera' | 'missing'>> {
  words: JoinWords;
  ownerName?: string;
  voiceOnly?: boolean;
  error?: ErrorCode | null;
  joining?: boolean;
  onJoin?: (name: string) => void;
}

/** The build draws this with words alone, so that the form works before any script arrives. */
export function Lobby(props: LobbyProps) {
  const { words, ownerName, voiceOnly, camera, missing, error, joining, onJoin } = props;
  const nameInput = useRef<HTMLInputElement>(null);
  const [badName, setBadName] = useState(false);

  useLayoutEffect(() => {
    if (nameInput.current) nameInput.current.value ||= recall().name ?? '';
  }, []);

  function submit(event: Event) {
    event.preventDefault();
    const name = cleanName(nameInput.current?.value ?? '');

    setBadName(!isValidName(name));
    if (isValidName(name)) onJoin?.(name);
    else nameInput.current?.focus();
  }

  return (
    <Frame>
      <div class="invitation">
        <h1>{ownerName ? fill(words.room.invitationFrom, ownerName) : words.room.invitation}</h1>
        <p class="supporting">{words.room.free}</p>
      </div>

      <div class="self-preview">
        <Icon name={voiceOnly ? 'phone' : 'camera'} />
        {camera && <TrackVideo track={camera.track} class="mirrored" />}
      </div>

      <form onSubmit={submit}>
        <label>
          {words.room.yourName}
          <input
            id="name"
            ref={nameInput}
            autoComplete="given-name"
            enterKeyHint="go"
            aria-invalid={badName}
            aria-describedby="problem"
          />
        </label>

        <p id="problem" class="error" role="alert">
          {badName ? words.room.nameNeeded : error && words.errors[error]}
        </p>

        <button id="join" class="button large" aria-busy={joining}>
          {joining ? words.room.joining : words.room.join}
        </button>
      </form>

      {missing && (
        <p class="note" role="status">
          {words.join.missing[missing]}
        </p>
      )}

      <button
        class="button outline"
        onClick={() => location.assign(appRoomLink(window.early.slug ?? ''))}
      >
        {words.join.openInApp}
      </button>
    </Frame>
  );
}
