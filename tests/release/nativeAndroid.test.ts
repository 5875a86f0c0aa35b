import path from 'node:path';

import { appRoomLink, roomLink } from '@farline/common/links';
import { LANGUAGES } from '@farline/common/locales/languages';
import { logoPath } from '@farline/common/theme/logo';

import { keyToneFile, WARNING_TONE_FILE } from '@/services/tones/toneFiles';

import { nativeFiles, readText, readXml } from '../support/nativeProjects';

const MAIN = 'android/app/src/main';

const { manifest } = readXml(`${MAIN}/AndroidManifest.xml`);
const { activity, service } = manifest.application;
const buildScript = readText('android/app/build.gradle');
const mainApplication = readText(`${MAIN}/java/app/farline/MainApplication.kt`);

test('the app asks only for the permissions that it uses', () => {
  const asked = manifest['uses-permission'].filter(({ node }) => node !== 'remove');

  expect(asked.map(({ name }) => name.replace('android.permission.', '')).sort()).toEqual([
    'ACCESS_NETWORK_STATE',
    'ACCESS_WIFI_STATE',
    'BLUETOOTH',
    'BLUETOOTH_CONNECT',
    'CAMERA',
    'CHANGE_NETWORK_STATE',
    'FOREGROUND_SERVICE',
    'FOREGROUND_SERVICE_CAMERA',
    'FOREGROUND_SERVICE_MEDIA_PLAYBACK',
    'FOREGROUND_SERVICE_MEDIA_PROJECTION',
    'FOREGROUND_SERVICE_MICROPHONE',
    'INTERNET',
    'MODIFY_AUDIO_SETTINGS',
    'POST_NOTIFICATIONS',
    'RECORD_AUDIO',
    'USE_FULL_SCREEN_INTENT',
    'VIBRATE',
    'WAKE_LOCK',
  ]);
});

test('no hardware is required, so that any tablet can install it', () => {
  expect(manifest['uses-feature'].filter(({ required }) => required !== 'false')).toEqual([]);
});

test("Notifee's service has the types that a call needs", () => {
  expect(service).toMatchObject({
    name: 'app.notifee.core.ForegroundService',
    foregroundServiceType: 'mediaPlayback|microphone|camera',
    replace: 'android:foregroundServiceType',
  });
});

test('the whole app is never shown over the lock screen', () => {
  expect(activity).not.toHaveProperty('showWhenLocked');
});

test('turning the phone does not restart a call screen', () => {
  expect(activity.configChanges.split('|')).toEqual(
    expect.arrayContaining(['orientation', 'screenSize'])
  );
});

test("a room's web link opens the app", () => {
  const { data } = activity['intent-filter'].find(({ autoVerify }) => autoVerify === 'true');

  expect(`${data.scheme}://${data.host}${data.pathPrefix}`).toBe(
    roomLink('https://${linkHost}', '')
  );
});

test('"Open in the app" opens the app', () => {
  const prefixes = activity['intent-filter'].map(({ data }) => `${data?.scheme}://${data?.host}/`);

  expect(prefixes).toContain(appRoomLink(''));
});

test('cleartext is left to the Gradle plugin, which refuses it in a release', () => {
  expect(manifest.application.usesCleartextTraffic).toBe('${usesCleartextTraffic}');
});

test('a release is not signed with the debug key', () => {
  expect(buildScript).toMatch(/release \{\s+signingConfig = signingConfigs\.release\s+\}/);
});

test('a release bundles index.js', () => {
  expect(buildScript).toMatch(/entryFile = .*"index\.js"/);
});

test('a debug build loads the dev entry', () => {
  expect(mainApplication).toContain('jsMainModulePath = "dev/index"');
});

test('screen sharing has its service', () => {
  expect(mainApplication).toContain('enableMediaProjectionService = true');
});

test.each(['ic_notification', 'ic_launcher_foreground'])('%s shows the current logo', (name) => {
  expect(readXml(`${MAIN}/res/drawable/${name}.xml`).vector.group.path.pathData).toBe(logoPath);
});

test('every sound that the app plays is bundled', () => {
  const played = [
    ...Array.from('0123456789*#', keyToneFile),
    WARNING_TONE_FILE,
    'incallmanager_busytone.mp3',
    'incallmanager_ringback.mp3',
  ];

  const bundled = nativeFiles(/res\/raw\//).map((file) => path.basename(file));

  expect(bundled.sort()).toEqual(played.sort());
});

test.each(LANGUAGES.filter((language) => language !== 'en'))(
  'every text exists in %s',
  (language) => {
    const namesIn = (folder) =>
      readXml(`${MAIN}/res/${folder}/strings.xml`)
        .resources.string.filter(({ translatable }) => translatable !== 'false')
        .map(({ name }) => name);

    expect(namesIn(`values-${language}`)).toEqual(namesIn('values'));
  }
);
