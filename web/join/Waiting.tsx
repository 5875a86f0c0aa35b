import { Avatar } from '../shared/Avatar';
import { Icon } from '../shared/Icon';
import { fill } from '../shared/pageData';
import { useStore } from '../shared/useStore';
import type { PageProps } from './JoinPage';

export function Waiting({ call, words }: PageProps) {
  const { room, ownerRing } = useStore(call.store);
  if (!room) return null;

  return (
    <div class="waiting">
      <Avatar name={room.ownerName} />
      <h2>{fill(words.room.waitingFor, room.ownerName)}</h2>

      <p role="status">
        {ownerRing === 'ringing' && fill(words.room.ringingOwner, room.ownerName)}
        {ownerRing === 'unanswered' && words.room.ownerUnanswered}
      </p>

      {room.guestsMayRing && ownerRing !== 'ringing' && (
        <button class="button green large" onClick={() => void call.ringOwner()}>
          <Icon name="bell" />
          {fill(words.room.ring, room.ownerName)}
        </button>
      )}
    </div>
  );
}
