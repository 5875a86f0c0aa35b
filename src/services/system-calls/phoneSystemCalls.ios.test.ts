import { RTCAudioSession } from 'react-native-webrtc';

import { appState } from '../../../tests/support/native/appState';
import { callKit } from '../../../tests/support/native/callKit';
import { backgroundTasks } from '../../../tests/support/native/ownModules';
import { settle } from '../../../tests/support/native/settle';
import { callId, incoming, ongoing } from '../../../tests/support/native/systemCallExamples';
import { createPhoneSystemCalls } from './phoneSystemCalls';

jest.mock('react-native-webrtc', () => ({
  RTCAudioSession: { audioSessionDidActivate: jest.fn(), audioSessionDidDeactivate: jest.fn() },
}));
jest.useFakeTimers();

const push = { callId, caller: '+14155550123', kind: 'voice' };

async function start(handler = jest.fn(async () => {})) {
  const calls = createPhoneSystemCalls();
  calls.listen(handler);
  await settle();

  return { calls, handler };
}

async function startInCall() {
  const started = await start();
  await started.calls.showOngoing(ongoing);
  await settle();

  return started;
}

afterEach(() => {
  jest.clearAllTimers();
  jest.clearAllMocks();
});

test('muting in the app mutes in CallKit', async () => {
  const { calls } = await startInCall();

  await calls.showOngoing({ ...ongoing, muted: true });

  expect(callKit.calls()).toMatchObject([{ muted: true }]);
});

describe('an incoming call', () => {
  test('that a Focus silences is left to the app to show', async () => {
    const { calls } = await start();
    callKit.refusal = 'FilteredByDoNotDisturb';

    await expect(calls.showIncoming(incoming)).rejects.toThrow('did not show');
  });

  test('rings in CallKit', async () => {
    const { calls } = await start();

    await calls.showIncoming(incoming);

    expect(callKit.calls()).toEqual([{ callId, name: 'Grandma', video: true, state: 'ringing' }]);
  });

  test("that a push has reported takes the app's name for the caller", async () => {
    await callKit.reportPush(push);
    const { calls } = await start();

    await calls.showIncoming(incoming);

    expect(callKit.calls()).toMatchObject([{ callId, name: 'Grandma' }]);
  });

  test('stops ringing when its time is up', async () => {
    const { calls } = await start();
    await calls.showIncoming(incoming);

    jest.advanceTimersByTime(incoming.ringForMs);

    expect(callKit.calls()).toEqual([]);
  });

  test('outlasts its ring time once answered', async () => {
    const { calls } = await start();
    await calls.showIncoming(incoming);
    await callKit.answer(callId);

    jest.advanceTimersByTime(incoming.ringForMs);

    expect(callKit.calls()).toMatchObject([{ state: 'connected' }]);
  });

  test.each(['answer', 'end'])('reports %s', async (type) => {
    const { calls, handler } = await start();
    await calls.showIncoming(incoming);

    await callKit[type](callId);

    expect(handler.mock.calls).toEqual([[{ type, callId }]]);
  });

  test.each(['answer', 'end'])('reports an %s from before JavaScript started', async (type) => {
    await callKit.reportPush(push);
    await callKit[type](callId);

    const { handler } = await start();

    expect(handler.mock.calls).toEqual([[{ type, callId }]]);
  });

  test('does not ring again after an early Decline', async () => {
    await callKit.reportPush(push);
    await callKit.end(callId);
    const { calls } = await start();

    await calls.showIncoming(incoming);

    expect(callKit.calls()).toEqual([]);
  });

  test('is answered in CallKit when it is answered in the app', async () => {
    const { calls } = await start();
    await calls.showIncoming(incoming);

    await calls.showOngoing(ongoing);

    expect(callKit.calls()).toMatchObject([{ state: 'connected' }]);
  });

  test('does not report an answer that came from the app', async () => {
    const { calls, handler } = await start();
    await calls.showIncoming(incoming);

    await calls.showOngoing(ongoing);
    await settle();

    expect(handler).not.toHaveBeenCalled();
  });

  test.each([
    ['keeps the app awake while a Decline is being handled', new Promise(() => {}), 1],
    ['lets the app sleep once a Decline has been handled', Promise.resolve(), 0],
  ])('%s', async (_title, handling, runningTasks) => {
    const { calls } = await start(jest.fn(() => handling));
    await calls.showIncoming(incoming);

    await callKit.end(callId);

    expect(backgroundTasks.running).toBe(runningTasks);
  });
});

describe('an ongoing call', () => {
  test('that never rang is started in CallKit', async () => {
    await startInCall();

    expect(callKit.calls()).toEqual([
      { callId, name: 'Grandma', video: false, state: 'connected' },
    ]);
  });

  test('is removed when dismissed', async () => {
    const { calls } = await startInCall();

    await calls.dismiss(callId);

    expect(callKit.calls()).toEqual([]);
  });

  test('is removed when dismissed before CallKit has started it', async () => {
    const { calls } = await start();

    await Promise.all([calls.showOngoing(ongoing), calls.dismiss(callId), settle()]);

    expect(callKit.calls()).toEqual([]);
  });

  test("reports CallKit's mute button", async () => {
    const { handler } = await startInCall();

    await callKit.mute(callId, true);

    expect(handler.mock.calls).toEqual([[{ type: 'mute', callId, muted: true }]]);
  });

  test('is held by a cellular call', async () => {
    const { handler } = await startInCall();

    await callKit.hold(callId, true);

    expect(handler.mock.calls).toEqual([[{ type: 'hold', callId, held: true }]]);
  });

  test('resumes when the user returns after the cellular call', async () => {
    const { handler } = await startInCall();
    await callKit.hold(callId, true);

    await appState.moveTo('active');

    expect(handler).toHaveBeenLastCalledWith({ type: 'hold', callId, held: false });
  });

  test('stays held when the user returns during the cellular call', async () => {
    const { handler } = await startInCall();
    callKit.startCellularCall();
    await callKit.hold(callId, true);

    await appState.moveTo('active');

    expect(handler).toHaveBeenLastCalledWith({ type: 'hold', callId, held: true });
  });

  test('ends when CallKit resets', async () => {
    const { handler } = await startInCall();

    await callKit.resetProvider();

    expect(handler.mock.calls).toEqual([[{ type: 'end', callId }]]);
  });
});

describe('WebRTC', () => {
  test.each([
    ['activateAudio', 'audioSessionDidActivate'],
    ['deactivateAudio', 'audioSessionDidDeactivate'],
  ])("hears of CallKit's %s", async (change, method) => {
    await start();

    await callKit[change]();

    expect(RTCAudioSession[method]).toHaveBeenCalledTimes(1);
  });

  test('hears of audio that was activated before JavaScript started', async () => {
    await callKit.activateAudio();

    await start();

    expect(RTCAudioSession.audioSessionDidActivate).toHaveBeenCalledTimes(1);
  });
});
