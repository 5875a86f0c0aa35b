import type { Track } from '@farline/common/calls/webRtc';
import { useLayoutEffect, useRef, useState } from 'preact/hooks';

import { Icon } from './Icon';

const streamOf = (track: Track) =>
  track instanceof MediaStreamTrack ? new MediaStream([track]) : null;

/** Always silent, so that no browser blocks the picture along with the sound. */
export function TrackVideo({ track, ...attributes }: { track: Track; class: string }) {
  const videoRef = useRef<HTMLVideoElement>(null);

  useLayoutEffect(() => {
    if (videoRef.current) videoRef.current.srcObject = streamOf(track);
  }, [track]);

  return <video ref={videoRef} autoPlay playsInline muted {...attributes} />;
}

interface TrackAudioProps {
  track: Track;
  blocked: boolean;
  setBlocked: (blocked: boolean) => void;
}

function TrackAudio({ track, blocked, setBlocked }: TrackAudioProps) {
  const audioRef = useRef<HTMLAudioElement>(null);

  useLayoutEffect(() => {
    if (!audioRef.current || blocked) return;

    audioRef.current.srcObject = streamOf(track);
    audioRef.current.play().catch((error: DOMException) => {
      if (error.name === 'NotAllowedError') setBlocked(true);
    });
  }, [track, blocked, setBlocked]);

  return <audio ref={audioRef} />;
}

interface VoicesProps {
  voices: { id: string; track: Track | null }[];
  tapToHear: string;
}

/** Plays everyone's sound, and asks for a tap where the browser will not play without one. */
export function Voices({ voices, tapToHear }: VoicesProps) {
  const [blocked, setBlocked] = useState(false);

  return (
    <>
      {voices.map(
        ({ id, track }) =>
          track && <TrackAudio key={id} track={track} blocked={blocked} setBlocked={setBlocked} />
      )}

      {blocked && (
        <button class="button green tap-to-hear" onClick={() => setBlocked(false)}>
          <Icon name="speaker" />
          {tapToHear}
        </button>
      )}
    </>
  );
}
