import { xcodeSettings } from './xcodeSettings';

const settingsWith = (webOrigin, ios) => ({
  webOrigin,
  firebase: { projectId: '', apiKey: '' },
  googleClientIds: { android: '', ios },
});

const valuesOf = (settings) => xcodeSettings(settings, '1.2.3').trim().split('\n').slice(1);

test("takes the link host and Google's redirect scheme from pasted settings", () => {
  const settings = settingsWith(' https://call.example.com/ ', '1-abc.apps.googleusercontent.com ');

  expect(valuesOf(settings)).toEqual([
    'MARKETING_VERSION = 1.2.3',
    'FARLINE_LINK_HOST = call.example.com',
    'FARLINE_REDIRECT_SCHEME = com.googleusercontent.apps.1-abc',
  ]);
});

test('gives a debug build usable values when the settings are empty', () => {
  expect(valuesOf(settingsWith('', ''))).toEqual([
    'MARKETING_VERSION = 1.2.3',
    'FARLINE_LINK_HOST = farline.invalid',
    'FARLINE_REDIRECT_SCHEME = app.farline.oauth',
  ]);
});
