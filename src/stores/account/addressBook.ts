import type { BlockEntry, Contact } from '@farline/common/api/documents';
import { createStore } from 'zustand/vanilla';

import { newId } from '../newId';
import type { Sync } from '../sync/sync';

export type Blockable = { phoneE164: string } | { blockedUserId: string; blockedName: string };

export function blocks(entry: BlockEntry, who: Blockable): boolean {
  return 'phoneE164' in who
    ? entry.phoneE164 === who.phoneE164
    : entry.blockedUserId === who.blockedUserId;
}

/** Contacts and the blocklist. */
export function createAddressBook(sync: Sync, userId: string) {
  const byPhone = createStore(() => ({ contacts: new Map<string | null, Contact>() }));

  sync.contacts.subscribe(({ items }) => {
    const contacts = new Map([...items.values()].map((contact) => [contact.phoneE164, contact]));

    byPhone.setState({ contacts });
  });

  const entriesFor = (who: Blockable) =>
    [...sync.blocklist.getState().items.values()].filter((entry) => blocks(entry, who));

  const removeBlock = ({ id }: BlockEntry) =>
    sync.edit({ collection: 'blocklist', id, change: null });

  return {
    byPhone,
    removeBlock,

    saveContact: (contact: Omit<Contact, 'userId'>) =>
      sync.edit({ collection: 'contacts', id: contact.id, change: { ...contact, userId } }),

    deleteContact: (id: string) => sync.edit({ collection: 'contacts', id, change: null }),

    async block(who: Blockable): Promise<void> {
      if (entriesFor(who).length > 0) return;

      const id = newId();
      const nobody = { phoneE164: null, blockedUserId: null, blockedName: null };
      const change = { id, userId, createdAt: Date.now(), ...nobody, ...who };

      await sync.edit({ collection: 'blocklist', id, change });
    },

    /** Two devices may each have made an entry. */
    async unblock(who: Blockable): Promise<void> {
      await Promise.all(entriesFor(who).map(removeBlock));
    },
  };
}
