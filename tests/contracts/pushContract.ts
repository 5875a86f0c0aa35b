import { randomUUID } from 'node:crypto';

import type { Push } from '@/services/push/push';

import type { PushSender } from '../../functions/src/seams/pushSender';
import { eventually } from '../support/eventually';

/** The push service, as the push contract needs it. */
export interface PushDriver {
  platform: 'android' | 'ios';
  /** The same adapter on a second install. */
  otherInstall: Push;
  /** Makes the service replace the tokens of the install under test. */
  refreshTokens(): Promise<void>;
}

export interface PushUnderTest {
  push: Push;
  sender: PushSender;
  driver: PushDriver;
}

/** What Farline relies on from a push service. `setUp` gives fresh installs for each test. */
export function describePushContract(setUp: () => Promise<PushUnderTest>) {
  describe('Push and its PushSender', () => {
    let push, sender, driver;
    const subscriptions = [];

    beforeEach(async () => {
      ({ push, sender, driver } = await setUp());
    });

    afterEach(() => subscriptions.splice(0).forEach((cancel) => cancel()));

    const aCall = (caller = 'Test caller') => ({ callId: randomUUID(), caller, kind: 'video' });

    const send = (tokens, call) =>
      sender.send({ userId: 'user', platform: driver.platform, ...tokens }, call);

    function listen(subscribe) {
      const received = [];
      const cancel = subscribe(async (message) => void received.push(message));
      subscriptions.push(cancel);

      async function waitFor(count) {
        await eventually(`message ${count}`, () => received.length >= count);

        return received;
      }

      return { received, waitFor, cancel };
    }

    const listenForCalls = (install) => listen((handler) => install.onIncoming(handler));

    async function refreshTokens() {
      const refreshes = listen((handler) => push.onTokenRefresh(handler));
      await driver.refreshTokens();

      return (await refreshes.waitFor(1))[0];
    }

    test('registering again gives the same tokens', async () => {
      const tokens = await push.register();

      expect(await push.register()).toEqual(tokens);
    });

    test('a push to a registered install is reported as sent', async () => {
      expect(await send(await push.register(), aCall())).toBe('sent');
    });

    test.each(['Grandma 👵', '+12025550123', ''])(
      'a call from "%s" arrives whole',
      async (caller) => {
        const calls = listenForCalls(push);
        const call = aCall(caller);

        await send(await push.register(), call);

        expect(await calls.waitFor(1)).toEqual([call]);
      }
    );

    test('a second call arrives after the first', async () => {
      const tokens = await push.register();
      const calls = listenForCalls(push);
      const [first, second] = [aCall(), aCall()];
      await send(tokens, first);
      await calls.waitFor(1);

      await send(tokens, second);

      expect(await calls.waitFor(2)).toEqual([first, second]);
    });

    test('an install gets only its own calls', async () => {
      const calls = listenForCalls(push);
      const own = aCall();

      await send(await driver.otherInstall.register(), aCall());
      await send(await push.register(), own);

      expect(await calls.waitFor(1)).toEqual([own]);
    });

    test('a cancelled handler hears nothing, while another goes on', async () => {
      const [cancelled, kept] = [listenForCalls(push), listenForCalls(push)];

      cancelled.cancel();
      await send(await push.register(), aCall());

      await kept.waitFor(1);
      expect(cancelled.received).toEqual([]);
    });

    test('refreshed tokens reach the install', async () => {
      await push.register();
      const calls = listenForCalls(push);
      const call = aCall();

      await send(await refreshTokens(), call);

      expect(await calls.waitFor(1)).toEqual([call]);
    });

    test('replaced tokens are reported as unregistered', async () => {
      const oldTokens = await push.register();

      await refreshTokens();

      expect(await send(oldTokens, aCall())).toBe('unregistered');
    });
  });
}
