import { createTrafficJudge, sampleTraffic } from './traffic';

const QUIET = { audioLevel: 0, packetsReceived: 0, packetsLost: 0, uploadBitsPerSecond: Infinity };

function verdictOn(sampleAt) {
  const judge = createTrafficJudge();

  return [1, 2, 3, 4].map((tick) => judge({ ...QUIET, bytesReceived: tick, ...sampleAt(tick) }))[3];
}

test.each([
  ['silent', () => ({}), {}],
  ['dead', () => ({ bytesReceived: 9 }), { cutOff: true }],
  ['lossy', (tick) => ({ packetsReceived: 9 * tick, packetsLost: tick }), { weak: true }],
  ['thin', () => ({ uploadBitsPerSecond: 60_000 }), { weak: true }],
  ['loud', () => ({ audioLevel: 0.3 }), { speaking: true }],
])('a %s line is judged so', (_title, sampleAt, verdict) => {
  expect(verdictOn(sampleAt)).toEqual({ cutOff: false, weak: false, speaking: false, ...verdict });
});

test('a browser that reports no transport still shows its traffic', async () => {
  const paths = [300, 20].map((bytesReceived) => ({ type: 'candidate-pair', bytesReceived }));

  expect(await sampleTraffic({ getStats: async () => paths })).toMatchObject({
    bytesReceived: 320,
  });
});
