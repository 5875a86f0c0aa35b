import type * as documents from '@farline/common/api/documents';
import type { CallRecords } from '@farline/common/backend/callRecords';
import type { CallFunction } from '@farline/common/backend/functionCalls';
import type { Mailboxes } from '@farline/common/backend/mailboxes';
import type { Cancel } from '@farline/common/cancel';

export const PAGE_SIZE = 30;

/** A list that only the server writes, newest first. */
export interface ListSource<Item> {
  watchFirstPage(listener: (items: Item[]) => void, onError: () => void): Cancel;
  readPageAfter(last: Item): Promise<Item[]>;
}

/** The documents that their owner edits, by collection. */
export interface Synced {
  contacts: documents.Contact;
  blocklist: documents.BlockEntry;
  settings: documents.Settings;
}

export type SyncedName = keyof Synced;

export interface Edit<Name extends SyncedName = SyncedName> {
  collection: Name;
  id: string;
  /** Null deletes the document. */
  change: Partial<Synced[Name]> | null;
}

export interface Version<Item> {
  id: string;
  /** Null for a deleted document. */
  item: Item | null;
  updatedAt: number;
}

export interface SyncSource {
  watchChanges<Name extends SyncedName>(
    collection: Name,
    since: number,
    listener: (versions: Version<Synced[Name]>[]) => void
  ): Cancel;
  /** Gives the document as it is afterwards. Refuses with `not-allowed` if a retry cannot help. */
  write<Name extends SyncedName>(edit: Edit<Name>): Promise<Version<Synced[Name]>>;
}

/** One user's documents. Listeners report only what the server has said. */
export interface UserRecords {
  calls: CallRecords;
  sync: SyncSource;

  rooms: ListSource<documents.Room>;
  recents: ListSource<documents.CallRecord>;
  ledger: ListSource<documents.LedgerEntry>;
  voicemails: ListSource<documents.Voicemail>;
  textThreads: ListSource<documents.TextThread>;
  textsIn(threadId: string): ListSource<documents.InboundText>;

  watchBalance(listener: (cents: number) => void): Cancel;
  watchNumber(listener: (number: documents.PhoneNumber | null) => void): Cancel;
  watchUnseenCalls(listener: (count: number) => void): Cancel;

  setDeviceToken(deviceId: string, token: documents.DeviceToken): Promise<void>;
}

export interface Backend {
  call: CallFunction;
  mailboxes: Mailboxes;
  recordsOf(userId: string): UserRecords;
}
