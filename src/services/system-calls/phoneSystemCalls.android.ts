import notifee from '@notifee/react-native';
import pLimit from 'p-limit';
import { AppState } from 'react-native';

import Ringer from '../native-modules/NativeRingerAndroid';
import { createPressHandler } from './android/buttonPresses';
import { createCallService } from './android/callService';
import { reportInterruptions } from './android/interruptions';
import { createRinging } from './android/ringing';
import type {
  IncomingSystemCall,
  OngoingSystemCall,
  SystemCallHandler,
  SystemCalls,
} from './systemCalls';

export function createPhoneSystemCalls(): SystemCalls {
  const ringing = createRinging();
  const service = createCallService();

  // Out of order, a notification could appear just after its call was dismissed.
  const inOrder = pLimit(1);

  function listen(handler: SystemCallHandler) {
    const handlePress = createPressHandler(handler);

    notifee.registerForegroundService(service.untilStopped);
    notifee.onForegroundEvent(({ detail }) => void handlePress(detail));
    notifee.onBackgroundEvent(({ detail }) => handlePress(detail));

    // Notifee drops the event of a press that opens the app while JavaScript is still loading.
    void notifee.getInitialNotification().then((press) => handlePress(press ?? {}));

    AppState.addEventListener('change', () => void inOrder(service.showIfInFront));
    reportInterruptions(service.callId, handler);
  }

  async function showIncoming(call: IncomingSystemCall) {
    if (call.ringForMs <= 0 || ringing.has(call.callId) || service.callId() === call.callId) return;

    if (service.callId() === null) await Ringer.ringOverLockScreen(call.ringForMs);
    await ringing.start(call);
  }

  async function showOngoing(call: OngoingSystemCall) {
    await Ringer.stayOverLockScreen();
    await ringing.stop(call.callId);
    await service.update(call);
  }

  async function dismiss(callId: string) {
    if (service.callId() === callId) await service.stop();
    await ringing.stop(callId);
    if (service.callId() !== null) return;

    const stillRingingMs = ringing.remainingMs();
    if (stillRingingMs > 0) await Ringer.ringOverLockScreen(stillRingingMs);
    else await Ringer.leaveLockScreen();
  }

  return {
    drawsRingingScreen: false,
    listen,
    showIncoming: (call) => inOrder(showIncoming, call),
    showOngoing: (call) => inOrder(showOngoing, call),
    dismiss: (callId) => inOrder(dismiss, callId),
  };
}
