import { createTestServer, readAll } from '../../../tests/support/testServer';

test.each([
  ['its own token', 'token', 0],
  ['another token', 'guess', 1],
])('a signed-out device that shows %s (%s) leaves %i', async (_title, pushToken, left) => {
  const { addUser, visitor } = createTestServer();
  const { id: userId, data } = await addUser();
  await data.deviceTokens.doc('phone').set({ pushToken: 'token' });

  await visitor().call('forgetDevice', { userId, deviceId: 'phone', pushToken });

  expect(await readAll(data.deviceTokens)).toHaveLength(left);
});
