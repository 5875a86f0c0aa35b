import { z } from 'zod/v4';

import { isSlug } from '../links';
import { cleanName, isValidName } from '../names';
import { MAX_SDP_LENGTH } from './limits';

/** A document id. It never holds a slash, so it cannot reach another path. */
export const id = z.string().regex(/^[\w-]{1,128}$/);

/** Chosen by the client and repeated on a retry, so that the server acts once. */
export const requestId = id;

/** Names one install of the app, or one open answer page. */
export const deviceId = id;

export const slug = z.string().refine(isSlug);
export const displayName = z.string().max(400).transform(cleanName).refine(isValidName);
export const email = z.string().trim().toLowerCase().max(254).pipe(z.email());
export const e164 = z.string().regex(/^\+[1-9]\d{2,14}$/);
export const mediaKind = z.enum(['voice', 'video']);
export const sdp = z.string().min(1).max(MAX_SDP_LENGTH);
export const roomToken = z.string().min(1).max(1000);
export const receipt = z.string().min(1).max(32_000);

export const nothing = z.object({});
