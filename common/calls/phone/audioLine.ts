import pTimeout from 'p-timeout';

import type { MediaPlatform } from '../media';
import { sendTrack, type Track } from '../webRtc';

/** The carrier takes no later candidates, and a device's own are found well within this. */
const GATHERING_MS = 300;

/** One audio connection between this device and the carrier. */
export interface AudioLine {
  offer: string;
  remoteAudio: Track | null;
  accept(answer: string): Promise<void>;
  send(microphone: Track | null): Promise<void>;
  close(): void;
}

export async function openAudioLine(
  platform: MediaPlatform,
  microphone: Track | null,
  onConnected: (connected: boolean) => void
): Promise<AudioLine> {
  // A carrier has a public address, so no relay is needed to reach it.
  const connection = platform.connect([]);
  const { sender, receiver } = connection.addTransceiver('audio', { direction: 'sendrecv' });

  connection.addEventListener('connectionstatechange', () => {
    const state = connection.connectionState;

    if (state === 'connected') onConnected(true);
    if (state === 'disconnected' || state === 'failed') onConnected(false);
  });

  const gathered = new Promise<void>((resolve) => {
    connection.addEventListener('icecandidate', ({ candidate }) => {
      if (!candidate) resolve();
    });
  });

  await sendTrack(sender, microphone);
  const { sdp = '' } = await connection.createOffer({ iceRestart: false });
  await connection.setLocalDescription({ type: 'offer', sdp });
  await pTimeout(gathered, { milliseconds: GATHERING_MS, message: false });

  return {
    offer: connection.localDescription?.sdp ?? sdp,
    remoteAudio: receiver.track,
    accept: (answer) => connection.setRemoteDescription({ type: 'answer', sdp: answer }),
    send: (track) => sendTrack(sender, track),
    close: () => connection.close(),
  };
}
