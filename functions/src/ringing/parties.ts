import type { CallRecord } from '@farline/common/api/documents';
import { Refusal } from '@farline/common/api/errors';
import type { UserIdentifier } from 'firebase-admin/auth';

import { displayNameOf } from '../accounts/displayName';
import { userData } from '../core/collections';
import type { Deps } from '../core/deps';

/** A user as the other party's call record shows them. */
export type Party = Pick<CallRecord, 'peer' | 'peerName' | 'peerEmailVerified'> & {
  peerUserId: string;
};

export async function findParty(deps: Deps, who: UserIdentifier): Promise<Party> {
  const [login] = (await deps.auth.getUsers([who])).users;
  if (!login) throw new Refusal('no-such-user');

  const [stored, peerName] = await Promise.all([
    userData(deps.db, login.uid).user.get(),
    displayNameOf(deps, login.uid),
  ]);

  const user = stored.data();
  if (!user || user.deletedAt !== null) throw new Refusal('no-such-user');

  return {
    // Auth lets a user change their email, and it is the current one that is verified or not.
    peer: login.email ?? user.email,
    peerName,
    peerUserId: user.id,
    peerEmailVerified: login.emailVerified,
  };
}
