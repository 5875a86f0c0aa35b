import type { PeerConnection } from '../webRtc';
import { parsePeerMessage, type PeerMessage } from './peerMessages';

export type SendToPeer = (message: PeerMessage) => void;

/** Opens the pair's data channel. What is said before it opens is sent when it does. */
export function openPeerChannel(
  connection: PeerConnection,
  onMessage: (message: PeerMessage) => void
): SendToPeer {
  // Agreed in advance, which saves the round trip that announcing a channel takes.
  const channel = connection.createDataChannel('room', { negotiated: true, id: 0 });
  const waiting: string[] = [];

  channel.addEventListener('open', () => waiting.splice(0).forEach((text) => channel.send(text)));

  channel.addEventListener('message', ({ data }) => {
    const message = parsePeerMessage(data);

    if (message) onMessage(message);
  });

  return (message) => {
    const text = JSON.stringify(message);

    if (channel.readyState === 'open') channel.send(text);
    else if (channel.readyState === 'connecting') waiting.push(text);
  };
}
