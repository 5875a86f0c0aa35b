import notifee from '@notifee/react-native';
import * as system from 'react-native-permissions';

import { phonePermissions } from './phonePermissions';

jest.mock('react-native-permissions', () => jest.requireActual('react-native-permissions/mock'));

const { request, checkNotifications, requestNotifications, canUseFullScreenIntent, openSettings } =
  jest.mocked(system);
const { BLUETOOTH_CONNECT, CAMERA, RECORD_AUDIO } = system.PERMISSIONS.ANDROID;

const blockRingChannel = () => jest.spyOn(notifee, 'isChannelBlocked').mockResolvedValueOnce(true);

afterEach(() => jest.clearAllMocks());

test.each([
  ['camera', [CAMERA]],
  ['microphone', [RECORD_AUDIO, BLUETOOTH_CONNECT]],
])('the %s asks for %j', async (device, permissions) => {
  await phonePermissions.request(device);

  expect(request.mock.calls.flat()).toEqual(permissions);
});

test.each(['denied', 'blocked', 'unavailable'])(
  'a microphone that is %s is not granted',
  async (status) => {
    request.mockResolvedValueOnce(status);

    expect(await phonePermissions.request('microphone')).toBe(false);
  }
);

test('refusing Bluetooth leaves the microphone granted', async () => {
  request.mockResolvedValueOnce('granted').mockResolvedValueOnce('denied');

  expect(await phonePermissions.request('microphone')).toBe(true);
});

test('a call answered before the app has a window keeps its microphone', async () => {
  request
    .mockResolvedValueOnce('granted')
    .mockRejectedValueOnce(new Error('Not attached to an Activity'));

  expect(await phonePermissions.request('microphone')).toBe(true);
});

describe('finding what stops the phone from ringing', () => {
  test('finds nothing when all is allowed', async () => {
    expect(await phonePermissions.findRingObstacle()).toBeNull();
  });

  test('finds refused notifications', async () => {
    checkNotifications.mockResolvedValueOnce({ status: 'denied', settings: {} });

    expect(await phonePermissions.findRingObstacle()).toBe('notifications');
  });

  test('finds a ring channel that was turned off', async () => {
    blockRingChannel();

    expect(await phonePermissions.findRingObstacle()).toBe('notifications');
  });

  test('finds a revoked full-screen permission', async () => {
    canUseFullScreenIntent.mockResolvedValueOnce(false);

    expect(await phonePermissions.findRingObstacle()).toBe('full-screen');
  });
});

describe('clearing it', () => {
  test.each([
    ['granted', []],
    ['denied', []],
    ['blocked', ['notifications']],
  ])('a notification prompt that ends as %s opens the settings pages %j', async (status, pages) => {
    requestNotifications.mockResolvedValueOnce({ status, settings: {} });

    await phonePermissions.clearRingObstacle('notifications');

    expect(openSettings.mock.calls.flat()).toEqual(pages);
  });

  test('a ring channel that was turned off opens the notification settings', async () => {
    blockRingChannel();

    await phonePermissions.clearRingObstacle('notifications');

    expect(openSettings).toHaveBeenCalledWith('notifications');
  });

  test('full screen has a settings page of its own', async () => {
    await phonePermissions.clearRingObstacle('full-screen');

    expect(openSettings).toHaveBeenCalledWith('fullscreen');
  });
});
