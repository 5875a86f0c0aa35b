import { createSecretKey } from 'node:crypto';

import jwt from 'jsonwebtoken';
import type { z } from 'zod/v4';

import type { Deps } from './deps';

const keyOf = (deps: Deps) => createSecretKey(deps.settings().signingKey, 'utf8');

/** The purpose keeps a token for one job from being accepted for another. */
export function signToken(deps: Deps, purpose: string, claims: object, lifetimeMs: number): string {
  const exp = Math.ceil((deps.clock.now() + lifetimeMs) / 1000);

  return jwt.sign({ ...claims, exp }, keyOf(deps), { audience: purpose, noTimestamp: true });
}

/** Null for a token that is forged, expired or meant for something else. */
export function readToken<Claims>(
  deps: Deps,
  purpose: string,
  token: string,
  claims: z.ZodType<Claims>
): Claims | null {
  try {
    return claims.parse(
      jwt.verify(token, keyOf(deps), {
        algorithms: ['HS256'],
        audience: purpose,
        clockTimestamp: deps.clock.now() / 1000,
      })
    );
  } catch {
    return null;
  }
}
