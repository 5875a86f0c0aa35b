import { randomBytes } from 'node:crypto';

import { paths } from '@farline/common/api/paths';
import type { RoomSignal } from '@farline/common/api/seats';
import { FieldValue, Timestamp } from 'firebase-admin/firestore';

import { collectionOf } from '../core/collections';
import type { Deps } from '../core/deps';
import { keyedHash } from '../core/hashes';
import type { Seat } from './seats';

const MAILBOX_LIFETIME_MS = 10 * 60 * 1000;

interface Mailbox {
  expiresAt: Timestamp;
  /** A mailbox serves one seat. */
  used: boolean;
}

export function mailboxAt({ db }: Deps, mailboxId: string) {
  return collectionOf<Mailbox>(db, 'mailboxes').doc(mailboxId);
}

export function freshExpiry({ clock }: Deps) {
  return { expiresAt: Timestamp.fromMillis(clock.now() + MAILBOX_LIFETIME_MS) };
}

export async function openMailbox(deps: Deps): Promise<string> {
  const mailboxId = randomBytes(16).toString('hex');
  await mailboxAt(deps, mailboxId).create({ used: false, ...freshExpiry(deps) });

  return mailboxId;
}

export interface Letter {
  to: Seat;
  /** Absent when the server itself speaks. */
  from?: Seat;
  signal: RoomSignal;
}

/** Lets a deleted account's signals be found, without showing its id to those who read them. */
export function senderTag(deps: Deps, userId: string): string {
  return keyedHash(deps.settings().signingKey, 'signal sender', userId);
}

/** A letter's document, ready to be written alone or in a transaction. */
export function stamp(deps: Deps, { to, from, signal }: Letter) {
  const sender = from?.visit ? senderTag(deps, from.visit.userId) : null;

  return {
    ref: deps.db.collection(paths.signals(to.mailboxId)).doc(),
    data: { signal, sender, order: FieldValue.serverTimestamp(), ...freshExpiry(deps) },
  };
}
