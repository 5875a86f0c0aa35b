import type { IceServer } from '../api/seats';
import type { PeerConnection, Track } from './webRtc';

/** What a video view draws. Only the platform that made it knows more of it. */
export type VideoSource = Track;

/** An open microphone, camera or screen. */
export interface Capture {
  track: Track;
  /** Fires when the system takes the device away, not on `release`. */
  onEnded(listener: () => void): void;
  release(): void;
}

export interface Camera extends Capture {
  mirrored: boolean;
  /** Moves to the device's next camera. Only the result may be used afterwards. */
  next(): Promise<Camera>;
}

export interface Devices {
  microphone?: Capture;
  camera?: Camera;
}

/** The phone's or the browser's WebRTC. */
export interface MediaPlatform {
  readonly canShareScreen: boolean;
  /** Opens all that is wanted, or rejects. */
  open(wanted: { microphone: boolean; camera: boolean }): Promise<Devices>;
  captureScreen(): Promise<Capture>;
  connect(iceServers: IceServer[]): PeerConnection;
}
