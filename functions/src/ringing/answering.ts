import { Refusal } from '@farline/common/api/errors';

import type { Handler } from '../core/handlers';
import { requireLiveUser } from '../core/liveUser';
import { changeFreeCall } from './changeFreeCall';
import { endingBy } from './finishFreeCall';
import { answered } from './transitions';

export const confirmRinging: Handler<'confirmRinging'> = async (deps, { callId }, caller) => {
  const user = await requireLiveUser(deps, caller);
  const ringingAt = deps.clock.now();

  await changeFreeCall(deps, user.id, callId, (call) =>
    call.direction === 'in' && call.ringingAt === null
      ? (record) => ({ ...record, ringingAt })
      : null
  );

  return null;
};

export const answerAppCall: Handler<'answerAppCall'> = async (deps, request, caller) => {
  const { callId, deviceId } = request;
  const user = await requireLiveUser(deps, caller);

  const call = await changeFreeCall(deps, user.id, callId, ({ direction, status }) =>
    direction === 'in' && status === 'ringing' ? answered(deps.clock.now(), deviceId) : null
  );

  if (call?.status !== 'answered') throw new Refusal('call-ended');
  if (call.answeredBy !== deviceId) throw new Refusal('answered-elsewhere');

  return null;
};

export const endAppCall: Handler<'endAppCall'> = async (deps, { callId, deviceId }, caller) => {
  const user = await requireLiveUser(deps, caller);

  await changeFreeCall(deps, user.id, callId, (call) => {
    // A late Decline on one device must not hang up the call that another device took.
    const takenElsewhere = call.answeredBy !== null && call.answeredBy !== deviceId;

    return takenElsewhere ? null : endingBy(call, deps.clock.now());
  });

  return null;
};
