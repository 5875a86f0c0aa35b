import type { PhoneNumber } from '@farline/common/api/documents';
import type { Quote } from '@farline/common/api/phoneCalls';
import { createStore } from 'zustand/vanilla';

import type { SignedInUser } from '@/services/auth/auth';
import type { Edit, ListSource } from '@/services/backend/backend';

import type { Shell } from '../shell';
import { createCache } from '../sync/cache';
import { createPagedList } from '../sync/pagedList';
import { createSync } from '../sync/sync';
import { createAddressBook } from './addressBook';
import { createPreferences } from './preferences';

interface Overview {
  /** Whether the server has ever confirmed the account. Until then, the rules refuse its reads. */
  opened: boolean;
  /** Null until known. */
  balanceCents: number | null;
  rental: { number: PhoneNumber | null } | null;
  unseenCalls: number;
  /** A phone call on this device that has not been seen to end. */
  unfinishedCallId: string | null;
}

export type DatedQuote = Quote & { quotedAt: number };

interface DialerMemory {
  region: string;
  /** The rates last seen, newest first. */
  quotes: DatedQuote[];
}

/** Kept outside the tab, because other screens open it with a number filled in. */
interface PhoneTab {
  segment: 'keypad' | 'recents' | 'voicemail';
  typed: string;
}

/** A signed-in user's data as this device last saw it. Nothing here waits for the network. */
export async function loadAccount({ services, t, toast }: Shell, user: SignedInUser) {
  const cache = createCache(services.storage, `users/${user.id}`);
  const records = services.backend.recordsOf(user.id);

  const reportRefusal = ({ collection }: Edit) => toast(t(`sync.refused.${collection}`), 'error');
  const sync = createSync(records.sync, cache, reportRefusal);

  const cachedList = <Item extends { id: string }>(name: string, source: ListSource<Item>) =>
    createPagedList(source, cache.store<{ items: Item[] | null }>(name, { items: null }));

  const account = {
    userId: user.id,
    cache,
    records,
    sync,
    preferences: createPreferences(sync, user, t('settings.defaultName')),
    addressBook: createAddressBook(sync, user.id),

    overview: cache.store<Overview>('overview', {
      opened: false,
      balanceCents: null,
      rental: null,
      unseenCalls: 0,
      unfinishedCallId: null,
    }),
    dialer: cache.store<DialerMemory>('dialer', { region: services.locale.country, quotes: [] }),
    phoneTab: createStore<PhoneTab>(() => ({ segment: 'keypad', typed: '' })),
    pushes: createStore(() => ({ available: true })),

    lists: {
      rooms: cachedList('rooms', records.rooms),
      recents: cachedList('recents', records.recents),
      ledger: cachedList('ledger', records.ledger),
      voicemails: cachedList('voicemails', records.voicemails),
      textThreads: cachedList('textThreads', records.textThreads),
    },
  };

  await cache.loaded();

  return account;
}

export type Account = Awaited<ReturnType<typeof loadAccount>>;
