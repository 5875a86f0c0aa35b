import { DeviceEventEmitter, NativeModules } from 'react-native';

import { settle } from '../../../tests/support/native/settle';

const METHODS = ['setupPlayer', 'updateOptions', 'load', 'play', 'pause', 'seekTo', 'reset'];
const VOICEMAIL = { url: 'https://farline.example/voicemail/1', title: 'Test caller' };

/** What the native player was asked to do, as [method, ...arguments]. */
let commands = [];

NativeModules.TrackPlayer = {
  getConstants: () => ({}),
  addListener() {},
  removeListeners() {},
  ...Object.fromEntries(
    METHODS.map((name) => [name, async (...args) => commands.push([name, ...args])])
  ),
};

const { Event, State } = jest.requireActual('react-native-track-player');
const { createPhoneVoicemailPlayer } = jest.requireActual('./phoneVoicemailPlayer');

const commandNames = () => commands.map(([name]) => name);

async function startPlaying() {
  const player = createPhoneVoicemailPlayer();
  const watcher = jest.fn();

  player.watch(watcher);
  await player.play(VOICEMAIL);
  commands = [];

  return { player, watcher };
}

afterEach(() => {
  commands = [];
  Object.values(Event).forEach((event) => DeviceEventEmitter.removeAllListeners(event));
});

test('the first voicemail sets the player up, then plays', async () => {
  await createPhoneVoicemailPlayer().play(VOICEMAIL);

  expect(commandNames()).toEqual(['setupPlayer', 'updateOptions', 'load', 'play']);
});

test('another voicemail replaces it without a second set-up', async () => {
  const { player } = await startPlaying();
  const another = { ...VOICEMAIL, url: 'https://farline.example/voicemail/2' };

  await player.play(another);

  expect(commands).toEqual([['load', another], ['play']]);
});

test("stopping with nothing loaded leaves a call's audio alone", async () => {
  await createPhoneVoicemailPlayer().stop();

  expect(commands).toEqual([]);
});

test('stopping twice gives up the audio once', async () => {
  const { player } = await startPlaying();

  await Promise.all([player.stop(), player.stop()]);

  expect(commands).toEqual([['reset']]);
});

test('a voicemail that is stopped while it loads ends up stopped', async () => {
  const player = createPhoneVoicemailPlayer();

  await Promise.all([player.play(VOICEMAIL), player.stop()]);

  expect(commandNames().at(-1)).toBe('reset');
});

test('reports the position', async () => {
  const { watcher } = await startPlaying();

  DeviceEventEmitter.emit(Event.PlaybackProgressUpdated, { position: 7.5 });

  expect(watcher).toHaveBeenLastCalledWith({ state: 'playing', positionSeconds: 7.5 });
});

test.each([
  [State.Paused, 'paused'],
  [State.Ended, 'finished'],
  [State.Error, 'failed'],
])('reports %s as %s', async (nativeState, state) => {
  const { watcher } = await startPlaying();

  DeviceEventEmitter.emit(Event.PlaybackState, { state: nativeState });

  expect(watcher).toHaveBeenLastCalledWith({ state, positionSeconds: 0 });
});

test('resuming a finished voicemail starts it again', async () => {
  const { player } = await startPlaying();
  DeviceEventEmitter.emit(Event.PlaybackState, { state: State.Ended });

  await player.resume();

  expect(commands).toEqual([['seekTo', 0], ['play']]);
});

test('scrubbing a finished voicemail leaves it paused there', async () => {
  const { player, watcher } = await startPlaying();
  DeviceEventEmitter.emit(Event.PlaybackState, { state: State.Ended });

  await player.seek(12);

  expect(watcher).toHaveBeenLastCalledWith({ state: 'paused', positionSeconds: 12 });
});

test("obeys the lock screen's pause button", async () => {
  await startPlaying();

  DeviceEventEmitter.emit(Event.RemotePause);
  await settle();

  expect(commands).toEqual([['pause']]);
});
