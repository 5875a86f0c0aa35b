// Gradle and Xcode run this before a release build, with "android" or "ios".

import { readFile } from 'node:fs/promises';

import { readAppSettings } from '@farline/common/appSettings';

import appSettings from '../app.settings.json';
import { version } from '../package.json';
import { XCODE_SETTINGS_FILE, xcodeSettings } from './phone/xcodeSettings';
import { runScript } from './runScript';

runScript(async () => {
  const settings = readAppSettings(appSettings);
  if (process.argv[2] !== 'ios') return;

  if ((await readFile(XCODE_SETTINGS_FILE, 'utf8')) !== xcodeSettings(settings, version)) {
    throw new Error(
      `${XCODE_SETTINGS_FILE} is out of date. Run \`bundle exec pod install\` in ios/.`
    );
  }
});
