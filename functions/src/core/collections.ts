import type * as documents from '@farline/common/api/documents';
import { paths } from '@farline/common/api/paths';
import type { CollectionReference, DocumentReference, Firestore } from 'firebase-admin/firestore';

/** Only the server or the rules decide these documents' shapes, so their types are trusted. */
export function collectionOf<Shape>(db: Firestore, path: string): CollectionReference<Shape> {
  return db.collection(path) as CollectionReference<Shape>;
}

export function documentOf<Shape>(db: Firestore, path: string): DocumentReference<Shape> {
  return db.doc(path) as DocumentReference<Shape>;
}

export function roomsIn(db: Firestore) {
  return collectionOf<documents.Room>(db, paths.rooms);
}

export function userData(db: Firestore, userId: string) {
  return {
    user: documentOf<documents.User>(db, paths.user(userId)),
    settings: documentOf<documents.Settings>(db, paths.settings(userId)),
    balance: documentOf<documents.Balance>(db, paths.balance(userId)),
    ledger: collectionOf<documents.LedgerEntry>(db, paths.ledger(userId)),
    calls: collectionOf<documents.CallRecord>(db, paths.calls(userId)),
    blocklist: collectionOf<documents.BlockEntry>(db, paths.blocklist(userId)),
    deviceTokens: collectionOf<documents.DeviceToken>(db, paths.deviceTokens(userId)),
    numbers: collectionOf<documents.PhoneNumber>(db, paths.numbers(userId)),
    voicemails: collectionOf<documents.Voicemail>(db, paths.voicemails(userId)),
    texts: collectionOf<documents.InboundText>(db, paths.texts(userId)),
    textThreads: collectionOf<documents.TextThread>(db, paths.textThreads(userId)),
  };
}
