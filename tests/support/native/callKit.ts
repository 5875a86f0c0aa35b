import { DeviceEventEmitter } from 'react-native';

import { settle } from './settle';

interface Call {
  callId: string;
  name: string;
  video: boolean;
  muted?: boolean;
  state: 'ringing' | 'dialing' | 'connected' | 'held';
}

const calls = new Map<string, Call>();
const listenedEvents = new Set<string>();
let heldEvents: object[] = [];

/** As in RNCallKeep.m: events wait in a list until JavaScript first listens. */
async function send(name: string, data?: object) {
  if (listenedEvents.size === 0) heldEvents.push({ name, data });
  else void Promise.resolve().then(() => DeviceEventEmitter.emit(name, data));

  await settle();
}

function change(callId: string, changes: Partial<Call>) {
  if (calls.has(callId)) Object.assign(calls.get(callId), changes);
}

function reportIncoming(callId: string, name: string, video: boolean, payload?: object) {
  const error = calls.has(callId) ? 'CallUUIDAlreadyExists' : callKit.refusal;
  if (!error) calls.set(callId, { callId, name, video, state: 'ringing' });

  const fromPushKit = payload ? '1' : '0';

  return send('RNCallKeepDidDisplayIncomingCall', {
    callUUID: callId,
    error,
    errorCode: error,
    fromPushKit,
    payload,
  });
}

function answer(callId: string) {
  change(callId, { state: 'connected' });

  return send('RNCallKeepPerformAnswerCallAction', { callUUID: callId });
}

function hold(callId: string, held: boolean) {
  change(callId, { state: held ? 'held' : 'connected' });

  return send('RNCallKeepDidToggleHoldAction', { callUUID: callId, hold: held });
}

/** iOS's call interface, behind react-native-callkeep. */
export const callKit = {
  calls: () => Array.from(calls.values()),
  answer,
  hold,

  /** Why incoming calls are refused, if they are. */
  refusal: '',

  /** What VoipCalls.swift does with a VoIP push, before JavaScript runs. */
  reportPush: (push: { callId: string; caller: string; kind: string }) =>
    reportIncoming(push.callId, push.caller, push.kind === 'video', push),

  /** Decline or hang up. */
  end(callId: string) {
    calls.delete(callId);

    return send('RNCallKeepPerformEndCallAction', { callUUID: callId });
  },

  mute: (callId: string, muted: boolean) =>
    send('RNCallKeepDidPerformSetMutedCallAction', { callUUID: callId, muted }),
  activateAudio: () => send('RNCallKeepDidActivateAudioSession'),
  deactivateAudio: () => send('RNCallKeepDidDeactivateAudioSession'),
  resetProvider: () => send('RNCallKeepProviderReset'),

  startCellularCall() {
    calls.set('cellular', { callId: 'cellular', name: '', video: false, state: 'connected' });
  },

  nativeModule: {
    addListener: (name: string) => listenedEvents.add(name),
    removeListeners() {},
    _startCallActionEventListenerAdded() {},

    getInitialEvents: async () => heldEvents,
    clearInitialEvents() {
      heldEvents = [];
    },

    displayIncomingCall: (callId, _handle, _handleType, video, name) =>
      reportIncoming(callId, name, video),
    answerIncomingCall: answer,
    setOnHold: hold,
    setMutedCall: (callId, muted) => change(callId, { muted }),
    updateDisplay: (callId, name) => change(callId, { name }),
    reportConnectedOutgoingCallWithUUID: (callId) => change(callId, { state: 'connected' }),
    reportEndCallWithUUID: (callId) => calls.delete(callId),

    // CallKit starts a call some time after it is asked to.
    async startCall(callId, handle, name, _handleType, video) {
      await Promise.resolve();
      calls.set(callId, { callId, name, video, state: 'dialing' });
      await send('RNCallKeepDidReceiveStartCallAction', { callUUID: callId, handle });
    },

    getCalls: async () =>
      callKit.calls().map(({ callId, state }) => ({
        callUUID: callId.toUpperCase(),
        onHold: state === 'held',
        hasEnded: false,
      })),
  },

  reset() {
    listenedEvents.forEach((name) => DeviceEventEmitter.removeAllListeners(name));
    listenedEvents.clear();
    calls.clear();
    callKit.refusal = '';
    heldEvents = [];
  },
};
