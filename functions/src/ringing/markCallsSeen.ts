import { userData } from '../core/collections';
import type { Handler } from '../core/handlers';
import { requireLiveUser } from '../core/liveUser';
import { settleAll } from '../core/settleAll';

export const markCallsSeen: Handler<'markCallsSeen'> = async (deps, _request, caller) => {
  const user = await requireLiveUser(deps, caller);
  const unseen = await userData(deps.db, user.id).calls.where('seen', '==', false).get();

  await settleAll(unseen.docs, (call) => call.ref.update({ seen: true }));

  return null;
};
