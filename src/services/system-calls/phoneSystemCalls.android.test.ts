import { AndroidForegroundServiceType } from '@notifee/react-native';
import { DeviceEventEmitter } from 'react-native';

import { appState } from '../../../tests/support/native/appState';
import { notificationShade as shade } from '../../../tests/support/native/notificationShade';
import { ringer } from '../../../tests/support/native/ownModules';
import { isPending, settle } from '../../../tests/support/native/settle';
import {
  callId,
  incoming,
  ongoing,
  otherCallId,
} from '../../../tests/support/native/systemCallExamples';
import { createPhoneSystemCalls } from './phoneSystemCalls';

const {
  FOREGROUND_SERVICE_TYPE_MEDIA_PLAYBACK: PLAYBACK,
  FOREGROUND_SERVICE_TYPE_MICROPHONE: MICROPHONE,
  FOREGROUND_SERVICE_TYPE_CAMERA: CAMERA,
} = AndroidForegroundServiceType;

function start(handler = jest.fn(async () => {})) {
  const calls = createPhoneSystemCalls();
  calls.listen(handler);

  return { calls, handler };
}

const changeAudioFocus = (eventText) =>
  DeviceEventEmitter.emit('onAudioFocusChange', { eventText });

test('a ring that began with the app in front keeps it awake in the background', async () => {
  await start().calls.showIncoming(incoming);

  await appState.moveTo('background');

  expect(shade.keepsAppAwake()).toBe(true);
});

test('a call that begins with the app out of sight keeps it awake', async () => {
  await appState.moveTo('background');

  await start().calls.showOngoing(ongoing);

  expect(shade.keepsAppAwake()).toBe(true);
});

describe('a call to a closed app', () => {
  beforeEach(() => appState.moveTo('background'));

  test('rings full screen until its time is up', async () => {
    await start().calls.showIncoming(incoming);

    expect(shade.ringing()).toMatchObject({
      title: 'Grandma',
      android: {
        category: 'call',
        fullScreenAction: { launchActivity: 'default' },
        loopSound: true,
        timeoutAfter: 45_000,
      },
    });
  });

  test('opens the app for Answer but not for Decline', async () => {
    await start().calls.showIncoming(incoming);

    const opening = shade
      .ringing()
      .android.actions.filter(({ pressAction }) => pressAction.launchActivity);
    expect(opening).toMatchObject([{ title: 'Answer' }]);
  });

  test("shows markup in a caller's name as text", async () => {
    await start().calls.showIncoming({ ...incoming, caller: '<b>Mum & Dad' });

    expect(shade.ringing().title).toBe('&lt;b>Mum &amp; Dad');
  });

  test('does not start ringing again when it is reported twice', async () => {
    const { calls } = start();
    await calls.showIncoming(incoming);
    const first = shade.ringing();

    await calls.showIncoming(incoming);

    expect(shade.ringing()).toBe(first);
  });

  test('does not ring when no time is left', async () => {
    await start().calls.showIncoming({ ...incoming, ringForMs: 0 });

    expect(shade.shown()).toEqual([]);
  });

  test.each([
    ['Answer', 'answer'],
    ['Decline', 'end'],
  ])('reports %s from the background handler', async (button, type) => {
    const { calls, handler } = start();
    await calls.showIncoming(incoming);

    await shade.press(button);

    expect(handler.mock.calls).toEqual([[{ type, callId }]]);
  });

  test('keeps the app awake until a press has been handled', async () => {
    const { calls } = start(jest.fn(() => new Promise(() => {})));
    await calls.showIncoming(incoming);

    const backgroundTask = shade.press('Decline');
    await settle();

    expect(await isPending(backgroundTask)).toBe(true);
  });

  test('keeps the app awake while it rings', async () => {
    await start().calls.showIncoming(incoming);
    await settle();

    expect(shade.keepsAppAwake()).toBe(true);
  });

  test('delivers an Answer pressed before the app had started', async () => {
    shade.pressBeforeLaunch('answer', callId);

    const { handler } = start();
    await settle();

    expect(handler.mock.calls).toEqual([[{ type: 'answer', callId }]]);
  });

  test('delivers once an Answer that Notifee reports twice', async () => {
    shade.pressBeforeLaunch('answer', callId);
    const { calls, handler } = start();
    await calls.showIncoming(incoming);

    await shade.press('Answer');

    expect(handler).toHaveBeenCalledTimes(1);
  });

  test('leaves nothing behind when dismissed while it is being shown', async () => {
    const { calls } = start();

    await Promise.all([calls.showIncoming(incoming), calls.dismiss(callId)]);

    expect(shade.shown()).toEqual([]);
  });

  test('stops ringing as soon as it is answered', async () => {
    const { calls } = start();
    await calls.showIncoming(incoming);

    await calls.showOngoing(ongoing);

    expect(shade.shown()).toEqual([]);
  });

  test('starts its service once the app has come to the front', async () => {
    await start().calls.showOngoing(ongoing);

    await appState.moveTo('active');

    expect(shade.ongoing()).toMatchObject({ title: 'Grandma' });
  });
});

