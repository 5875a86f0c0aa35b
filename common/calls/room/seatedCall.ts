import type { StoreApi } from 'zustand/vanilla';
import { shallow } from 'zustand/vanilla/shallow';

import { RECONNECT_MS } from '../../api/limits';
import type { Lease, Person, RoomSignal } from '../../api/seats';
import type { CallFunction } from '../../backend/functionCalls';
import type { Mailboxes } from '../../backend/mailboxes';
import { retryWhileOffline } from '../../backend/retry';
import { ignore } from '../../ignore';
import type { Network } from '../../network';
import type { LocalMedia } from '../localMedia';
import type { MediaPlatform } from '../media';
import { createMesh } from './mesh';
import type { PeerLink } from './peerLink';
import type { Peer, RoomEnding, RoomState } from './roomState';
import { keepSeat } from './seatKeeper';

const ANNOUNCEMENT_MS = 4000;
const CHAT_LINES_KEPT = 500;

export interface RoomServices {
  call: CallFunction;
  mailboxes: Mailboxes;
  platform: MediaPlatform;
  network: Network;
  /** Keeps the latest room token through a reload or a restart, to take the seat back with. */
  tokenMemory: { recall(): string | null; remember(token: string): void };
}

interface Seated {
  store: StoreApi<RoomState>;
  media: LocalMedia;
  lease: Lease;
  /** The link whose offer went with the request to join. */
  firstLink: PeerLink | null;
  onEnded(ending: RoomEnding): void;
}

/** Keeps the objects of unchanged peers, so that a check of the traffic redraws nothing. */
function withUnchanged(previous: Peer[], next: Peer[]): Peer[] {
  const peers = next.map((peer) => previous.find((old) => shallow(old, peer)) ?? peer);

  return shallow(previous, peers) ? previous : peers;
}

/** Everything that runs while this person has a seat. */
export function startSeatedCall(services: RoomServices, seated: Seated) {
  const { call, mailboxes, platform, network, tokenMemory } = services;
  const { store, media, lease, firstLink, onEnded } = seated;

  let unreachableSince: number | null = null;
  let lastCutOffAt = 0;
  let giveUpTimer: ReturnType<typeof setTimeout> | undefined;
  let announcementTimer: ReturnType<typeof setTimeout> | undefined;
  let chatLines = 0;

  const hearsSomebody = () => store.getState().peers.some((peer) => peer.status === 'connected');

  /** Our own network is down only when neither the server nor any person can be reached. */
  function reviewConnection(): void {
    const downSince =
      hearsSomebody() || unreachableSince === null
        ? null
        : Math.max(unreachableSince, lastCutOffAt);

    clearTimeout(giveUpTimer);
    store.setState({ reconnecting: downSince !== null });

    if (downSince !== null) {
      const leftMs = downSince + RECONNECT_MS - Date.now();
      giveUpTimer = setTimeout(() => onEnded('connection-lost'), leftMs);
    }
  }

  function setUnreachable(since: number | null): void {
    unreachableSince = since;
    reviewConnection();
  }

  function addChatLine(author: Person, text: string): void {
    const id = String((chatLines += 1));
    const line = { id, authorId: author.seatId, authorName: author.name, text, sentAt: Date.now() };

    store.setState(({ chat, unreadChat }) => ({
      chat: [...chat, line].slice(-CHAT_LINES_KEPT),
      unreadChat: author === lease.self ? unreadChat : unreadChat + 1,
    }));
  }

  function reachServerAgain(): void {
    void mailboxes.reconnect();
    seat.renewNow();
  }

  const seat = keepSeat(call, lease, {
    onRenewed({ token, self, others, locked }) {
      tokenMemory.remember(token);
      store.setState({ locked });
      mesh.reconcile(others, self.renewedAt);
      setUnreachable(null);
    },
    onUnreachable: setUnreachable,
    onLost: () => onEnded('connection-lost'),
  });

  const mesh = createMesh({
    platform,
    media,
    self: lease.self,
    iceServers: () => seat.lease().iceServers,
    onChat: addChatLine,

    // A signal that is lost for good is made up for by the link's next restart.
    sendSignal: (to, signal) =>
      void retryWhileOffline(() =>
        call('sendSignal', { token: seat.lease().token, to, signal })
      ).catch(ignore),

    onPeers(next) {
      const { peers: previous, talkingSince } = store.getState();
      const peers = withUnchanged(previous, next);
      if (peers === previous) return;

      store.setState({ peers });
      if (talkingSince === null && hearsSomebody()) store.setState({ talkingSince: Date.now() });
      reviewConnection();
    },

    onAnnouncement(announcement) {
      store.setState({ announcement, error: null });
      clearTimeout(announcementTimer);
      announcementTimer = setTimeout(() => store.setState({ announcement: null }), ANNOUNCEMENT_MS);
    },

    onCutOff() {
      lastCutOffAt = Date.now();
      if (!hearsSomebody()) reachServerAgain();
    },
  });

  tokenMemory.remember(lease.token);
  lease.others.forEach((person, index) => {
    mesh.connect(person, index === 0 && firstLink ? firstLink : undefined);
  });

  if (lease.others.length === 0) {
    firstLink?.close();
    mesh.expectSomebody();
  }

  const subscriptions = [
    network.onRouteChange(() => {
      reachServerAgain();
      mesh.restart();
    }),

    network.watchOnline((online) => {
      if (!online) seat.renewNow();
    }),
  ];

  return {
    token: () => seat.lease().token,
    iceServers: () => seat.lease().iceServers,

    deliver(signal: RoomSignal): void {
      switch (signal.type) {
        case 'joined':
          return void mesh.welcome(signal.from);
        case 'peer':
          return mesh.receive(signal.from, signal.signal);
        case 'lock':
          return store.setState({ locked: signal.locked });
        case 'departed':
          return signal.seatId === lease.self.seatId
            ? onEnded(signal.why)
            : mesh.depart(signal.seatId);
      }
    },

    sendChat(text: string): void {
      mesh.sendChat(text);
      addChatLine(lease.self, text);
    },

    stop(): void {
      subscriptions.forEach((cancel) => cancel());
      clearTimeout(giveUpTimer);
      clearTimeout(announcementTimer);
      seat.stop();
      mesh.close();
    },
  };
}

export type SeatedCall = ReturnType<typeof startSeatedCall>;
