import { createHmac } from 'node:crypto';

import type { IceServer } from '@farline/common/api/seats';

import type { Deps } from '../core/deps';

export const RELAY_BEFORE_JOIN_MS = 5 * 60 * 1000;
export const RELAY_WHILE_SEATED_MS = 24 * 60 * 60 * 1000;

/** Credentials in the TURN REST format, which coturn checks with `static-auth-secret`. */
export function iceServersFor(deps: Deps, lifetimeMs: number): IceServer[] {
  const { iceUrls, turnSecret } = deps.settings();
  if (iceUrls.length === 0) return [];

  const username = `${Math.floor((deps.clock.now() + lifetimeMs) / 1000)}:farline`;
  const credential = createHmac('sha1', turnSecret).update(username).digest('base64');

  return [{ urls: iceUrls, username, credential }];
}
