import type { Plan } from '@farline/common/api/documents';
import type { Firestore, Transaction } from 'firebase-admin/firestore';

import { collectionOf, userData } from '../core/collections';
import { readDocument } from '../core/readDocument';

/** How long the sweep leaves a rental alone after an attempt that may fail. */
export const RETRY_MS = 60_000;

export interface PaidTime {
  plan: Plan;
  paidUntil: number;
}

/** An account's one number at the carrier, from before it is taken until after its release. */
export interface Rental {
  userId: string;
  /** The id of the user's PhoneNumber, and the rental's id at the carrier. */
  numberId: string;
  e164: string;
  /** Stored before the carrier is told, so that the sweep can finish what an outage stops. */
  state: 'taking' | 'held' | 'releasing';
  since: number;
  firstPeriod: PaidTime;
  /** When the sweep next looks at it. */
  dueAt: number;
}

export function rentalsIn(db: Firestore) {
  return collectionOf<Rental>(db, 'rentals');
}

export function rentalDocuments(db: Firestore, { userId, numberId }: Rental) {
  return { rental: rentalsIn(db).doc(userId), number: userData(db, userId).numbers.doc(numberId) };
}

export function readRental(db: Firestore, userId: string, tx?: Transaction) {
  return readDocument(rentalsIn(db).doc(userId), tx);
}

/** The rental's state as the transaction sees it. Null once it is gone. */
export async function stateOf(db: Firestore, tx: Transaction, rental: Rental) {
  const current = await readRental(db, rental.userId, tx);

  return current?.numberId === rental.numberId ? current.state : null;
}

/** The user's number, if it works: it is active or in grace. */
export async function readHeldNumber(db: Firestore, tx: Transaction, userId: string) {
  const rental = await readRental(db, userId, tx);
  if (rental?.state !== 'held') return null;

  return readDocument(rentalDocuments(db, rental).number, tx);
}

export async function callerIdOf(db: Firestore, userId: string): Promise<string | null> {
  const rental = await readRental(db, userId);

  return rental?.state === 'held' ? rental.e164 : null;
}

/** Whom an event is for. One from before the rental began was meant for an earlier renter. */
export async function findRenter(db: Firestore, event: { to: string; at: number }) {
  const held = rentalsIn(db).where('e164', '==', event.to).where('state', '==', 'held');
  const rental = (await held.limit(1).get()).docs[0]?.data();

  return rental && rental.since <= event.at ? rental : null;
}
