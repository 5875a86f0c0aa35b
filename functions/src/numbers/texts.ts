import { FieldValue } from 'firebase-admin/firestore';

import { userData } from '../core/collections';
import type { Deps } from '../core/deps';
import type { Handler } from '../core/handlers';
import { keyedHash } from '../core/hashes';
import { requireLiveUser } from '../core/liveUser';
import { staysLive } from '../core/staysLive';
import type { CarrierEvent } from '../seams/carrier';
import { findRenter, stateOf } from './rental';

type Texted = Extract<CarrierEvent, { type: 'text' }>;

export const MARKS_AT_ONCE = 200;

export async function receiveText(deps: Deps, event: Texted): Promise<void> {
  const { db } = deps;
  const rental = await findRenter(db, event);
  if (!rental) return;

  // Hashed, since a carrier's id or a sender's name may hold what a document id cannot.
  const { userId, numberId } = rental;
  const id = keyedHash(deps.settings().hashKey, 'text', numberId, event.textId);
  const threadId = keyedHash(deps.settings().hashKey, 'thread', numberId, event.from);

  const { texts, textThreads } = userData(db, userId);
  const envelope = { numberId, fromE164: event.from, receivedAt: event.at };

  await db.runTransaction(async (tx) => {
    if ((await tx.get(texts.doc(id))).exists) return;
    if ((await stateOf(db, tx, rental)) !== 'held' || !(await staysLive(db, tx, userId))) return;

    const thread = (await tx.get(textThreads.doc(threadId))).data();
    const cameLate = thread && thread.receivedAt > event.at;
    const latest = cameLate ? thread : { ...envelope, id: threadId, lastBody: event.body };

    tx.create(texts.doc(id), { ...envelope, id, threadId, body: event.body, read: false });
    tx.set(textThreads.doc(threadId), { ...latest, unreadCount: (thread?.unreadCount ?? 0) + 1 });
  });
}

/** Returns how many texts it marked. */
function markSomeRead({ db }: Deps, userId: string, threadId: string): Promise<number> {
  const { texts, textThreads } = userData(db, userId);
  const unread = texts.where('threadId', '==', threadId).where('read', '==', false);

  return db.runTransaction(async (tx) => {
    const page = await tx.get(unread.limit(MARKS_AT_ONCE));
    if (page.empty) return 0;

    for (const text of page.docs) tx.update(text.ref, { read: true });
    tx.update(textThreads.doc(threadId), { unreadCount: FieldValue.increment(-page.size) });

    return page.size;
  });
}

export const markTextsRead: Handler<'markTextsRead'> = async (deps, { threadId }, caller) => {
  const { id: userId } = await requireLiveUser(deps, caller);

  let marked: number;
  do {
    marked = await markSomeRead(deps, userId, threadId);
  } while (marked === MARKS_AT_ONCE);

  return null;
};
