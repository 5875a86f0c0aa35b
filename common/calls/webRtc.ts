// The part of the W3C API that browsers and react-native-webrtc both have.

import type { Candidate, IceServer } from '../api/seats';

export interface Track {
  readonly kind: string;
  enabled: boolean;
}

export interface Encoding {
  active?: boolean;
  maxBitrate?: number | null;
  scaleResolutionDownBy?: number | null;
}

export interface Sender {
  readonly track: Track | null;
  replaceTrack(track: Track | null): Promise<void>;
  getParameters(): { encodings: Encoding[] };
  setParameters(parameters: { encodings: Encoding[] }): Promise<void>;
}

export interface Receiver {
  readonly track: Track | null;
}

export interface Transceiver {
  direction: string;
  readonly sender: Sender;
  readonly receiver: Receiver;
}

export interface DataChannel {
  readonly readyState: string;
  send(text: string): void;
  addEventListener(type: 'open', listener: () => void): void;
  addEventListener(type: 'message', listener: (event: { data: unknown }) => void): void;
}

export interface Configuration {
  iceServers: IceServer[];
  bundlePolicy: 'max-bundle';
}

export interface PeerConnection {
  readonly connectionState: string;
  readonly localDescription: { sdp: string } | null;

  addTransceiver(kind: 'audio' | 'video', init: { direction: 'sendrecv' }): Transceiver;
  getTransceivers(): Transceiver[];
  createDataChannel(label: string, init: { negotiated: boolean; id: number }): DataChannel;

  createOffer(options: { iceRestart: boolean }): Promise<{ sdp?: string }>;
  createAnswer(): Promise<{ sdp?: string }>;
  setLocalDescription(description: { type: 'offer' | 'answer'; sdp: string }): Promise<void>;
  setRemoteDescription(description: { type: 'offer' | 'answer'; sdp: string }): Promise<void>;
  addIceCandidate(candidate: Candidate): Promise<void>;
  setConfiguration(configuration: Configuration): void;
  getStats(): Promise<{ forEach(visit: (entry: Record<string, unknown>) => void): void }>;

  addEventListener(type: 'connectionstatechange', listener: () => void): void;
  addEventListener(
    type: 'icecandidate',
    listener: (event: { candidate: (Partial<Candidate> & { candidate: string }) | null }) => void
  ): void;
  close(): void;
}

/** The servers are copied, because react-native-webrtc changes the objects that it is given. */
export function configurationFor(iceServers: IceServer[]): Configuration {
  return { iceServers: iceServers.map((server) => ({ ...server })), bundlePolicy: 'max-bundle' };
}

export async function sendTrack(sender: Sender, track: Track | null): Promise<void> {
  if (sender.track === track) return;

  await sender.replaceTrack(track);

  // react-native-webrtc swallows a failure.
  if (sender.track !== track) throw new Error('The track could not be sent');
}
