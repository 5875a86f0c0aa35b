import { Platform } from 'react-native';

import { appState } from '../native/appState';
import { callKit } from '../native/callKit';
import { notificationShade } from '../native/notificationShade';

const android = {
  /** Who the full-screen notification says is calling. */
  caller: () => notificationShade.ringing()?.title,
  decline: () => notificationShade.press('Decline'),
  hangUp: () => notificationShade.press('Hang up'),
  holdsCall: () => notificationShade.ongoing() !== undefined,

  // The Answer button also brings the app to the front.
  answer: () => Promise.all([notificationShade.press('Answer'), appState.moveTo('active')]),
};

const callThatIs = (state) => callKit.calls().find((call) => call.state === state);

const ios = {
  caller: () => callThatIs('ringing')?.name,
  decline: () => callKit.end(callThatIs('ringing').callId),
  hangUp: () => callKit.end(callThatIs('connected').callId),
  holdsCall: () => callThatIs('connected') !== undefined,
  answer: () => callKit.answer(callThatIs('ringing').callId),
};

/** The system's own call interface, as a user sees and presses it. */
export const systemScreen = Platform.select({ android, ios });
