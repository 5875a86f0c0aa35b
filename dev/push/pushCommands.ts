import { randomUUID } from 'node:crypto';

import { id, mediaKind, nothing } from '@farline/common/api/fields';
import { z } from 'zod/v4';

import type { PushTokens } from '@/services/push/push';

import type { Clock } from '../../functions/src/seams/scheduler';
import { command } from '../stand-ins/commandRoutes';
import type { SavedList } from '../stand-ins/savedList';
import { createInboxes } from './inboxes';

interface Install {
  installName: string;
  tokens: PushTokens;
}

const named = z.object({ installName: z.string().min(1) });
const incomingCall = z.object({ callId: id, caller: z.string(), kind: mediaKind });

const newTokens = (): PushTokens => ({ voipToken: randomUUID(), pushToken: randomUUID() });

/** A push service. Each install of the app fetches its messages, since nothing can wake it. */
export function pushCommands(clock: Clock, installs: SavedList<Install>) {
  const inboxes = createInboxes(clock);

  function findOrAdd(installName: string): Install {
    const known = installs.data.find((install) => install.installName === installName);
    if (known) return known;

    const added = { installName, tokens: newTokens() };
    installs.update((all) => all.push(added));

    return added;
  }

  return {
    register: command(named, ({ installName }) => findOrAdd(installName).tokens),
    collect: command(named.extend({ receivedIds: z.array(id) }), inboxes.collect),

    send: command(
      z.object({ pushToken: z.string(), push: incomingCall }),
      ({ pushToken, push }) => {
        const install = installs.data.find(({ tokens }) => tokens.pushToken === pushToken);
        if (!install) return 'unregistered';

        inboxes.add(install.installName, { type: 'call', push });

        return 'sent';
      }
    ),

    listInstalls: command(nothing, () => installs.data.map((install) => install.installName)),

    pushIncomingCall: command(named.extend({ push: incomingCall }), ({ installName, push }) =>
      inboxes.add(installName, { type: 'call', push })
    ),

    refreshTokens: command(named, ({ installName }) => {
      const install = findOrAdd(installName);

      installs.update(() => {
        install.tokens = newTokens();
      });
      inboxes.add(installName, { type: 'tokens', tokens: install.tokens });
    }),
  };
}

export type PushCommands = ReturnType<typeof pushCommands>;
