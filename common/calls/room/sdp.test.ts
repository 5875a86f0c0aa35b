import { withFewCodecs } from './sdp';

const sdp = (...lines) => lines.map((line) => `${line}\r\n`).join('');

const OPUS = ['a=rtpmap:111 opus/48000/2', 'a=fmtp:111 useinbandfec=1'];
const VP8 = ['a=rtpmap:96 VP8/90000', 'a=rtpmap:97 rtx/90000', 'a=fmtp:97 apt=96'];
const AV1 = [
  'a=rtpmap:45 AV1/90000',
  'a=rtcp-fb:45 nack',
  'a=rtpmap:46 rtx/90000',
  'a=fmtp:46 apt=45',
];
const h264 = (id, parameters) => [`a=rtpmap:${id} H264/90000`, `a=fmtp:${id} ${parameters}`];

test('only Opus is offered for sound', () => {
  const offer = sdp('m=audio 9 SAVPF 111 0', ...OPUS, 'a=rtpmap:0 PCMU/8000');

  expect(withFewCodecs(offer)).toBe(sdp('m=audio 9 SAVPF 111', ...OPUS));
});

test('VP8 and baseline H.264 keep their order and their retransmission', () => {
  const baseline = h264(108, 'packetization-mode=1;profile-level-id=42e01f');
  const high = h264(112, 'packetization-mode=1;profile-level-id=64001f');
  const offer = sdp('m=video 9 SAVPF 112 108 96 97 45 46', ...high, ...baseline, ...VP8, ...AV1);

  expect(withFewCodecs(offer)).toBe(sdp('m=video 9 SAVPF 108 96 97', ...baseline, ...VP8));
});

test('the data channel is left as it is', () => {
  const offer = sdp('m=application 9 UDP/DTLS/SCTP webrtc-datachannel', 'a=sctp-port:5000');

  expect(withFewCodecs(offer)).toBe(offer);
});
