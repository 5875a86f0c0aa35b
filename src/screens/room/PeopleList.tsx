import { everyoneIn, personNotes, type Participant } from '@farline/common/calls/room/people';
import type { RoomCall } from '@farline/common/calls/room/roomCall';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';

import {
  Avatar,
  Button,
  ConfirmSheet,
  IconButton,
  Row,
  Scroller,
  Stack,
  ToggleRow,
} from '@/components';
import { useShareRoom } from '@/hooks/useShareRoom';

export function PeopleList({ call }: { call: RoomCall }) {
  const { t } = useTranslation();
  const state = useStore(call.store);
  const people = everyoneIn(state, useStore(call.media.store));
  const share = useShareRoom();
  const [removing, setRemoving] = useState<Participant | null>(null);

  const isOwner = state.self?.role === 'owner';

  return (
    <Scroller>
      {people.map((person) => (
        <Row
          key={person.seatId}
          title={person.name}
          details={[
            personNotes(person)
              .map((note) => t(`room.${note}`))
              .join(' · '),
          ]}
          leading={<Avatar name={person.name} size={52} />}
          actions={
            isOwner &&
            !person.isSelf && (
              <IconButton
                icon="signOut"
                label={t('inCall.removePerson', { name: person.name })}
                look="plain"
                tone="red"
                onPress={() => setRemoving(person)}
              />
            )
          }
        />
      ))}

      {isOwner && (
        <>
          <ToggleRow
            icon={state.locked ? 'lock' : 'unlock'}
            label={t('inCall.lock')}
            hint={t('inCall.lockHint')}
            on={state.locked}
            onChange={call.setLocked}
          />

          <Stack>
            <Button
              label={t('rooms.share')}
              icon="share"
              look="outline"
              onPress={() => share(call.slug)}
            />
          </Stack>
        </>
      )}

      {removing && (
        <ConfirmSheet
          open
          question={t('inCall.removePerson', { name: removing.name })}
          consequence={t('inCall.removeConsequence')}
          confirmLabel={t('inCall.remove')}
          onConfirm={() => call.remove(removing.seatId)}
          onClose={() => setRemoving(null)}
        />
      )}
    </Scroller>
  );
}
