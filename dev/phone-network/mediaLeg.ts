import { Refusal } from '@farline/common/api/errors';
import {
  MediaStream,
  MediaStreamTrack,
  RTCPeerConnection,
  RtpHeader,
  RtpPacket,
  usePCMU as pcmu,
} from 'werift';

/** One WebRTC connection into the phone network. Its sound is in PCMU frames. */
export interface MediaLeg {
  answer: string;
  play(frame: Buffer): void;
  close(): Promise<void>;
}

export interface LegListener {
  onSound(frame: Buffer): void;
  /** A peer keeps checking the connection even while it is muted and sends no sound. */
  onConnectionCheck(): void;
}

// werift would ask the local network to resolve mDNS candidates. It needs none of the peer's,
// since it learns the peer's address from the checks that arrive.
const withoutCandidates = (offer: string) =>
  offer.replace(/^a=(candidate:|end-of-candidates).*\r?\n/gm, '');

// werift declares ICE lite in the media section, where peers do not look for it. They would then
// nominate an address before testing it, and werift keeps the first one nominated.
const withSessionIceLite = (answer: string) =>
  answer.replaceAll('a=ice-lite\r\n', '').replace(/^m=/m, 'a=ice-lite\r\nm=');

export async function openMediaLeg(offer: string, listener: LegListener): Promise<MediaLeg> {
  if (!/^m=audio /m.test(offer)) throw new Refusal('invalid-input', 'The offer has no audio.');

  const connection = new RTCPeerConnection({
    codecs: { audio: [pcmu()] },
    // Unless it is an ICE lite agent, werift contacts a public STUN server, even with no servers.
    iceLite: true,
    iceServers: [],
    iceUseIpv6: false,
    iceAdditionalHostAddresses: ['127.0.0.1'],
    iceFilterStunResponse() {
      listener.onConnectionCheck();
      return true;
    },
  });

  const track = new MediaStreamTrack({ kind: 'audio' });
  connection.addTrack(track, new MediaStream([track]));
  connection.onTrack.subscribe((remote) => {
    remote.onReceiveRtp.subscribe((packet) => listener.onSound(packet.payload));
  });

  // The leg numbers its own packets, so that its peer hears one stream when the source changes.
  let sequenceNumber = 0;
  let timestamp = 0;

  function play(frame: Buffer) {
    track.writeRtp(new RtpPacket(new RtpHeader({ sequenceNumber, timestamp }), frame));
    sequenceNumber = (sequenceNumber + 1) % 2 ** 16;
    timestamp = (timestamp + frame.length) % 2 ** 32;
  }

  try {
    await connection.setRemoteDescription({ type: 'offer', sdp: withoutCandidates(offer) });
    const answer = await connection.setLocalDescription(await connection.createAnswer());

    return {
      answer: withSessionIceLite(answer.toSdp().sdp),
      play,
      close: () => connection.close(),
    };
  } catch (error) {
    await connection.close();
    throw error;
  }
}
