import type { Deps } from '../core/deps';
import { markAbandoned } from '../numbers/abandonedCalls';
import { handleInbound } from '../numbers/handleInbound';
import { receiveText } from '../numbers/texts';
import { receiveVoicemail } from '../numbers/voicemail';
import { findLine } from '../phone-calls/line';
import { markAnswered, markRinging } from '../phone-calls/progress';
import { settleCall } from '../phone-calls/settleCall';
import type { CarrierEvent } from '../seams/carrier';

type Progress = Extract<CarrierEvent, { type: 'ringing' | 'answered' | 'ended' }>;

async function followCall(deps: Deps, event: Progress): Promise<void> {
  // Marked before the look-up, so that an `incoming` handled at this moment cannot slip between.
  if (event.type === 'ended' && event.answeredAt === null) await markAbandoned(deps, event.callId);

  const line = await findLine(deps.db, event.callId);
  if (!line) return;

  if (event.type === 'ringing') await markRinging(deps, line, event.at);
  else if (event.type === 'answered') await markAnswered(deps, line, event.at);
  else await settleCall(deps, line, { ...event, endedAt: event.at });
}

/** Safe for an event that is repeated, late or out of order. If it throws, deliver it again. */
export function handleCarrierEvent(deps: Deps, event: CarrierEvent): Promise<void> {
  switch (event.type) {
    case 'incoming':
      return handleInbound(deps, event);
    case 'voicemail':
      return receiveVoicemail(deps, event);
    case 'text':
      return receiveText(deps, event);
    case 'ringing':
    case 'answered':
    case 'ended':
      return followCall(deps, event);
  }
}
