import type { EventDetail } from '@notifee/react-native';

import type { SystemCallHandler } from '../systemCalls';

/** Turns presses into actions, once each: a press that launches the app can be reported twice. */
export function createPressHandler(handler: SystemCallHandler) {
  const handled = new Map<string, Promise<void>>();

  return async ({ notification, pressAction }: EventDetail) => {
    const callId = notification?.data?.callId;
    const type = pressAction?.id;
    if (typeof callId !== 'string' || (type !== 'answer' && type !== 'end')) return;

    const press = `${type} ${callId}`;
    if (!handled.has(press)) handled.set(press, handler({ type, callId }));

    await handled.get(press);
  };
}
