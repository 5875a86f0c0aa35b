import { ROOM_CAPACITY } from '@farline/common/api/limits';
import type { RoomDescription } from '@farline/common/api/seats';

import { displayNameOf } from '../accounts/displayName';
import type { Handler } from '../core/handlers';
import { enforceRateLimit } from '../core/rateLimit';
import { findRoom } from './findRoom';
import { iceServersFor, RELAY_BEFORE_JOIN_MS } from './iceServers';
import { openMailbox } from './mailboxes';
import { readSeating } from './seats';

// Each join uses up a mailbox from here, so this limits joins too.
export const LINK_OPENINGS = { name: 'describeRoom', most: 120, windowMs: 60_000 };

function stateOf(seated: number, locked: boolean): RoomDescription['state'] {
  if (locked) return 'locked';

  return seated >= ROOM_CAPACITY ? 'full' : 'open';
}

export const describeRoom: Handler<'describeRoom'> = async (deps, { slug }, caller) => {
  const [room, seating] = await Promise.all([
    findRoom(deps, slug, caller),
    readSeating(deps, slug),
    enforceRateLimit(deps, LINK_OPENINGS, { subject: caller.address }),
  ]);
  const [ownerName, mailboxId] = await Promise.all([
    displayNameOf(deps, room.ownerId),
    openMailbox(deps),
  ]);

  const isOwner = caller.identity?.userId === room.ownerId;
  const state = isOwner ? 'open' : stateOf(seating.seats.length, seating.locked);

  return {
    state,
    kind: room.kind,
    ownerName,
    guestsMayRing: room.guestsMayRing,
    iceServers: state === 'open' ? iceServersFor(deps, RELAY_BEFORE_JOIN_MS) : [],
    mailboxId,
  };
};
