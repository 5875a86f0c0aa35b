import type { Firestore, Query, Transaction } from 'firebase-admin/firestore';

import { userData } from '../core/collections';
import type { Deps } from '../core/deps';
import { settleAll } from '../core/settleAll';
import { readRental, rentalDocuments, RETRY_MS, stateOf, type Rental } from './rental';

export const DELETES_AT_ONCE = 100;

async function deleteAll<Shape>(
  db: Firestore,
  query: Query<Shape>,
  beforeDelete: (document: Shape) => Promise<void> = () => Promise.resolve()
): Promise<void> {
  const nextPage = async () => (await query.limit(DELETES_AT_ONCE).get()).docs;

  for (let page = await nextPage(); page.length > 0; page = await nextPage()) {
    await settleAll(page, (document) => beforeDelete(document.data()));

    const batch = db.batch();
    for (const document of page) batch.delete(document.ref);
    await batch.commit();
  }
}

/** From here on the number takes no call, voicemail or text, and no payment brings it back. */
export function beginRelease({ db, clock }: Deps, tx: Transaction, rental: Rental): void {
  const documents = rentalDocuments(db, rental);

  tx.update(documents.rental, { state: 'releasing', dueAt: clock.now() + RETRY_MS });
  if (rental.state === 'held') tx.update(documents.number, { status: 'expired' });
}

/** Safe to repeat. The rental goes last, so the sweep keeps trying until nothing is left. */
export async function finishRelease({ db, carrier }: Deps, rental: Rental): Promise<void> {
  const { userId, numberId, e164 } = rental;
  const { voicemails, texts, textThreads } = userData(db, userId);

  await carrier.releaseNumber(e164, numberId);
  await deleteAll(db, texts.where('numberId', '==', numberId));
  await deleteAll(db, textThreads.where('numberId', '==', numberId));
  await deleteAll(db, voicemails.where('numberId', '==', numberId), (voicemail) =>
    carrier.deleteRecording(voicemail.audioUrl)
  );

  await db.runTransaction(async (tx) => {
    if ((await stateOf(db, tx, rental)) !== 'releasing') return;

    const documents = rentalDocuments(db, rental);
    const wasHeld = (await tx.get(documents.number)).exists;

    tx.delete(documents.rental);
    if (wasHeld) tx.update(documents.number, { status: 'released' });
  });
}

/** Releases a deleted user's number at once, with its voicemail, recordings and texts. */
export async function releaseNumbersOf(deps: Deps, userId: string): Promise<void> {
  const rental = await deps.db.runTransaction(async (tx) => {
    const found = await readRental(deps.db, userId, tx);
    if (found) beginRelease(deps, tx, found);

    return found;
  });

  if (rental) await finishRelease(deps, rental);
}
