import { readSettings } from './settings';

const ENVIRONMENT = {
  ICE_URLS: 'stun:relay.example.com, turn:relay.example.com?transport=tcp',
  APPLE_TEAM_ID: 'TEAM123456',
  ANDROID_CERT_FINGERPRINTS: 'AA:BB',
  SIGNING_KEY: 's'.repeat(32),
  HASH_KEY: 'h'.repeat(32),
  TURN_SECRET: 'secret',
};

test.each(Object.keys(ENVIRONMENT))('a missing %s is named', (name) => {
  expect(() => readSettings({ ...ENVIRONMENT, [name]: undefined }, '')).toThrow(name);
});

test('a list may have spaces after its commas', () => {
  expect(readSettings(ENVIRONMENT, '').iceUrls).toEqual([
    'stun:relay.example.com',
    'turn:relay.example.com?transport=tcp',
  ]);
});
