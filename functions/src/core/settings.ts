import { checkSettings } from '@farline/common/appSettings';
import { z } from 'zod/v4';

import type { ServerSettings } from './deps';

const key = z.string().trim().min(32);

const listOf = (item: z.ZodString) =>
  z
    .string()
    .transform((text) => text.split(/[\s,]+/).filter(Boolean))
    .pipe(z.array(item).min(1));

/** The settings that an operator writes in functions/.env.<project>. */
export const publicSettings = z.object({
  ICE_URLS: listOf(z.string().regex(/^(stun|turns?):/, 'Expected a stun:, turn: or turns: URL')),
  APPLE_TEAM_ID: z.string().trim().min(1),
  ANDROID_CERT_FINGERPRINTS: listOf(z.string()),
});

export const secretSettings = z.object({
  SIGNING_KEY: key,
  HASH_KEY: key,
  TURN_SECRET: z.string().trim().min(1),
});

export function readSettings(environment: unknown, webOrigin: string): ServerSettings {
  const settings = checkSettings(
    'the functions’ environment',
    publicSettings.extend(secretSettings.shape),
    environment
  );

  return {
    webOrigin,
    signingKey: settings.SIGNING_KEY,
    hashKey: settings.HASH_KEY,
    iceUrls: settings.ICE_URLS,
    turnSecret: settings.TURN_SECRET,
    appleTeamId: settings.APPLE_TEAM_ID,
    androidCertFingerprints: settings.ANDROID_CERT_FINGERPRINTS,
  };
}
