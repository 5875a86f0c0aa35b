import { createPaidServer, OUTSIDE_CALLER } from '../../../tests/support/paidServer';
import { readAll, refusal } from '../../../tests/support/testServer';

let server, renter;
beforeEach(async () => {
  server = createPaidServer();
  renter = await server.addRenter();
});

const voicemails = () => readAll(renter.data.voicemails);

test('a missed call with its voicemail is one message and a badge of 1', async () => {
  await server.leaveVoicemail({ durationMs: 20_040 });

  expect(await voicemails()).toMatchObject([
    { fromE164: OUTSIDE_CALLER, durationSec: 20, listened: false },
  ]);
  expect(await readAll(renter.data.calls.where('seen', '==', false))).toHaveLength(1);
});

test.each([
  [999, 0],
  [1000, 1],
])('a recording of %d ms leaves %d voicemails and recordings', async (durationMs, kept) => {
  await server.leaveVoicemail({ durationMs });

  expect(await voicemails()).toHaveLength(kept);
  expect(server.network.recordings.size).toBe(kept);
});

test('a heard voicemail stays heard, with its audio, when its event is repeated', async () => {
  const { voicemailId, events } = await server.leaveVoicemail();
  await renter.call('markVoicemailListened', { voicemailId });

  await server.deliver(events);

  expect(await voicemails()).toMatchObject([{ listened: true }]);
  expect(server.network.recordings.size).toBe(1);
});

test('deleting a voicemail removes its audio', async () => {
  const { voicemailId } = await server.leaveVoicemail();

  await renter.call('deleteVoicemail', { voicemailId });

  expect(server.network.recordings.size).toBe(0);
});

test('a repeated event does not bring back a deleted voicemail', async () => {
  const { voicemailId, events } = await server.leaveVoicemail();
  await renter.call('deleteVoicemail', { voicemailId });

  await server.deliver(events);

  expect(await voicemails()).toEqual([]);
});

test('a voicemail stays listed while its audio cannot be deleted', async () => {
  const { voicemailId } = await server.leaveVoicemail();
  server.network.fail('deleteRecording');

  const deletion = renter.call('deleteVoicemail', { voicemailId });

  await expect(deletion).rejects.toEqual(refusal('carrier-unavailable'));
  expect(await voicemails()).toHaveLength(1);
});

test('another user can neither play, mark nor delete a voicemail', async () => {
  const { voicemailId } = await server.leaveVoicemail();
  const other = await server.addCustomer();

  await other.call('markVoicemailListened', { voicemailId });
  await other.call('deleteVoicemail', { voicemailId });

  await expect(other.call('voicemailAddress', { voicemailId })).rejects.toEqual(
    refusal('not-found')
  );
  expect(await voicemails()).toMatchObject([{ listened: false }]);
});
