import { paths } from '@farline/common/api/paths';
import type { Firestore } from 'firebase-admin/firestore';

import { userData } from '../core/collections';
import type { Deps } from '../core/deps';
import type { Handler } from '../core/handlers';
import { requireLiveUser } from '../core/liveUser';
import { refuseAs } from '../core/outage';
import { requireStaysLive, staysLive } from '../core/staysLive';
import type { CarrierEvent } from '../seams/carrier';
import { findRenter, stateOf, type Rental } from './rental';

type Recorded = Extract<CarrierEvent, { type: 'voicemail' }>;

const SHORTEST_RECORDING_MS = 1000;

/** Keeps a repeated event from bringing back a voicemail that its owner deleted. */
function deletionMark(db: Firestore, userId: string, voicemailId: string) {
  return db.doc(`${paths.user(userId)}/deletedVoicemails/${voicemailId}`);
}

/** False when the renter may not have the voicemail, or no longer wants it. */
function keepVoicemail(db: Firestore, rental: Rental, event: Recorded): Promise<boolean> {
  const { userId, numberId } = rental;
  const { calls, voicemails } = userData(db, userId);
  const id = event.callId;

  return db.runTransaction(async (tx) => {
    if ((await tx.get(voicemails.doc(id))).exists) return true;
    if ((await tx.get(deletionMark(db, userId, id))).exists) return false;
    if ((await stateOf(db, tx, rental)) !== 'held') return false;
    if (!(await staysLive(db, tx, userId))) return false;

    // Without a record of the call, it was made to whoever had the number before.
    if (!(await tx.get(calls.doc(id))).exists) return false;

    tx.create(voicemails.doc(id), {
      id,
      numberId,
      fromE164: event.from ?? '',
      durationSec: Math.round(event.durationMs / 1000),
      audioUrl: event.recordingId,
      receivedAt: event.at,
      listened: false,
    });

    return true;
  });
}

/** A recording that gets no voicemail is deleted, since nothing could ever find it again. */
export async function receiveVoicemail({ db, carrier }: Deps, event: Recorded): Promise<void> {
  const rental = event.durationMs >= SHORTEST_RECORDING_MS && (await findRenter(db, event));
  const kept = rental && (await keepVoicemail(db, rental, event));

  if (!kept) await carrier.deleteRecording(event.recordingId);
}

export const markVoicemailListened: Handler<'markVoicemailListened'> = async (
  deps,
  { voicemailId },
  caller
) => {
  const { id: userId } = await requireLiveUser(deps, caller);
  const voicemail = userData(deps.db, userId).voicemails.doc(voicemailId);

  await deps.db.runTransaction(async (tx) => {
    if ((await tx.get(voicemail)).exists) tx.update(voicemail, { listened: true });
  });

  return null;
};

export const deleteVoicemail: Handler<'deleteVoicemail'> = async (deps, request, caller) => {
  const { db, carrier } = deps;
  const { id: userId } = await requireLiveUser(deps, caller);

  const document = userData(db, userId).voicemails.doc(request.voicemailId);
  const voicemail = (await document.get()).data();
  if (!voicemail) return null;

  // The audio goes first: the document is the only way to find it.
  await carrier.deleteRecording(voicemail.audioUrl).catch(refuseAs('carrier-unavailable'));

  await db.runTransaction(async (tx) => {
    await requireStaysLive(db, tx, userId);

    tx.delete(document);
    tx.set(deletionMark(db, userId, voicemail.id), {});
  });

  return null;
};
