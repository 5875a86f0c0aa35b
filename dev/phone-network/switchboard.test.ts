import { createMovableClock } from '../clock/movableClock';
import { createSwitchboard, RING_TIMEOUT_MS, TEST_NUMBER_DELAY_MS } from './switchboard';
import { TEST_NUMBERS } from './testNumbers';

const START = Date.UTC(2030, 0, 15);
const ANSWERED_AT = START + TEST_NUMBER_DELAY_MS;
const HOUR = 3_600_000;

let clock, events, switchboard;

beforeEach(() => {
  jest.useFakeTimers({ now: START });
  clock = createMovableClock();
  events = [];
  switchboard = createSwitchboard({
    clock,
    emit: (event) => events.push(event),
    onStateChange() {},
  });
});

afterEach(() => jest.useRealTimers());

const place = (to) => switchboard.place({ callId: 'call', from: null, to }, 120);
const receive = () =>
  switchboard.receive({ callId: 'call', from: null, to: '+14155550100' }, 'script');
const theCall = () => switchboard.find('call');

test.each(['echo', 'echoInFrance'])(
  'a jump stamps each event of an %s call with its own time',
  async (name) => {
    place(TEST_NUMBERS[name]);

    await clock.advance(HOUR);

    expect(events).toMatchObject([
      { type: 'ringing', at: START },
      { type: 'answered', at: ANSWERED_AT },
      { type: 'ended', at: ANSWERED_AT + 120_000, reason: 'time-limit' },
    ]);
  }
);

test('a call that nobody answers gives up after a minute', async () => {
  place(TEST_NUMBERS.noAnswer);

  await clock.advance(HOUR);

  expect(theCall().outcome).toEqual({
    answeredAt: null,
    endedAt: START + RING_TIMEOUT_MS,
    reason: 'no-answer',
  });
});

test('any other number rings the outside phone', async () => {
  place('+442079460123');

  await clock.advance(10_000);

  expect(theCall()).toMatchObject({ farEnd: 'outside-phone', state: 'ringing' });
});

test('a call hung up while it rings is not answered afterwards', async () => {
  place(TEST_NUMBERS.echo);

  switchboard.hangUp('call');
  await clock.advance(HOUR);

  expect(events.map((event) => event.type)).toEqual(['ringing', 'ended']);
});

test('a limit raised while the call rings holds once it is answered', async () => {
  place(TEST_NUMBERS.echo);

  switchboard.setLimit('call', 600);
  await clock.advance(HOUR);

  expect(theCall().outcome.endedAt).toBe(ANSWERED_AT + 600_000);
});

test('a repeated answer does not undo a raised limit', () => {
  receive();
  switchboard.answer('call', 60);
  switchboard.setLimit('call', 600);

  switchboard.answer('call', 60);

  expect(theCall().limitSeconds).toBe(600);
});

test('with the hard limit off, a call outlasts its limit', async () => {
  switchboard.setHardLimit(false);
  place(TEST_NUMBERS.echo);

  await clock.advance(HOUR);

  expect(theCall().state).toBe('talking');
});

test('turning the hard limit back on ends an overdue call now', async () => {
  switchboard.setHardLimit(false);
  place(TEST_NUMBERS.echo);
  await clock.advance(HOUR);

  switchboard.setHardLimit(true);
  await clock.advance(0);

  expect(theCall().outcome).toMatchObject({ reason: 'time-limit', endedAt: START + HOUR });
});

test('an answered call cannot be sent to voicemail', () => {
  receive();
  switchboard.answer('call', 60);

  switchboard.sendToVoicemail('call', 180);

  expect(theCall().state).toBe('talking');
});

test('a caller in voicemail cannot be answered', () => {
  receive();

  switchboard.sendToVoicemail('call', 180);

  expect(() => switchboard.answer('call', 60)).toThrow('The call has ended.');
});

test('voicemail ends unanswered at its longest length', async () => {
  receive();
  switchboard.sendToVoicemail('call', 180);

  await clock.advance(HOUR);

  expect(theCall().outcome).toMatchObject({ answeredAt: null, endedAt: START + 180_000 });
});
