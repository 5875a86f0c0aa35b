import { z } from 'zod/v4';

import { receipt } from './fields';

export const creditRequests = {
  topUp: z.object({ receipt }),
};

export interface CreditReplies {
  /** `addedCents` is 0 when this account has already been credited for the receipt. */
  topUp: { addedCents: number; balanceCents: number };
}
