import type { z } from 'zod/v4';

import { accountRequests, type AccountReplies } from './accounts';
import { creditRequests, type CreditReplies } from './credit';
import { numberRequests, type NumberReplies } from './numbers';
import { phoneCallRequests, type PhoneCallReplies } from './phoneCalls';
import { ringingRequests, type RingingReplies } from './ringing';
import { roomRequests, type RoomReplies } from './rooms';
import { seatRequests, type SeatReplies } from './seats';

/** The schema of every callable function's request, by the function's name. */
export const requestSchemas = {
  ...accountRequests,
  ...roomRequests,
  ...seatRequests,
  ...ringingRequests,
  ...phoneCallRequests,
  ...creditRequests,
  ...numberRequests,
};

type Replies = AccountReplies &
  RoomReplies &
  SeatReplies &
  RingingReplies &
  PhoneCallReplies &
  CreditReplies &
  NumberReplies;

export type FunctionName = keyof typeof requestSchemas;
export type RequestOf<Name extends FunctionName> = z.output<(typeof requestSchemas)[Name]>;
export type ReplyOf<Name extends FunctionName> = Replies[Name];
