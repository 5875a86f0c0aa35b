import { answerAppCall, confirmRinging, endAppCall } from './answering';
import { endAppRing, sweepFreeCalls } from './deadlines';
import { forgetDevice } from './forgetDevice';
import { markCallsSeen } from './markCallsSeen';
import { ringByEmail } from './ringByEmail';
import { checkOwnerRing, ringOwner } from './ringOwner';

export const handlers = {
  ringByEmail,
  ringOwner,
  checkOwnerRing,
  confirmRinging,
  answerAppCall,
  endAppCall,
  markCallsSeen,
  forgetDevice,
};

export const tasks = { endAppRing };

export const sweeps = [sweepFreeCalls];
