import type { IncomingCallPush } from '@farline/common/api/ringing';

import type { CallState, CallSummary, OutsideText, ScriptedCall } from '../phone-network/call';
import type { OutsideCommands } from '../phone-network/outsideCommands';
import { NO_MEDIA } from '../phone-network/testNumbers';
import type { PushCommands } from '../push/pushCommands';
import type { PurchaseOutcome } from '../store/outcomes';
import type { StoreCommands } from '../store/storeCommands';
import type { ClockCommands } from './clockCommands';
import { commandsAt } from './commandClient';

/** A remote control for the stand-in server, for tests and benchmarks. */
export interface StandInControls {
  /** Decides this store account's next purchase only. */
  setNextOutcome(storeAccount: string, outcome: PurchaseOutcome): Promise<void>;
  /** Decides every purchase that has no outcome of its own. */
  setDefaultOutcome(outcome: PurchaseOutcome): Promise<void>;
  /** The account's subscriptions run to the end of their paid time, and do not renew. */
  lapseSubscription(storeAccount: string): Promise<void>;
  setStoreOutage(isDown: boolean): Promise<void>;

  /** Gives the call's id, which is also the id of its call record. */
  dial(call: ScriptedCall): Promise<string>;
  callerHears(callId: string): Promise<CallState>;
  /** Picks up, without audio, a call that rings the outside phone. */
  answer(callId: string): Promise<void>;
  /** Hangs up the outside end of a call. */
  hangUp(callId: string): Promise<void>;
  sendText(text: OutsideText): Promise<void>;
  /** Oldest first. */
  listCalls(): Promise<CallSummary[]>;
  listHeldNumbers(): Promise<string[]>;
  listRecordings(): Promise<string[]>;
  setHardLimit(isOn: boolean): Promise<void>;

  /** Pushes to an install directly, without the functions. */
  pushIncomingCall(installName: string, push: IncomingCallPush): Promise<void>;
  /** Gives an install new tokens, and kills its old ones. */
  refreshPushTokens(installName: string): Promise<void>;

  /** Moves the stand-ins' clock, and waits until the events that came due are delivered. */
  advanceClock(ms: number): Promise<void>;
  /** Waits until the functions have taken every carrier event. Fails if one is given up. */
  eventsDelivered(): Promise<void>;
}

export function createStandInControls(origin: string): StandInControls {
  const server = commandsAt<ClockCommands>(origin);
  const store = commandsAt<StoreCommands>(`${origin}/store`);
  const outside = commandsAt<OutsideCommands>(`${origin}/outside`);
  const pushes = commandsAt<PushCommands>(`${origin}/push`);

  return {
    setNextOutcome: (storeAccount, outcome) => store('setNextOutcome', { storeAccount, outcome }),
    setDefaultOutcome: (outcome) => store('setDefaultOutcome', { outcome }),
    lapseSubscription: (storeAccount) => store('lapse', { storeAccount }),
    setStoreOutage: (isDown) => store('setOutage', { isDown }),

    dial: async (call) => (await outside('dial', { ...call, offer: NO_MEDIA })).callId,
    callerHears: async (callId) => (await outside('describeCall', { callId })).state,
    async answer(callId) {
      await outside('answer', { callId, offer: NO_MEDIA });
    },
    hangUp: (callId) => outside('hangUp', { callId }),
    sendText: (text) => outside('sendText', text),
    listCalls: () => outside('listCalls', {}),
    listHeldNumbers: () => outside('listHeldNumbers', {}),
    listRecordings: () => outside('listRecordings', {}),
    setHardLimit: (isOn) => outside('setHardLimit', { isOn }),

    pushIncomingCall: (installName, push) => pushes('pushIncomingCall', { installName, push }),
    refreshPushTokens: (installName) => pushes('refreshTokens', { installName }),

    advanceClock: (advanceMs) => server('clock', { advanceMs }),
    eventsDelivered: () => server('eventsDelivered', {}),
  };
}
