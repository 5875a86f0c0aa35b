import type { VideoSource } from '@farline/common/calls/media';
import type { ChatLine } from '@farline/common/calls/room/roomState';
import type { ComponentType } from 'react';

export interface VideoProps {
  source: VideoSource;
  fit: 'cover' | 'contain';
  mirrored: boolean;
  /** Set for the self-view, which lies on top of another video. */
  onTop: boolean;
}

export interface WebPageProps {
  url: string;
  onLoad: () => void;
  onError: () => void;
}

export interface ChatProps {
  /** Oldest first. */
  lines: ChatLine[];
  ownId: string;
  texts: { placeholder: string; send: string; empty: string; tooLong: string };
  onSend: (text: string) => void;
}

export interface ScrubberProps {
  label: string;
  seconds: number;
  totalSeconds: number;
  color: string;
  trackColor: string;
  onSeek: (seconds: number) => void;
}

/** The views that need a phone. Each fills its parent, except the scrubber, which is one row. */
export interface Views {
  Video: ComponentType<VideoProps>;
  WebPage: ComponentType<WebPageProps>;
  /** Its parent keeps it clear of the keyboard and the home bar. */
  Chat: ComponentType<ChatProps>;
  Scrubber: ComponentType<ScrubberProps>;
  /** Invisible. iOS can start a screen share only from its own picker, mounted in the call. */
  ScreenSharePicker: ComponentType;
}
