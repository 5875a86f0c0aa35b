import CallKeep from 'react-native-callkeep';

/** When the other side ends an interrupting call, CallKit leaves ours on hold. */
export async function resumeHeldCall(isOurs: (callId: string) => boolean) {
  const calls = (await CallKeep.getCalls()) ?? [];
  const [call, ...others] = calls.filter(({ hasEnded }) => !hasEnded);
  if (!call?.onHold || others.length > 0) return;

  const callId = call.callUUID.toLowerCase();
  if (isOurs(callId)) CallKeep.setOnHold(callId, false);
}
