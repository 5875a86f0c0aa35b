import { createStore, type StoreApi } from 'zustand/vanilla';

import type { MediaKind } from '../../api/documents';
import { errorCodeOf, Refusal } from '../../api/errors';
import type { RoomDescription } from '../../api/seats';
import { retryWhileOffline } from '../../backend/retry';
import { ignore } from '../../ignore';
import { createLocalMedia, type LocalMedia } from '../localMedia';
import { prepareEntrance, type Entrance } from './entrance';
import { followOwnerRing } from './ownerRing';
import { isValidChat } from './peerMessages';
import { INITIAL_ROOM_STATE, type RoomEnding, type RoomState } from './roomState';
import { startSeatedCall, type RoomServices, type SeatedCall } from './seatedCall';

export interface JoinRequest {
  /** Without one, a signed-in user joins under their display name. */
  name?: string;
  /** The ring that led here, if any. */
  callId?: string;
}

/** One visit to a room, from opening its link to leaving. */
export interface RoomCall {
  slug: string;
  store: StoreApi<RoomState>;
  media: LocalMedia;

  /** Asks about the room and gets ready. Pass the request if it is already under way. */
  open(asked?: Promise<RoomDescription>): Promise<void>;
  join(request: JoinRequest): Promise<void>;
  leave(options?: { holdSeat: boolean }): void;
  /** Ends the visit as a lost connection. */
  giveUp(): void;

  sendChat(text: string): void;
  markChatRead(): void;
  ringOwner(): Promise<void>;
  setLocked(locked: boolean): Promise<void>;
  remove(seatId: string): Promise<void>;
}

/** Without a kind, the room's own decides whether the camera starts on. */
export function createRoomCall(services: RoomServices, slug: string, kind?: MediaKind): RoomCall {
  const { call, tokenMemory } = services;
  const store = createStore<RoomState>(() => INITIAL_ROOM_STATE);
  const media = createLocalMedia(services.platform);

  let opening: Promise<unknown> = Promise.resolve();
  let entrance: Entrance | null = null;
  let seated: SeatedCall | null = null;

  const hasEnded = () => store.getState().phase === 'ended';

  function closeEntrance(): void {
    entrance?.close();
    entrance = null;
  }

  function refuseEntry(error: unknown): void {
    closeEntrance();
    if (errorCodeOf(error) === 'room-not-found') media.release();
    if (!hasEnded()) store.setState({ phase: 'ready', error: errorCodeOf(error) });
  }

  /** The one way out. It waits for nothing, so devices are released whatever the network does. */
  function end(ending: RoomEnding, holdSeat = false): void {
    if (hasEnded()) return;

    seated?.stop();
    closeEntrance();
    media.release();
    store.setState({ phase: 'ended', ending, peers: [], chat: [], reconnecting: false });

    if (seated) giveUpSeat(seated.token(), holdSeat);
    seated = null;
  }

  function giveUpSeat(token: string, holdSeat: boolean): void {
    // If this never arrives, the seat lapses.
    retryWhileOffline(() => call('leaveRoom', { token, holdSeat })).catch(ignore);
  }

  const describe = () => retryWhileOffline(() => call('describeRoom', { slug }));

  async function prepare(asked = describe()): Promise<Entrance | null> {
    const room = await asked;
    if (hasEnded()) return null;

    if (!store.getState().room) void media.start(kind ?? room.kind);

    closeEntrance();
    entrance = prepareEntrance(services, room);
    store.setState(({ phase }) => ({ room, phase: phase === 'opening' ? 'ready' : phase }));

    return entrance;
  }

  async function takeSeat({ name, callId }: JoinRequest): Promise<void> {
    await opening;
    store.setState({ phase: hasEnded() ? 'ended' : 'joining', error: null });

    const ready = entrance?.isFresh() ? entrance : await prepare();
    if (!ready) return;

    const request = {
      slug,
      name: name ?? null,
      mailboxId: ready.room.mailboxId,
      previousToken: tokenMemory.recall(),
      offer: (await ready.link?.takeOffer()) ?? null,
      callId: callId ?? null,
    };

    const lease = await retryWhileOffline(() =>
      hasEnded() ? Promise.reject(new Refusal('call-ended')) : call('joinRoom', request)
    );
    if (hasEnded()) return giveUpSeat(lease.token, false);

    seated = startSeatedCall(services, {
      store,
      media,
      lease,
      firstLink: ready.link,
      onEnded: end,
    });
    store.setState({ phase: 'joined', self: lease.self, locked: lease.locked });
    ready.enter(seated);
  }

  /** Runs a request that needs a seat, and shows its failure. */
  async function withSeat(request: (token: string) => Promise<unknown>): Promise<void> {
    store.setState({ error: null });

    try {
      if (seated) await request(seated.token());
    } catch (error) {
      store.setState({ error: errorCodeOf(error) });
    }
  }

  return {
    slug,
    store,
    media,

    async open(asked) {
      opening = prepare(asked).catch(refuseEntry);
      await opening;
    },

    async join(request) {
      if (!['opening', 'ready'].includes(store.getState().phase)) return;

      store.setState({ phase: 'joining' });
      await takeSeat(request).catch(refuseEntry);
    },

    leave: (options) => end('left', options?.holdSeat),
    giveUp: () => end('connection-lost'),

    sendChat(text) {
      if (isValidChat(text)) seated?.sendChat(text);
    },

    markChatRead: () => store.setState({ unreadChat: 0 }),

    ringOwner: () => withSeat(() => followOwnerRing(call, store, () => seated?.token())),

    setLocked: (locked) => withSeat((token) => call('lockRoom', { token, locked })),

    remove: (seatId) => withSeat((token) => call('removeFromRoom', { token, seatId })),
  };
}
