import { AppState } from 'react-native';
import CallKeep, { CONSTANTS } from 'react-native-callkeep';

import BackgroundTask from '../native-modules/NativeBackgroundTaskIOS';
import { listenToCallKit } from './ios/callKitEvents';
import { resumeHeldCall } from './ios/resumeHeldCall';
import type {
  IncomingSystemCall,
  SystemCallAction,
  SystemCallHandler,
  SystemCalls,
} from './systemCalls';

const { REMOTE_ENDED, UNANSWERED } = CONSTANTS.END_CALL_REASONS;

const ABILITIES = {
  ios: {
    supportsHolding: true,
    supportsDTMF: false,
    supportsGrouping: false,
    supportsUngrouping: false,
  },
};

/** CallKit itself is set up natively, in VoipCalls.swift, so that a push can ring before this runs. */
export function createPhoneSystemCalls(): SystemCalls {
  const calls = new Map<string, 'ringing' | 'ongoing' | 'ended'>();
  const ringTimers = new Map<string, ReturnType<typeof setTimeout>>();
  const awaitingDisplay = new Map<string, (shown: boolean) => void>();
  let mutedCallId: string | null = null;

  function listen(handler: SystemCallHandler) {
    // iOS suspends a background app once its call ends, before a Decline could reach the server.
    function report(action: SystemCallAction) {
      BackgroundTask.begin();
      void handler(action).finally(() => BackgroundTask.end());
    }

    function reportEnd(callId: string) {
      if (calls.get(callId) === 'ended') return;

      calls.set(callId, 'ended');
      report({ type: 'end', callId });
    }

    listenToCallKit({
      onDisplayed({ callUUID, error, errorCode }) {
        awaitingDisplay.get(callUUID)?.(!error || errorCode === 'CallUUIDAlreadyExists');
        awaitingDisplay.delete(callUUID);

        if (!error && !calls.has(callUUID)) calls.set(callUUID, 'ringing');
      },

      onStarted({ callUUID, handle }) {
        if (!callUUID) return;

        CallKeep.updateDisplay(callUUID, handle, handle, ABILITIES);
        CallKeep.reportConnectedOutgoingCallWithUUID(callUUID);

        // CallKit ignores the end of a call that it has not started yet.
        if (!calls.has(callUUID)) CallKeep.reportEndCallWithUUID(callUUID, REMOTE_ENDED);
      },

      onAnswer({ callUUID }) {
        // An answer given inside the app comes back from CallKit too.
        if (calls.get(callUUID) === 'ongoing') return;

        calls.set(callUUID, 'ongoing');
        report({ type: 'answer', callId: callUUID });
      },

      onMute({ callUUID, muted }) {
        mutedCallId = muted ? callUUID : null;
        report({ type: 'mute', callId: callUUID, muted });
      },

      onEnd: ({ callUUID }) => reportEnd(callUUID),
      onHold: ({ callUUID, hold }) => report({ type: 'hold', callId: callUUID, held: hold }),
      onReset: () => Array.from(calls.keys()).forEach(reportEnd),
    });

    AppState.addEventListener('change', (state) => {
      if (state === 'active') void resumeHeldCall((callId) => calls.has(callId));
    });
  }

  function remove(callId: string, reason: number) {
    clearTimeout(ringTimers.get(callId));
    ringTimers.delete(callId);
    calls.delete(callId);
    CallKeep.reportEndCallWithUUID(callId, reason);
  }

  /** Ends the ring even if the network drops and the server's word never arrives. */
  function limitRing(callId: string, ringForMs: number) {
    function giveUp() {
      if (calls.get(callId) === 'ringing') remove(callId, UNANSWERED);
    }

    if (!ringTimers.has(callId)) ringTimers.set(callId, setTimeout(giveUp, ringForMs));
  }

  /** Rejects if CallKit will not ring, as under a Focus, so that the app can show the call. */
  async function display({ callId, caller, kind }: IncomingSystemCall): Promise<void> {
    const outcome = new Promise<boolean>((resolve) => awaitingDisplay.set(callId, resolve));

    calls.set(callId, 'ringing');
    CallKeep.displayIncomingCall(callId, caller, caller, 'generic', kind === 'video', ABILITIES);
    if (await outcome) return;

    calls.delete(callId);
    throw new Error('CallKit did not show the call');
  }

  return {
    drawsRingingScreen: true,
    listen,

    async showIncoming(call) {
      const { callId, caller, ringForMs } = call;

      limitRing(callId, ringForMs);
      if (!calls.has(callId)) await display(call);

      // A push carries a bare number, where the app may know a contact's name.
      CallKeep.updateDisplay(callId, caller, caller, ABILITIES);
    },

    showOngoing({ callId, title, camera, muted }) {
      const state = calls.get(callId);

      if (state !== 'ended') calls.set(callId, 'ongoing');
      if (state === 'ringing') CallKeep.answerIncomingCall(callId);
      if (state === undefined) CallKeep.startCall(callId, title, title, 'generic', camera);

      if (state === 'ongoing' && muted !== (mutedCallId === callId)) {
        mutedCallId = muted ? callId : null;
        CallKeep.setMutedCall(callId, muted);
      }

      return Promise.resolve();
    },

    dismiss(callId) {
      remove(callId, REMOTE_ENDED);

      return Promise.resolve();
    },
  };
}
