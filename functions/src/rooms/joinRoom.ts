import { randomUUID } from 'node:crypto';

import type { RequestOf } from '@farline/common/api';
import type { Room, User } from '@farline/common/api/documents';
import { Refusal } from '@farline/common/api/errors';
import { ROOM_CAPACITY, SEAT_LEASE_MS } from '@farline/common/api/limits';
import type { PeerSignal, Person } from '@farline/common/api/seats';

import { roomsIn } from '../core/collections';
import { displayNameOf } from '../accounts/displayName';
import type { Deps } from '../core/deps';
import type { Caller, Handler } from '../core/handlers';
import { requireLiveUser } from '../core/liveUser';
import { changeSeating, vacate, type SeatingDraft } from './changeSeating';
import { findRoom } from './findRoom';
import { leaseFor, readRoomToken } from './leases';
import { freshExpiry, mailboxAt } from './mailboxes';
import { findSeat, type Seat } from './seats';
import { startVisit } from './visits';

function roleOf(user: User | null, room: Room): Person['role'] {
  if (!user) return 'guest';

  return user.id === room.ownerId && !room.privateTo ? 'owner' : 'user';
}

function makePlace(draft: SeatingDraft, role: Person['role'], previous: Seat | undefined): void {
  if (previous) return vacate(draft, previous, 'left');

  if (draft.locked && role !== 'owner') throw new Refusal('room-locked');

  const lastSeat = draft.seats[ROOM_CAPACITY - 1];
  if (!lastSeat) return;
  if (role !== 'owner') throw new Refusal('room-full');

  // Otherwise eight strangers could keep the owner from ever removing them.
  vacate(draft, draft.seats.find((seat) => seat.held) ?? lastSeat, 'displaced');
}

function announce(draft: SeatingDraft, from: Seat, offer: PeerSignal | null): void {
  const present = draft.seats.filter((seat) => !seat.held);

  for (const to of present) {
    draft.letters.push({
      to,
      from,
      signal:
        offer && to === present[0]
          ? { type: 'peer', from: from.person, signal: offer }
          : { type: 'joined', from: from.person },
    });
  }
}

async function identify(deps: Deps, request: RequestOf<'joinRoom'>, caller: Caller) {
  const { identity } = caller;

  const [room, user, name, mailbox] = await Promise.all([
    findRoom(deps, request.slug, caller),
    identity && requireLiveUser(deps, caller),
    request.name ?? (identity && displayNameOf(deps, identity.userId)),
    mailboxAt(deps, request.mailboxId).get(),
  ]);
  if (name === null) throw new Refusal('invalid-input', 'A guest needs a name.');

  return { room, user, name, mailbox, role: roleOf(user, room) };
}

export const joinRoom: Handler<'joinRoom'> = async (deps, request, caller) => {
  const { slug, mailboxId, previousToken } = request;
  const previous = previousToken ? readRoomToken(deps, previousToken) : null;

  // These reads run while the transaction reads the seats.
  const identifying = identify(deps, request, caller);

  const seating = changeSeating(deps, slug, async (draft, transaction) => {
    const { room, user, name, mailbox, role } = await identifying;
    const now = deps.clock.now();

    const repeated = draft.seats.find((seat) => seat.mailboxId === mailboxId && !seat.held);
    if (repeated) return leaseFor(deps, slug, draft, repeated);

    const issued = mailbox.data();
    if (!issued || issued.used || issued.expiresAt.toMillis() <= now) {
      throw new Refusal('seat-lost');
    }

    const order = (draft.seats.at(-1)?.person.order ?? 0) + 1;
    makePlace(draft, role, findSeat(draft.seats, previous?.seatId));

    const seat: Seat = {
      person: { seatId: randomUUID(), name, role, order, renewedAt: now },
      mailboxId,
      lapsesAt: now + SEAT_LEASE_MS,
      held: false,
      visit: user && (await startVisit(deps, transaction, user.id, room, request.callId)),
      ring: null,
    };

    announce(draft, seat, request.offer);
    draft.seats.push(seat);

    transaction.set(mailbox.ref, { used: true, ...freshExpiry(deps) });
    transaction.update(roomsIn(deps.db).doc(slug), { lastActiveAt: now });

    return leaseFor(deps, slug, draft, seat);
  });

  const [lease] = await Promise.all([seating, identifying]);

  return lease;
};
