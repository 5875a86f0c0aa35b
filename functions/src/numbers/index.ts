import { endCallOnTime } from '../phone-calls/timers';
import { buyNumber, searchNumbers } from './buyNumber';
import { recordPlan } from './plans';
import { sweepRentals } from './renewal';
import { markTextsRead } from './texts';
import { deleteVoicemail, markVoicemailListened } from './voicemail';
import { voicemailAddress } from './voicemailAudio';

export const handlers = {
  searchNumbers,
  recordPlan,
  buyNumber,
  voicemailAddress,
  markVoicemailListened,
  deleteVoicemail,
  markTextsRead,
};
export const tasks = { endNumberRing: endCallOnTime };
export const sweeps = [sweepRentals];
