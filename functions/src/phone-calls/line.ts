import type { CallRecord, EndReason } from '@farline/common/api/documents';
import type { Firestore, Transaction } from 'firebase-admin/firestore';

import { collectionOf, userData } from '../core/collections';
import { readDocument } from '../core/readDocument';

export interface CallKey {
  userId: string;
  callId: string;
}

/**
 * An account's one phone-network call, from its first ring until it is billed. Only this call
 * can spend the account's credit, so the balance cannot fall while the line is held.
 */
export interface Line extends CallKey {
  /** When the server ends the call, or ended it. */
  dueAt: number;
  /** The hard limit that the carrier is known to hold, counted from answer. */
  limitSeconds: number;
  /** Set once the server has decided to end the call. The carrier may not have heard yet. */
  endReason: EndReason | null;
  /** The device that won an incoming call, even before the carrier has connected it. */
  claimedBy: string | null;
  /** The allowance that an incoming call draws on, as it stood when the call was claimed. */
  allowance: { numberId: string; resetsAt: number; secondsLeft: number } | null;
}

export interface LiveCall {
  line: Line;
  record: CallRecord;
}

export function linesIn(db: Firestore) {
  return collectionOf<Line>(db, 'lines');
}

export function callDocuments(db: Firestore, { userId, callId }: CallKey) {
  return { line: linesIn(db).doc(userId), record: userData(db, userId).calls.doc(callId) };
}

export function newLine(fields: CallKey & Pick<Line, 'dueAt' | 'limitSeconds'>): Line {
  return { endReason: null, claimedBy: null, allowance: null, ...fields };
}

export function readLine(db: Firestore, userId: string, tx?: Transaction) {
  return readDocument(linesIn(db).doc(userId), tx);
}

export async function findLine(db: Firestore, callId: string): Promise<Line | null> {
  const found = await linesIn(db).where('callId', '==', callId).limit(1).get();

  return found.docs[0]?.data() ?? null;
}

/** Null once the call is settled, which is why a late event or task changes nothing. */
export async function readLiveCall(
  db: Firestore,
  key: CallKey,
  tx?: Transaction
): Promise<LiveCall | null> {
  const line = await readLine(db, key.userId, tx);
  if (line?.callId !== key.callId) return null;

  const record = await readDocument(callDocuments(db, key).record, tx);

  return record ? { line, record } : null;
}

/** An incoming call that no device has been connected to. It is never billed. */
export function isUnansweredIncoming(record: CallRecord): boolean {
  return record.direction === 'in' && record.answeredAt === null;
}
