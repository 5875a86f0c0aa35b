import type { Auth } from 'firebase-admin/auth';
import type { Firestore } from 'firebase-admin/firestore';

import type { Carrier } from '../seams/carrier';
import type { PushSender } from '../seams/pushSender';
import type { ReceiptVerifier } from '../seams/receiptVerifier';
import type { Clock, Scheduler } from '../seams/scheduler';

export interface ServerSettings {
  /** The web function's public address, without a trailing slash. */
  webOrigin: string;
  /** Signs what is short-lived, such as room tokens and voicemail addresses. */
  signingKey: string;
  /** Keys the hashes that outlive an account, so it must never change. */
  hashKey: string;
  /** `stun:`, `turn:` and `turns:` addresses. */
  iceUrls: string[];
  turnSecret: string;
  appleTeamId: string;
  androidCertFingerprints: string[];
}

/** What an entry point hands to the functions. */
export interface Deps {
  db: Firestore;
  auth: Auth;
  clock: Clock;
  scheduler: Scheduler;
  carrier: Carrier;
  receipts: ReceiptVerifier;
  push: PushSender;
  /** The folder of built web pages. */
  pagesDirectory: string;
  /** A function, because Firebase reveals secrets only once a request is being served. */
  settings(): ServerSettings;
}
