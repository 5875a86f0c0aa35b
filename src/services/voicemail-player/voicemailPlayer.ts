import type { Cancel } from '@farline/common/cancel';

export interface Playback {
  state: 'playing' | 'paused' | 'finished' | 'failed';
  positionSeconds: number;
}

export interface VoicemailPlayer {
  /** Replaces whatever was playing. */
  play(track: { url: string; title: string }): Promise<void>;
  pause(): Promise<void>;
  resume(): Promise<void>;
  seek(seconds: number): Promise<void>;
  /** Gives up the audio session. It does nothing unless something is loaded. */
  stop(): Promise<void>;
  watch(listener: (playback: Playback) => void): Cancel;
}
