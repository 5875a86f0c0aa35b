import { z } from 'zod/v4';

import { displayName, nothing } from './fields';

export const accountRequests = {
  /** Called at every launch. Creates whatever is missing of the user, settings and grant. */
  openAccount: z.object({ displayName }),
  deleteAccount: nothing,
};

export interface AccountReplies {
  openAccount: null;
  deleteAccount: null;
}
