import type { IceServer, PeerSignal } from '../../api/seats';
import { ignore } from '../../ignore';
import { createTurns } from '../../inTurn';
import type { MediaPlatform } from '../media';
import { configurationFor, type PeerConnection } from '../webRtc';
import { createNegotiation } from './negotiation';
import { limitVideo, sendMedia, type Outgoing } from './outgoing';
import { openPeerChannel, type SendToPeer } from './peerChannel';
import type { PeerMessage } from './peerMessages';

/** How long a restart is given to bring the traffic back. */
export const RESTART_MS = 2500;

export interface LinkListeners {
  sendSignal(signal: PeerSignal): void;
  onMessage(message: PeerMessage): void;
  /** The connection's state or its incoming tracks may have changed. */
  onChange(): void;
}

/** The WebRTC connection to one other person. */
export interface PeerLink {
  connection: PeerConnection;
  say: SendToPeer;
  /** A link can be made, and its offer prepared, before anyone knows whom it is for. */
  attach(listeners: LinkListeners): void;
  takeOffer(): Promise<PeerSignal | null>;
  receive(signal: PeerSignal): void;
  /** True for an offer from a connection that has replaced the one that this link answered. */
  isOutdatedBy(signal: PeerSignal): boolean;
  send(outgoing: Outgoing): void;
  /** After an outage, the receiver would wait up to three seconds before it asked for one. */
  sendWholePicture(): void;
  restart(): void;
  /** A restart that began a moment ago would only be set back by another. */
  isRestarting(): boolean;
  close(): void;
}

/** Only the later seat of a pair ever offers, so two offers never cross. */
export function createPeerLink(
  platform: MediaPlatform,
  role: 'offerer' | 'answerer',
  iceServers: () => IceServer[]
): PeerLink {
  const connection = platform.connect(iceServers());
  const inTurn = createTurns();

  let listeners: LinkListeners | null = null;
  let outgoing: Outgoing | null = null;
  let roundBeganAt = 0;
  let closed = false;

  const say = openPeerChannel(connection, (message) => listeners?.onMessage(message));

  function beginRound(): void {
    roundBeganAt = Date.now();
    connection.setConfiguration(configurationFor(iceServers()));
  }

  const negotiation = createNegotiation(connection, async () => {
    beginRound();
    if (outgoing) await sendMedia(connection, outgoing);
  });

  /** A step that fails leaves the link without traffic, which the next restart makes good. */
  function step(work: () => Promise<void>): void {
    inTurn(async () => {
      if (closed) return;

      await work();
      listeners?.onChange();
      if (outgoing) await limitVideo(connection, { ...outgoing.videoLimits, active: true });
    }).catch(ignore);
  }

  async function offerAgain(): Promise<void> {
    beginRound();
    await negotiation.makeOffer();
  }

  async function receive(signal: PeerSignal): Promise<void> {
    if (signal.type === 'offer' && role === 'offerer') return;
    if (signal.type !== 'restart') return negotiation.receive(signal);

    // A request from an earlier round will be met by the offer that is already on its way.
    if (role === 'offerer' && signal.round === negotiation.round()) await offerAgain();
  }

  connection.addEventListener('connectionstatechange', () => listeners?.onChange());

  if (role === 'offerer') {
    connection.addTransceiver('audio', { direction: 'sendrecv' });
    connection.addTransceiver('video', { direction: 'sendrecv' });
    step(negotiation.makeOffer);
  }

  return {
    connection,
    say,

    attach(attached) {
      listeners = attached;
      negotiation.sendWith(attached.sendSignal);
    },

    takeOffer: () => inTurn(() => Promise.resolve(negotiation.takeOffer())),

    receive: (signal) => step(() => receive(signal)),

    isOutdatedBy: (signal) =>
      signal.type === 'offer' && negotiation.round() > 0 && signal.firstRound > negotiation.round(),

    send(next) {
      outgoing = next;
      say({ type: 'presence', presence: next.presence });
      step(() => sendMedia(connection, next));
    },

    // Every step ends with the video on, and an encoder that starts again begins with a key frame.
    sendWholePicture: () => step(() => limitVideo(connection, { active: false })),

    restart() {
      if (role === 'offerer') step(offerAgain);
      else listeners?.sendSignal({ type: 'restart', round: negotiation.round() });
    },

    isRestarting: () => Date.now() - roundBeganAt < RESTART_MS,

    close() {
      closed = true;
      listeners = null;
      negotiation.stop();
      connection.close();
    },
  };
}
