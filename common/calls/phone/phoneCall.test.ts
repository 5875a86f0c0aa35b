import { createFakeDevice } from '../../../tests/support/calls/fakeDevice';
import { Refusal } from '../../api/errors';
import { postDialSteps } from '../../dialing';
import { createPhoneCall } from './phoneCall';

jest.useFakeTimers();
afterEach(() => jest.clearAllTimers());

const wait = (ms = 0) => jest.advanceTimersByTimeAsync(ms);

function dial({ postDial = '', prompts, replyMs = 50, incoming = false } = {}) {
  const device = createFakeDevice(prompts);
  const requests = [];
  let report;

  const call = createPhoneCall({
    ...device,
    records: { watch: (_id, listener) => void (report = listener) },

    async call(name, request) {
      if (!device.host.online) throw new Refusal('offline');
      requests.push({ name, ...request });
      await new Promise((reply) => setTimeout(reply, replyMs));

      return { callId: 'call', answer: 'answer' };
    },
  });
  void (incoming ? call.answer('call', 'app') : call.place({}, postDialSteps(postDial)));

  return {
    ...device,
    call,
    state: call.store.getState,
    asked: (name) => requests.filter((request) => request.name === name),
    serverSays: (record) => report({ direction: 'out', ringingAt: null, ...record }),
  };
}

async function connect(options?) {
  const line = dial(options);
  await wait(options?.replyMs ?? 100);
  line.serverSays({ status: 'answered' });

  return line;
}

const digitsOf = (line) => line.asked('sendDigits').map(({ digits }) => digits);

test.each([
  [null, 'calling'],
  [1, 'ringing'],
])('with ringingAt %s, the call is %s', async (ringingAt, phase) => {
  const line = dial();
  await wait(100);

  line.serverSays({ status: 'ringing', ringingAt });

  expect(line.state().phase).toBe(phase);
});

test('a refused microphone is named as the reason', async () => {
  const line = dial({ prompts: { microphone: 'refused' } });

  await wait();

  expect(line.state()).toMatchObject({ phase: 'ended', error: 'microphone-needed' });
});

test('hanging up before the server has replied still ends the call there', async () => {
  const line = dial();
  await wait(10);

  line.call.hangUp();
  await wait(100);

  expect(line.asked('endPhoneCall')).toHaveLength(1);
});

test('hanging up with no network frees the microphone at once', async () => {
  const line = await connect();
  line.setOnline(false);

  line.call.hangUp();

  expect(line.openDevices()).toEqual([]);
});

test('an answer that fails here is ended at the server', async () => {
  const line = dial({ incoming: true, prompts: { microphone: 'refused' } });

  await wait(100);

  expect(line.asked('endPhoneCall')).toHaveLength(1);
});

describe('a dropped network', () => {
  test('is made good also when the new one is slow', async () => {
    const line = await connect({ replyMs: 4000 });

    line.moveToNewAddress({ reported: true });
    await wait(20_000);

    expect(line.state()).toMatchObject({ phase: 'talking', reconnecting: false });
  });

  test('that returns within 15 seconds keeps the call', async () => {
    const line = await connect();
    line.setOnline(false);
    await wait(14_000);

    line.setOnline(true);
    await wait(5000);

    expect(line.state()).toMatchObject({ phase: 'talking', reconnecting: false });
  });

  test('ends the call after 15 seconds', async () => {
    const line = await connect();

    line.setOnline(false);
    await wait(15_000);

    expect(line.state()).toMatchObject({ phase: 'ended', error: 'offline' });
  });

  test('does not undo mute', async () => {
    const line = await connect();
    await line.call.media.setMuted(true);

    line.moveToNewAddress({ reported: true });
    await wait(100);

    expect(line.connections[1].transceivers[0].sender.track.enabled).toBe(false);
  });
});

describe('digits', () => {
  test.each([
    [1900, []],
    [2100, ['204']],
  ])('after a comma, by %i ms from the answer, are %j', async (ms, sent) => {
    const line = await connect({ postDial: ',204' });

    await wait(ms);

    expect(digitsOf(line)).toEqual(sent);
  });

  test('after a semicolon wait for a tap', async () => {
    const line = await connect({ postDial: ',1;2#' });

    await wait(10_000);

    expect(digitsOf(line)).toEqual(['1']);
  });

  test('that waited are sent at the tap', async () => {
    const line = await connect({ postDial: ';2#' });

    void line.call.sendHeldDigits();
    await wait(100);

    expect(digitsOf(line)).toEqual(['2#']);
  });

  test('keep their order and sequence numbers through a retry', async () => {
    const line = await connect();
    line.setOnline(false);
    void line.call.sendDigits('1');
    await wait(500);
    void line.call.sendDigits('2');

    line.setOnline(true);
    await wait(2000);

    expect(line.asked('sendDigits')).toMatchObject([
      { sequence: 1, digits: '1' },
      { sequence: 2, digits: '2' },
    ]);
  });
});
