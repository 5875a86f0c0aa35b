import { RECONNECT_MS } from '../../api/limits';
import type { IceServer, PeerSignal, Person } from '../../api/seats';
import type { LocalMedia } from '../localMedia';
import type { MediaPlatform } from '../media';
import { watchLinkHealth, type LinkHealth } from './linkHealth';
import { outgoingFor, transceiverFor } from './outgoing';
import { createPeerLink, type PeerLink } from './peerLink';
import type { Presence } from './peerMessages';
import type { Announcement, Peer } from './roomState';

interface Member {
  person: Person;
  link: PeerLink;
  health: LinkHealth;
  presence: Presence | null;
}

export interface MeshOptions {
  platform: MediaPlatform;
  media: LocalMedia;
  self: Person;
  iceServers(): IceServer[];
  sendSignal(to: string, signal: PeerSignal): void;
  onPeers(peers: Peer[]): void;
  onAnnouncement(announcement: Announcement): void;
  onChat(from: Person, text: string): void;
  /** Nothing arrives from somebody any more. */
  onCutOff(): void;
}

function toPeer({ person: { seatId, name, role }, link, health, presence }: Member): Peer {
  return {
    seatId,
    name,
    role,
    ...health.current(),
    muted: presence?.muted ?? false,
    video: presence?.video ?? 'unknown',
    audioTrack: transceiverFor(link.connection, 'audio')?.receiver.track ?? null,
    videoTrack: transceiverFor(link.connection, 'video')?.receiver.track ?? null,
  };
}

/** Keeps one link to each other person in the room. */
export function createMesh(options: MeshOptions) {
  const { platform, media, self } = options;
  const members = new Map<string, Member>();

  // Someone who vanished may come back by renewing their seat. Someone who left never does.
  const absentSince = new Map<string, number>();

  const readyToAnswer: PeerLink[] = [];

  const clockOffset = self.renewedAt - Date.now();
  const serverTime = () => Date.now() + clockOffset;

  const publish = () => options.onPeers([...members.values()].map(toPeer));

  function sendToAll(): void {
    const outgoing = outgoingFor(media.store.getState(), members.size);

    members.forEach(({ link }) => link.send(outgoing));
  }

  function disconnect(member: Member | undefined): void {
    member?.health.stop();
    member?.link.close();
  }

  function remove(seatId: string, since: number): void {
    const member = members.get(seatId);
    absentSince.set(seatId, since);
    if (!member) return;

    disconnect(member);
    members.delete(seatId);
    sendToAll();
    publish();
    options.onAnnouncement({ type: 'left', name: member.person.name });
  }

  function newLinkTo(person: Person): PeerLink {
    if (self.order > person.order) return createPeerLink(platform, 'offerer', options.iceServers);

    return readyToAnswer.pop() ?? createPeerLink(platform, 'answerer', options.iceServers);
  }

  function connect(person: Person, link = newLinkTo(person)): Member {
    const health = watchLinkHealth(link, (was) => {
      const { status } = health.current();
      if (status === 'gone') return remove(person.seatId, serverTime() - RECONNECT_MS);

      publish();
      if (status === 'reconnecting' && was.status !== status) options.onCutOff();
    });
    const member: Member = { person, link, health, presence: null };

    link.attach({
      sendSignal: (signal) => options.sendSignal(person.seatId, signal),

      onMessage(message) {
        if (message.type === 'chat') options.onChat(person, message.text);
        if (message.type === 'presence') member.presence = message.presence;
        publish();
      },

      onChange() {
        health.review();
        publish();
      },
    });

    disconnect(members.get(person.seatId));
    members.set(person.seatId, member);
    sendToAll();
    publish();

    return member;
  }

  function welcome(person: Person): Member | undefined {
    const known = members.get(person.seatId);
    if (known || person.renewedAt <= (absentSince.get(person.seatId) ?? 0)) return known;

    options.onAnnouncement({ type: 'joined', name: person.name });

    return connect(person);
  }

  const stopWatchingMedia = media.store.subscribe(sendToAll);

  return {
    /** For those who were here first, and so are not announced. */
    connect,
    welcome,

    /** Makes a link ahead, so that the next person to come is answered sooner. */
    expectSomebody(): void {
      readyToAnswer.push(createPeerLink(platform, 'answerer', options.iceServers));
    },

    receive(from: Person, signal: PeerSignal): void {
      const member = welcome(from);
      if (!member) return;

      const { link } = member.link.isOutdatedBy(signal) ? connect(from) : member;
      link.receive(signal);
    },

    depart: (seatId: string) => remove(seatId, Infinity),

    /** Catches up with the server's list, as it stood at `listedAt`. */
    reconcile(listed: Person[], listedAt: number): void {
      for (const person of listed) {
        const member = welcome(person);
        if (member) member.person = person;
      }

      for (const { person } of members.values()) {
        if (!listed.includes(person) && person.renewedAt < listedAt)
          remove(person.seatId, Infinity);
      }
    },

    sendChat: (text: string) => members.forEach(({ link }) => link.say({ type: 'chat', text })),

    restart: () => members.forEach(({ link }) => link.restart()),

    close(): void {
      stopWatchingMedia();
      readyToAnswer.pop()?.close();
      members.forEach(disconnect);
      members.clear();
    },
  };
}
