import { createFakeDevice } from '../../tests/support/calls/fakeDevice';
import { createLocalMedia, PROMPT_PATIENCE_MS } from './localMedia';

jest.useFakeTimers();

async function start(kind, prompts?) {
  const device = createFakeDevice(prompts);
  const media = createLocalMedia(device.platform);

  void media.start(kind);
  await jest.advanceTimersByTimeAsync(2 * PROMPT_PATIENCE_MS);

  const outcome = () => ({ open: device.openDevices(), missing: media.store.getState().missing });

  return { device, media, outcome };
}

test.each([
  ['video', {}, ['microphone', 'front camera'], null],
  ['voice', {}, ['microphone'], null],
  ['video', { camera: 'refused' }, ['microphone'], 'camera'],
  ['video', { camera: 'ignored' }, ['microphone'], 'camera'],
  ['video', { microphone: 'refused' }, [], 'microphone'],
  ['video', { microphone: 'ignored' }, [], 'microphone'],
])('a %s call with prompts %j opens %j', async (kind, prompts, open, missing) => {
  const { outcome } = await start(kind, prompts);

  expect(outcome()).toEqual({ open, missing });
});

test('a prompt that is answered late still opens the devices', async () => {
  const { device, outcome } = await start('video', { microphone: 'ignored' });

  device.allowAtLast();
  await jest.advanceTimersByTimeAsync(0);

  expect(outcome()).toEqual({ open: ['front camera', 'microphone'], missing: null });
});

test('a prompt that is answered after leaving keeps nothing open', async () => {
  const { device, media } = await start('video', { microphone: 'ignored' });
  media.release();

  device.allowAtLast();
  await jest.advanceTimersByTimeAsync(0);

  expect(device.openDevices()).toEqual([]);
});

test('leaving in the middle of a camera switch keeps nothing open', async () => {
  const { device, media } = await start('video');
  const switching = media.switchCamera();
  await Promise.resolve();

  media.release();
  await switching;

  expect(device.openDevices()).toEqual([]);
});

test('turning the camera off frees it', async () => {
  const { device, media } = await start('video');

  await media.setCamera(false);

  expect(device.openDevices()).toEqual(['microphone']);
});

test('the microphone that replaces an unplugged headset stays muted', async () => {
  const { device, media } = await start('voice');
  await media.setMuted(true);

  device.systemStops('microphone');
  await jest.advanceTimersByTimeAsync(0);

  expect(media.store.getState().microphone.track.enabled).toBe(false);
});
