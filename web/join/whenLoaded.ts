import type { Mailboxes } from '@farline/common/backend/mailboxes';

/** Mailboxes that can be used while their code is still on its way. */
export function whenLoaded(loading: Promise<Mailboxes>): Mailboxes {
  return {
    watch(mailboxId, listener) {
      const watching = loading.then((mailboxes) => mailboxes.watch(mailboxId, listener));

      return () => void watching.then((cancel) => cancel());
    },

    reconnect: () => loading.then((mailboxes) => mailboxes.reconnect()),
  };
}
