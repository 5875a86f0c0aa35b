import { check, PERMISSIONS, request } from 'react-native-permissions';

import { phonePermissions } from './phonePermissions';

jest.mock('react-native-permissions', () => jest.requireActual('react-native-permissions/mock'));

test.each([
  ['camera', PERMISSIONS.IOS.CAMERA],
  ['microphone', PERMISSIONS.IOS.MICROPHONE],
])('the %s asks for %s', async (device, permission) => {
  await phonePermissions.request(device);

  expect(request).toHaveBeenLastCalledWith(permission);
});

test.each([
  ['granted', true],
  ['blocked', false],
  ['unavailable', false],
])('a camera that is %s gives %s', async (status, granted) => {
  jest.mocked(request).mockResolvedValueOnce(status);

  expect(await phonePermissions.request('camera')).toBe(granted);
});

test('a microphone that was never asked for stands in the way of calls', async () => {
  jest.mocked(check).mockResolvedValueOnce('denied');

  expect(await phonePermissions.findRingObstacle()).toBe('microphone');
});
