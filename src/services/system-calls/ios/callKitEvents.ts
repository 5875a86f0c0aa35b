import CallKeep, { type EventsPayload, type InitialEvents } from 'react-native-callkeep';
import { RTCAudioSession } from 'react-native-webrtc';

export interface CallKitListeners {
  onDisplayed(event: EventsPayload['didDisplayIncomingCall']): void;
  onStarted(event: EventsPayload['didReceiveStartCallAction']): void;
  onAnswer(event: EventsPayload['answerCall']): void;
  onEnd(event: EventsPayload['endCall']): void;
  onMute(event: EventsPayload['didPerformSetMutedCallAction']): void;
  onHold(event: EventsPayload['didToggleHoldCallAction']): void;
  onReset(): void;
}

const activateAudio = () => RTCAudioSession.audioSessionDidActivate();
const deactivateAudio = () => RTCAudioSession.audioSessionDidDeactivate();

function replay(event: InitialEvents[number], listeners: CallKitListeners) {
  switch (event.name) {
    case 'RNCallKeepDidDisplayIncomingCall':
      return listeners.onDisplayed(event.data);
    case 'RNCallKeepPerformAnswerCallAction':
      return listeners.onAnswer(event.data);
    case 'RNCallKeepPerformEndCallAction':
      return listeners.onEnd(event.data);
    case 'RNCallKeepDidPerformSetMutedCallAction':
      return listeners.onMute(event.data);
    case 'RNCallKeepDidToggleHoldAction':
      return listeners.onHold(event.data);
    case 'RNCallKeepDidActivateAudioSession':
      return activateAudio();
    case 'RNCallKeepDidDeactivateAudioSession':
      return deactivateAudio();
  }
}

/** Delivers CallKit's events, those from before JavaScript started too, and tells WebRTC of its audio. */
export function listenToCallKit(listeners: CallKitListeners) {
  CallKeep.addEventListener('didDisplayIncomingCall', listeners.onDisplayed);
  CallKeep.addEventListener('didReceiveStartCallAction', listeners.onStarted);
  CallKeep.addEventListener('answerCall', listeners.onAnswer);
  CallKeep.addEventListener('endCall', listeners.onEnd);
  CallKeep.addEventListener('didPerformSetMutedCallAction', listeners.onMute);
  CallKeep.addEventListener('didToggleHoldCallAction', listeners.onHold);
  CallKeep.addEventListener('didResetProvider', listeners.onReset);
  CallKeep.addEventListener('didActivateAudioSession', activateAudio);
  CallKeep.addEventListener('didDeactivateAudioSession', deactivateAudio);

  // `didLoadWithEvents` holds the same events, but is missed if anything else listened first.
  void CallKeep.getInitialEvents().then((events) => {
    CallKeep.clearInitialEvents();
    events.forEach((event) => replay(event, listeners));
  });
}
