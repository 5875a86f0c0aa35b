import { useEffect, useRef } from 'react';

import { Card, Scroller, Stack, Text } from '@/components';
import { ChatComposer } from '@/services/views/ChatComposer';
import type {
  ChatProps,
  ScrubberProps,
  VideoProps,
  Views,
  WebPageProps,
} from '@/services/views/views';

const FILL = { position: 'absolute', width: '100%', height: '100%', border: 0 } as const;

function Video({ source, fit, mirrored, onTop }: VideoProps) {
  const video = useRef<HTMLVideoElement>(null);

  useEffect(() => {
    if (video.current && source instanceof MediaStreamTrack) {
      video.current.srcObject = new MediaStream([source]);
    }
  }, [source]);

  return (
    <video
      ref={video}
      className={onTop ? 'self' : 'remote'}
      autoPlay
      muted
      style={{ ...FILL, objectFit: fit, scale: mirrored ? '-1 1' : '1' }}
    />
  );
}

/** The pages refuse to be framed, so the preview draws a copy of the HTML, without its scripts. */
function WebPage({ url, onLoad, onError }: WebPageProps) {
  const frame = useRef<HTMLIFrameElement>(null);

  useEffect(() => {
    fetch(`/guest${new URL(url).pathname}`)
      .then((response) => response.text())
      .then((html) => frame.current?.setAttribute('srcdoc', html))
      .then(onLoad, onError);
  }, [url, onLoad, onError]);

  return <iframe ref={frame} title={url} sandbox="" style={FILL} />;
}

function Chat({ lines, texts, onSend }: ChatProps) {
  return (
    <>
      <Scroller>
        <Stack>
          {lines.length === 0 && <Text centered>{texts.empty}</Text>}

          {lines.map(({ id, authorName, text }) => (
            <Card key={id}>
              <Text variant="label">{authorName}</Text>
              <Text>{text}</Text>
            </Card>
          ))}
        </Stack>
      </Scroller>

      <ChatComposer texts={texts} onSend={onSend} />
    </>
  );
}

function Scrubber({ label, seconds, totalSeconds, color, onSeek }: ScrubberProps) {
  return (
    <input
      type="range"
      aria-label={label}
      value={seconds}
      max={totalSeconds}
      step="any"
      style={{ height: 60, margin: 0, accentColor: color }}
      onChange={(event) => onSeek(event.target.valueAsNumber)}
    />
  );
}

export const browserViews: Views = {
  Video,
  WebPage,
  Chat,
  Scrubber,
  ScreenSharePicker: () => null,
};
