import { pipeline } from 'node:stream/promises';

import { Refusal } from '@farline/common/api/errors';
import type { Request, RequestHandler, Response } from 'express';
import * as logger from 'firebase-functions/logger';
import { z } from 'zod/v4';

import { userData } from '../core/collections';
import type { Deps } from '../core/deps';
import type { Handler } from '../core/handlers';
import { requireLiveUser } from '../core/liveUser';
import { enforceRateLimit } from '../core/rateLimit';
import { readToken, signToken } from '../core/tokens';
import type { Recording } from '../seams/carrier';

/** Long enough to play the longest voicemail with pauses, since a player fetches as it goes. */
export const ADDRESS_LIFETIME_MS = 10 * 60_000;

const ADDRESSES_PER_MINUTE = { name: 'voicemail-address', most: 60, windowMs: 60_000 };
const PURPOSE = 'voicemail';
const claims = z.object({ userId: z.string(), voicemailId: z.string() });

export const voicemailAddress: Handler<'voicemailAddress'> = async (deps, request, caller) => {
  const { voicemailId } = request;
  const { id: userId } = await requireLiveUser(deps, caller);
  await enforceRateLimit(deps, ADDRESSES_PER_MINUTE, { userId });

  const voicemail = await userData(deps.db, userId).voicemails.doc(voicemailId).get();
  if (!voicemail.exists) throw new Refusal('not-found');

  const token = signToken(deps, PURPOSE, { userId, voicemailId }, ADDRESS_LIFETIME_MS);

  return { url: `${deps.settings().webOrigin}/voicemail/${token}` };
};

/** The voicemail is read again each time, so an address dies with it or with its account. */
async function recordingFor(deps: Deps, token: string): Promise<Recording | null> {
  const owner = readToken(deps, PURPOSE, token, claims);
  if (!owner) return null;

  const data = userData(deps.db, owner.userId);
  const [user, voicemail] = await Promise.all([
    data.user.get(),
    data.voicemails.doc(owner.voicemailId).get(),
  ]);
  const recordingId = voicemail.data()?.audioUrl;
  if (!recordingId || user.data()?.deletedAt !== null) return null;

  return deps.carrier.openRecording(recordingId);
}

async function sendRecording(recording: Recording, request: Request, response: Response) {
  const { size, contentType } = recording;
  const ranges = request.range(size, { combine: true });

  if (ranges === -1) {
    response.set('Content-Range', `bytes */${size}`).sendStatus(416);
    return;
  }

  // HTTP lets a server answer a malformed or multiple range with the whole file.
  const range = Array.isArray(ranges) && ranges.length === 1 ? ranges[0] : undefined;
  const { start, end } = range ?? { start: 0, end: size - 1 };
  const audio = await recording.read(start, end);

  if (range) response.status(206).set('Content-Range', `bytes ${start}-${end}/${size}`);
  response.set({
    'Accept-Ranges': 'bytes',
    'Cache-Control': 'private, no-store',
    'Content-Length': String(end - start + 1),
    'Content-Type': contentType,
  });

  // A player drops its request whenever the listener scrubs, so this is no error of ours.
  await pipeline(audio, response).catch((error: unknown) =>
    logger.debug('A voicemail was not sent to its end', error)
  );
}

/** GET /voicemail/:token */
export function voicemailAudioRoute(deps: Deps): RequestHandler<{ token: string }> {
  return async (request, response) => {
    const recording = await recordingFor(deps, request.params.token);

    if (recording) await sendRecording(recording, request, response);
    else response.sendStatus(404);
  };
}
