import { z } from 'zod/v4';

import type { PhoneNumber, Plan } from './documents';
import { e164, id, receipt } from './fields';

export const numberRequests = {
  searchNumbers: z.object({ areaCode: z.string().max(20) }),
  /** Records a plan's receipt, or renews the number that it already pays for. */
  recordPlan: z.object({ receipt }),
  /** Without a receipt, it uses a recorded plan that has no number yet. */
  buyNumber: z.object({ e164, receipt: receipt.nullable() }),

  voicemailAddress: z.object({ voicemailId: id }),
  markVoicemailListened: z.object({ voicemailId: id }),
  deleteVoicemail: z.object({ voicemailId: id }),
  markTextsRead: z.object({ threadId: id }),
};

export interface NumberReplies {
  /** `paidPlan` is set when the user has paid for a plan and has no number for it yet. */
  searchNumbers: { numbers: string[]; paidPlan: Plan | null };
  recordPlan: null;
  buyNumber: PhoneNumber;

  voicemailAddress: { url: string };
  markVoicemailListened: null;
  deleteVoicemail: null;
  markTextsRead: null;
}
