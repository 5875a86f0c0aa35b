// The Podfile runs this.

import { writeFile } from 'node:fs/promises';

import appSettings from '../app.settings.json';
import { version } from '../package.json';
import { XCODE_SETTINGS_FILE, xcodeSettings } from './phone/xcodeSettings';
import { runScript } from './runScript';

runScript(() => writeFile(XCODE_SETTINGS_FILE, xcodeSettings(appSettings, version)));
