import { everyoneIn, personNotes } from '@farline/common/calls/room/people';

import { Avatar } from '../shared/Avatar';
import { useStore } from '../shared/useStore';
import type { PageProps } from './JoinPage';

export function PeopleList({ call, words }: PageProps) {
  const people = everyoneIn(useStore(call.store), useStore(call.media.store));

  return (
    <ul class="panel-content" tabIndex={0}>
      {people.map((person) => (
        <li key={person.seatId} class="person">
          <Avatar name={person.name} />

          <div>
            <bdi>{person.name}</bdi>
            <p class="role">
              {personNotes(person)
                .map((note) => words.room[note])
                .join(' · ')}
            </p>
          </div>
        </li>
      ))}
    </ul>
  );
}
