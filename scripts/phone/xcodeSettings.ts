import type { AppSettings } from '@farline/common/appSettings';

import { redirectSchemeOf } from '../../src/services/auth/redirectScheme';

export const XCODE_SETTINGS_FILE = 'ios/Settings.xcconfig';

/** The fallbacks let a debug build run without settings. A release build never reaches them. */
export function xcodeSettings(settings: AppSettings, version: string): string {
  const linkHost = URL.canParse(settings.webOrigin)
    ? new URL(settings.webOrigin).hostname
    : 'farline.invalid';
  const redirectScheme =
    redirectSchemeOf(settings.googleClientIds.ios.trim()) || 'app.farline.oauth';

  return [
    '// Written by `pod install`, from package.json and app.settings.json.',
    `MARKETING_VERSION = ${version}`,
    `FARLINE_LINK_HOST = ${linkHost}`,
    `FARLINE_REDIRECT_SCHEME = ${redirectScheme}`,
    '',
  ].join('\n');
}
