import { answerPhoneCall } from './answerPhoneCall';
import { endPhoneCall, reconnectPhoneCall, sendDigits } from './controls';
import { placeCall } from './placeCall';
import { quoteRate } from './quoteRate';
import { checkBalance, endCallOnTime, sweepLines } from './timers';

export const handlers = {
  quoteRate,
  placeCall,
  answerPhoneCall,
  reconnectPhoneCall,
  sendDigits,
  endPhoneCall,
};
export const tasks = { checkBalance, debitCall: endCallOnTime };
export const sweeps = [sweepLines];
