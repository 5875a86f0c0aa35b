import { readAppSettings } from './appSettings';

const complete = {
  webOrigin: 'https://call.example.com',
  firebase: { projectId: 'project', apiKey: 'key' },
  googleClientIds: { android: 'android', ios: 'ios' },
};

test('a missing setting is named', () => {
  const settings = { ...complete, firebase: { projectId: 'project', apiKey: '' } };

  expect(() => readAppSettings(settings)).toThrow('firebase.apiKey');
});

test('a cleartext address is refused', () => {
  const settings = { ...complete, webOrigin: 'http://call.example.com' };

  expect(() => readAppSettings(settings)).toThrow('webOrigin');
});

test('an address may be pasted with its trailing slash', () => {
  const settings = { ...complete, webOrigin: ' https://call.example.com/ ' };

  expect(readAppSettings(settings)).toEqual(complete);
});
