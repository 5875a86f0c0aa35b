import type { User } from '@farline/common/api/documents';
import { Refusal } from '@farline/common/api/errors';

import { userData } from './collections';
import type { Deps } from './deps';
import type { Caller, Identity } from './handlers';

export function requireIdentity(caller: Caller): Identity {
  if (!caller.identity) throw new Refusal('signed-out');

  return caller.identity;
}

/** A deleted user's token stays valid for up to an hour, so the token alone is not enough. */
export async function requireLiveUser({ db }: Deps, caller: Caller): Promise<User> {
  const user = (await userData(db, requireIdentity(caller).userId).user.get()).data();
  if (!user || user.deletedAt !== null) throw new Refusal('account-deleted');

  return user;
}