describe('an ongoing call', () => {
  test.each([
    [{ microphone: false, camera: false }, [PLAYBACK]],
    [{ microphone: true, camera: false }, [PLAYBACK, MICROPHONE]],
    [{ microphone: true, camera: true }, [PLAYBACK, MICROPHONE, CAMERA]],
  ])('asks only for the service types of %j', async (captured, types) => {
    await start().calls.showOngoing({ ...ongoing, ...captured });

    expect(shade.ongoing().android.foregroundServiceTypes).toEqual(types);
  });

  test('keeps the microphone type after a mute', async () => {
    const { calls } = start();
    await calls.showOngoing(ongoing);

    await calls.showOngoing({ ...ongoing, microphone: false });

    expect(shade.ongoing().android.foregroundServiceTypes).toContain(MICROPHONE);
  });

  test('keeps the app awake in the background', async () => {
    await start().calls.showOngoing(ongoing);

    await appState.moveTo('background');

    expect(shade.keepsAppAwake()).toBe(true);
  });

  test('does not ring for a late push', async () => {
    const { calls } = start();
    await calls.showOngoing(ongoing);

    await calls.showIncoming(incoming);

    expect(shade.ringing()).toBeUndefined();
  });

  test('reports Hang up', async () => {
    const { calls, handler } = start();
    await calls.showOngoing(ongoing);

    await shade.press('Hang up');

    expect(handler.mock.calls).toEqual([[{ type: 'end', callId }]]);
  });

  test('ends its service when dismissed', async () => {
    const { calls } = start();
    await calls.showOngoing(ongoing);

    await calls.dismiss(callId);
    await settle();

    expect({ shown: shade.shown(), awake: shade.keepsAppAwake() }).toEqual({
      shown: [],
      awake: false,
    });
  });

  test('outlives the dismissal of a second caller', async () => {
    const { calls } = start();
    await calls.showOngoing(ongoing);

    await calls.dismiss(otherCallId);

    expect(shade.ongoing()).toBeDefined();
  });

  test('is held for the length of a cellular call', async () => {
    const { calls, handler } = start();
    await calls.showOngoing(ongoing);

    ['AUDIOFOCUS_LOSS_TRANSIENT', 'AUDIOFOCUS_GAIN'].forEach(changeAudioFocus);

    expect(handler.mock.calls.flat()).toEqual([
      { type: 'hold', callId, held: true },
      { type: 'hold', callId, held: false },
    ]);
  });

  test.each(['AUDIOFOCUS_LOSS', 'AUDIOFOCUS_LOSS_TRANSIENT_CAN_DUCK'])(
    'is not held by %s',
    async (focus) => {
      const { calls, handler } = start();
      await calls.showOngoing(ongoing);

      changeAudioFocus(focus);

      expect(handler).not.toHaveBeenCalled();
    }
  );
});

describe('the lock screen', () => {
  test('is covered by a ringing call', async () => {
    await start().calls.showIncoming(incoming);

    expect(ringer.overLockScreen).toBe('while-ringing');
  });

  test('stays covered by a call while a second one rings and ends', async () => {
    const { calls } = start();
    await calls.showOngoing(ongoing);
    await calls.showIncoming({ ...incoming, callId: otherCallId });

    await calls.dismiss(otherCallId);

    expect(ringer.overLockScreen).toBe('during-call');
  });

  test.each([
    ['showIncoming', incoming],
    ['showOngoing', ongoing],
  ])('comes back when the call from %s is dismissed', async (show, call) => {
    const { calls } = start();
    await calls[show](call);

    await calls.dismiss(callId);

    expect(ringer.overLockScreen).toBe('no');
  });
});
