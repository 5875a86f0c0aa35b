import type { FunctionName, ReplyOf } from '@farline/common/api';
import { Refusal, refusalFromDetails } from '@farline/common/api/errors';
import type { CallFunction } from '@farline/common/backend/functionCalls';

import { postCall } from './postCall';

type Envelope<Reply> = { result: Reply } | { error: { details?: unknown; message: string } };

export async function readReply<Name extends FunctionName>(
  request: Promise<Response>
): Promise<ReplyOf<Name>> {
  const envelope = await request
    .then((response) => response.json() as Promise<Envelope<ReplyOf<Name>>>)
    .catch((error: Error) => {
      throw new Refusal(error.name === 'TimeoutError' ? 'timeout' : 'offline');
    });

  if ('error' in envelope) throw refusalFromDetails(envelope.error);

  return envelope.result;
}

export const callAsGuest: CallFunction = (name, request) => readReply(postCall(name, request));
