import { Refusal } from '@farline/common/api/errors';
import { e164, id, nothing, sdp } from '@farline/common/api/fields';
import { z } from 'zod/v4';

import { command } from '../stand-ins/commandRoutes';
import type { PhoneNetwork } from './phoneNetwork';

const call = z.object({ callId: id });

/** What the outside phone, the control page and tests ask of the phone network. */
export function outsideCommands(network: PhoneNetwork) {
  const { switchboard, audio, numbers, recordings } = network;

  return {
    dial: command(
      z.object({
        from: e164.nullable(),
        to: e164,
        offer: sdp,
        messageSeconds: z.number().nonnegative().optional(),
      }),
      network.dial
    ),

    answer: command(call.extend({ offer: sdp }), async ({ callId, offer }) => {
      const { direction, farEnd } = switchboard.liveCall(callId);
      if (direction !== 'out' || farEnd !== 'outside-phone') {
        throw new Refusal('not-allowed', 'This call is not ringing the outside phone.');
      }

      const answer = await audio.connect(callId, 'outside', offer);
      switchboard.answer(callId);

      return { callId, answer };
    }),

    hangUp: command(call, ({ callId }) => {
      switchboard.hangUp(callId);
    }),

    decline: command(call, ({ callId }) => switchboard.rejectAsBusy(callId)),

    sendText: command(
      z.object({ from: z.string().min(1), to: e164, body: z.string().min(1) }),
      network.sendText
    ),

    describeCall: command(call, ({ callId }) => {
      const found = switchboard.find(callId);
      if (!found) throw new Refusal('not-found', `The phone network never had call ${callId}.`);

      return found;
    }),

    listCalls: command(nothing, switchboard.list),
    listHeldNumbers: command(nothing, numbers.listHeld),
    listRecordings: command(nothing, recordings.list),

    setHardLimit: command(z.object({ isOn: z.boolean() }), ({ isOn }) =>
      switchboard.setHardLimit(isOn)
    ),
  };
}

export type OutsideCommands = ReturnType<typeof outsideCommands>;
