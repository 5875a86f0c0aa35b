import { Socket } from 'node:dgram';
import dns from 'node:dns';

import { openMediaLeg } from './mediaLeg';

const OFFER = [
  'v=0',
  'o=- 1 2 IN IP4 127.0.0.1',
  's=-',
  't=0 0',
  'a=group:BUNDLE 0',
  'm=audio 9 UDP/TLS/RTP/SAVPF 111 0',
  'c=IN IP4 0.0.0.0',
  'a=candidate:1 1 udp 2113937151 0a1b2c3d-0000-4000-8000-000000000000.local 50000 typ host',
  'a=ice-ufrag:test',
  'a=ice-pwd:a-password-only-for-tests',
  `a=fingerprint:sha-256 ${Array(32).fill('AB').join(':')}`,
  'a=setup:actpass',
  'a=mid:0',
  'a=sendrecv',
  'a=rtcp-mux',
  'a=rtpmap:111 opus/48000/2',
  'a=rtpmap:0 PCMU/8000',
  '',
].join('\r\n');

let send, lookup;

// Nothing leaves the process, even if the leg tries.
beforeEach(() => {
  send = jest.spyOn(Socket.prototype, 'send').mockImplementation();
  lookup = jest.spyOn(dns.promises, 'lookup').mockRejectedValue(new Error('No look-ups in tests'));
});

afterEach(() => jest.restoreAllMocks());

async function answerTo(offer) {
  const leg = await openMediaLeg(offer, { onSound() {}, onConnectionCheck() {} });
  await leg.close();

  return leg.answer;
}

test('answering contacts no STUN server and resolves no mDNS name', async () => {
  await answerTo(OFFER);

  expect([...lookup.mock.calls, ...send.mock.calls]).toEqual([]);
});

test('the answer picks PCMU alone', async () => {
  expect((await answerTo(OFFER)).match(/a=rtpmap.*/g)).toEqual(['a=rtpmap:0 PCMU/8000']);
});

test('the answer offers loopback, so that it works with no network', async () => {
  expect(await answerTo(OFFER)).toMatch(/a=candidate:.* 127\.0\.0\.1 \d+ typ host/);
});

test('the answer declares ICE lite for the whole session', async () => {
  const [session] = (await answerTo(OFFER)).split('m=audio');

  expect(session).toContain('a=ice-lite');
});

test('text that is no offer is refused', async () => {
  await expect(answerTo('hello')).rejects.toMatchObject({ code: 'invalid-input' });
});
