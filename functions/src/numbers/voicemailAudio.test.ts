import express from 'express';

import { RECORDED_SOUND } from '../../../tests/support/fakeCarrier';
import { createPaidServer } from '../../../tests/support/paidServer';
import { serveRoutes } from '../../../tests/support/serveRoutes';
import { START } from '../../../tests/support/testServer';
import { ADDRESS_LIFETIME_MS, voicemailAudioRoute } from './voicemailAudio';

let server, renter, voicemailId, address;
beforeEach(async () => {
  server = createPaidServer();
  renter = await server.addRenter();
  ({ voicemailId } = await server.leaveVoicemail());

  const app = express().get('/voicemail/:token', voicemailAudioRoute(server.deps));
  const { url } = await renter.call('voicemailAddress', { voicemailId });
  address = (await serveRoutes(app)) + new URL(url).pathname;
});

test("the owner's address serves the audio, which nothing may cache", async () => {
  const response = await fetch(address);

  expect(await response.text()).toBe(RECORDED_SOUND);
  expect(Object.fromEntries(response.headers)).toMatchObject({
    'accept-ranges': 'bytes',
    'cache-control': 'private, no-store',
    'content-type': 'audio/wav',
  });
});

test.each([
  ['bytes=0-1', 206, 'bytes 0-1/10', '01'],
  ['bytes=7-', 206, 'bytes 7-9/10', '789'],
  ['bytes=0-1,5-6', 200, null, RECORDED_SOUND],
  ['bytes=10-', 416, 'bytes */10', 'Range Not Satisfiable'],
])('the range %s is answered with %d', async (range, status, contentRange, body) => {
  const response = await fetch(address, { headers: { range } });

  expect(response.status).toBe(status);
  expect(response.headers.get('content-range')).toBe(contentRange);
  expect(await response.text()).toBe(body);
});

test.each([
  ['it has expired', () => server.advance(ADDRESS_LIFETIME_MS)],
  ['its voicemail is deleted', () => renter.call('deleteVoicemail', { voicemailId })],
  ['its account is deleted', () => renter.data.user.update({ deletedAt: START })],
  ['it is altered', () => (address += 'x')],
])('an address serves nothing once %s', async (_what, spoil) => {
  await spoil();

  expect((await fetch(address)).status).toBe(404);
});
