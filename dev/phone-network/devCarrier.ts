import { Readable } from 'node:stream';

import type { Carrier, CarrierEvent, Recording } from '../../functions/src/seams/carrier';
import { commandsAt } from '../stand-ins/commandClient';
import type { CarrierCommands } from './carrierCommands';
import { isSignatureOf, SIGNATURE_HEADER } from './eventSignature';

function requireSuccess(response: Response) {
  if (!response.ok) throw new Error(`${response.url} answered ${response.status}`);
}

async function openRecordingAt(url: string): Promise<Recording | null> {
  const head = await fetch(url, { method: 'HEAD' });
  if (head.status === 404) return null;
  requireSuccess(head);

  return {
    contentType: 'audio/wav',
    size: Number(head.headers.get('content-length')),

    async read(start, end) {
      const part = await fetch(url, { headers: { range: `bytes=${start}-${end}` } });
      requireSuccess(part);

      return Readable.from(Buffer.from(await part.arrayBuffer()));
    },
  };
}

/** The `Carrier` of the stand-in phone network at this origin. */
export function createDevCarrier(origin: string): Carrier {
  const ask = commandsAt<CarrierCommands>(`${origin}/carrier`);

  return {
    available: true,

    placeCall: (call) => ask('placeCall', call),
    answerCall: (callId, offer, limitSeconds) => ask('answerCall', { callId, offer, limitSeconds }),
    reconnect: (callId, offer) => ask('reconnect', { callId, offer }),
    setLimit: (callId, limitSeconds) => ask('setLimit', { callId, limitSeconds }),
    sendDigits: (callId, sequence, digits) => ask('sendDigits', { callId, sequence, digits }),
    hangUp: (callId) => ask('hangUp', { callId }),
    rejectAsBusy: (callId) => ask('rejectAsBusy', { callId }),
    sendToVoicemail: (callId, maxSeconds) => ask('sendToVoicemail', { callId, maxSeconds }),

    searchNumbers: (areaCode) => ask('searchNumbers', { areaCode }),
    takeNumber: (e164, rentalId) => ask('takeNumber', { e164, rentalId }),
    releaseNumber: (e164, rentalId) => ask('releaseNumber', { e164, rentalId }),

    openRecording: (recordingId) =>
      openRecordingAt(`${origin}/recordings/${encodeURIComponent(recordingId)}.wav`),
    deleteRecording: (recordingId) => ask('deleteRecording', { recordingId }),

    verifyEvent(body, headers) {
      if (!isSignatureOf(body, String(headers[SIGNATURE_HEADER]))) return null;

      return JSON.parse(body.toString()) as CarrierEvent;
    },
  };
}
