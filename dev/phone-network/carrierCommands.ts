import { e164, id, sdp } from '@farline/common/api/fields';
import { z } from 'zod/v4';

import { command } from '../stand-ins/commandRoutes';
import type { PhoneNetwork } from './phoneNetwork';

const call = z.object({ callId: id });
const rental = z.object({ e164, rentalId: z.string().min(1) });
const seconds = z.number().nonnegative();

/** What the functions ask of the phone network, through `createDevCarrier`. */
export function carrierCommands({ switchboard, audio, numbers, recordings }: PhoneNetwork) {
  function connectDevice(callId: string, offer: string) {
    return audio.connect(switchboard.liveCall(callId).callId, 'device', offer);
  }

  return {
    placeCall: command(
      call.extend({ to: e164, from: e164.nullable(), offer: sdp, limitSeconds: seconds }),
      async ({ offer, limitSeconds, ...parties }) => {
        const answer = await audio.connect(parties.callId, 'device', offer);
        switchboard.place(parties, limitSeconds);

        return { answer };
      }
    ),

    answerCall: command(
      call.extend({ offer: sdp, limitSeconds: seconds }),
      async ({ callId, offer, limitSeconds }) => {
        const answer = await connectDevice(callId, offer);

        return { answer, answeredAt: switchboard.answer(callId, limitSeconds) };
      }
    ),

    reconnect: command(call.extend({ offer: sdp }), async ({ callId, offer }) => ({
      answer: await connectDevice(callId, offer),
    })),

    setLimit: command(call.extend({ limitSeconds: seconds }), ({ callId, limitSeconds }) =>
      switchboard.setLimit(callId, limitSeconds)
    ),

    sendDigits: command(
      call.extend({ sequence: z.int(), digits: z.string() }),
      ({ callId, sequence, digits }) => switchboard.playDigits(callId, sequence, digits)
    ),

    hangUp: command(call, ({ callId }) => switchboard.hangUp(callId)),
    rejectAsBusy: command(call, ({ callId }) => switchboard.rejectAsBusy(callId)),

    sendToVoicemail: command(call.extend({ maxSeconds: seconds }), ({ callId, maxSeconds }) =>
      switchboard.sendToVoicemail(callId, maxSeconds)
    ),

    searchNumbers: command(z.object({ areaCode: z.string() }), ({ areaCode }) =>
      numbers.search(areaCode)
    ),

    takeNumber: command(rental, numbers.take),
    releaseNumber: command(rental, numbers.release),

    deleteRecording: command(z.object({ recordingId: id }), ({ recordingId }) =>
      recordings.delete(recordingId)
    ),
  };
}

export type CarrierCommands = ReturnType<typeof carrierCommands>;
