import type { LocalMediaState } from '../localMedia';
import {
  sendTrack,
  type Encoding,
  type PeerConnection,
  type Track,
  type Transceiver,
} from '../webRtc';
import type { Presence } from './peerMessages';

/** With audio and packet overhead, one person's whole upload then stays under 2.5 Mbit/s. */
const VIDEO_BITS_PER_SECOND = 1_600_000;

/** What this person sends to each of the others. */
export interface Outgoing {
  audio: Track | null;
  video: Track | null;
  videoLimits: { maxBitrate: number; scaleResolutionDownBy: number };
  presence: Presence;
}

export function presenceOf({ microphone, camera, screen, muted }: LocalMediaState): Presence {
  const cameraOrNone = camera ? 'camera' : 'none';

  return { muted: muted || !microphone, video: screen ? 'screen' : cameraOrNone };
}

export function outgoingFor(media: LocalMediaState, receivers: number): Outgoing {
  const copies = Math.max(1, receivers);

  return {
    audio: media.microphone?.track ?? null,
    video: (media.screen ?? media.camera)?.track ?? null,
    videoLimits: {
      maxBitrate: Math.floor(VIDEO_BITS_PER_SECOND / copies),
      // A camera's copies share one picture's pixels. A screen keeps them, so text stays readable.
      scaleResolutionDownBy: media.screen ? 1 : Math.ceil(Math.sqrt(copies)),
    },
    presence: presenceOf(media),
  };
}

export function transceiverFor(connection: PeerConnection, kind: string): Transceiver | undefined {
  return connection.getTransceivers().find(({ receiver }) => receiver.track?.kind === kind);
}

/** Both directions are always negotiated, so a device can be turned on without a new offer. */
export async function sendMedia(connection: PeerConnection, outgoing: Outgoing): Promise<void> {
  const sending = (['audio', 'video'] as const).map(async (kind) => {
    const transceiver = transceiverFor(connection, kind);
    if (!transceiver) return;

    transceiver.direction = 'sendrecv';
    await sendTrack(transceiver.sender, outgoing[kind]);
  });

  await Promise.all(sending);
}

export async function limitVideo(connection: PeerConnection, limits: Encoding): Promise<void> {
  const sender = transceiverFor(connection, 'video')?.sender;
  const parameters = sender?.getParameters();
  if (!sender || !parameters?.encodings[0]) return;

  Object.assign(parameters.encodings[0], limits);
  await sender.setParameters(parameters);
}
