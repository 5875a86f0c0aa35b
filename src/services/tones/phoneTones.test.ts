import { NativeModules, Platform } from 'react-native';

import { settle } from '../../../tests/support/native/settle';

const player = {
  addListener() {},
  removeListeners() {},
  getDirectories: () => ({ MainBundlePath: '/Farline.app' }),
  prepare: jest.fn((_file, _key, _options, done) => Promise.resolve().then(() => done(null, {}))),
  play: jest.fn((_key, done) => done(true)),
  release: jest.fn(),
  setCategory: jest.fn(),
};
NativeModules.RNSound = player;

const { phoneTones } = jest.requireActual('./phoneTones');

const bundled = (name) => Platform.select({ android: name, ios: `/Farline.app/${name}.wav` });

afterEach(() => jest.clearAllMocks());

test.each([
  ['5', 'tone_5'],
  ['*', 'tone_star'],
  ['#', 'tone_hash'],
])('key %s loads %s from the app', async (key, name) => {
  phoneTones.playKey(key);
  await settle();

  expect(player.prepare.mock.lastCall[0]).toBe(bundled(name));
});

test('a key pressed twice sounds twice', async () => {
  ['5', '5'].forEach(phoneTones.playKey);
  await settle();

  expect(player.play).toHaveBeenCalledTimes(2);
});

test('a sound is released once it has played', async () => {
  phoneTones.playWarning();
  await settle();

  expect(player.release).toHaveBeenCalledTimes(1);
});

test("the call's audio category is left alone", async () => {
  phoneTones.playWarning();
  await settle();

  expect(player.setCategory).not.toHaveBeenCalled();
});
