/** Every WebRTC device has Opus and VP8. Phones encode baseline H.264 in hardware. */
const WANTED =
  /^a=(?:rtpmap|fmtp):(\d+) (?:opus|VP8|.*packetization-mode=1;profile-level-id=42e0)/gm;
const RETRANSMISSION = /^a=fmtp:(\d+) apt=(\d+)/gm;

const CODEC_LINE = /^a=(?:rtpmap|fmtp|rtcp-fb):(\d+) .*\r\n/gm;
const CODEC_LIST = /^(m=(?:audio|video) \S+ \S+) (.*)/gm;

/** Most of an offer lists codecs that are never picked, and a guest waits while they travel. */
export function withFewCodecs(sdp: string): string {
  const kept = new Set(Array.from(sdp.matchAll(WANTED), ([, id]) => id));

  for (const [, id, original] of sdp.matchAll(RETRANSMISSION)) {
    if (kept.has(original)) kept.add(id);
  }

  return sdp
    .replace(CODEC_LINE, (line, id: string) => (kept.has(id) ? line : ''))
    .replace(CODEC_LIST, (_line, start: string, ids: string) =>
      [start, ...ids.split(' ').filter((id) => kept.has(id))].join(' ')
    );
}

/** Tracks are added without a stream, and a receiver keeps lips in time only within a stream. */
export const inOneStream = (sdp: string) => sdp.replace(/msid:- /g, 'msid:peer ');
