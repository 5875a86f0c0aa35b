import { createFakeRoom, roomOfTwo, wait } from '../../../tests/support/calls/fakeRoom';
import { connectionNotice, tileNotice } from './notices';

jest.useFakeTimers();
afterEach(() => jest.clearAllTimers());

// The aunt answered their connection, and the grandson offered it.
describe.each(['aunt', 'grandson'])('when the %s’s address changes', (who) => {
  test.each([
    ['reported', true, 200],
    ['unreported', false, 2000],
  ])('%s, the picture comes back', async (_title, reported, withinMs) => {
    const people = await roomOfTwo();
    await wait(5000);

    people[who].moveToNewAddress({ reported });
    await wait(withinMs);

    expect(people.aunt.sees('Grandson')).toBe('front camera');
  });

  test('a restart that is slow to work is not set back by another', async () => {
    const people = await roomOfTwo();
    const offers = jest.spyOn(people.grandson.connections[0], 'createOffer');
    people.aunt.host.firewalled = true;

    people[who].moveToNewAddress({ reported: true });
    await wait(2400);

    expect(offers).toHaveBeenCalledTimes(1);
  });
});

describe('someone whose network drops', () => {
  async function dropFor(ms) {
    const people = await roomOfTwo();

    people.grandson.setOnline(false);
    await wait(ms);

    return people;
  }

  test('sees “Reconnecting”', async () => {
    const { grandson } = await dropFor(14_000);

    expect(connectionNotice(grandson.state())).toBe('reconnecting');
  });

  test('shows as reconnecting to the others', async () => {
    const { aunt } = await dropFor(14_000);

    expect(tileNotice(aunt.peer('Grandson'))).toBe('reconnecting');
  });

  test('has the video to them started afresh when it returns', async () => {
    const { aunt, grandson } = await dropFor(5000);
    const { sender } = aunt.connections.at(-1).transceivers[1];
    const states = [];
    sender.setParameters = async ({ encodings }) => states.push(encodings[0].active ? 'on' : 'off');

    grandson.setOnline(true);
    await wait(1000);

    expect(states.join(', ')).toContain('off, on');
  });

  test('stays in the call if it returns within 15 seconds', async () => {
    const { aunt, grandson } = await dropFor(14_000);

    grandson.setOnline(true);
    await wait(20_000);

    expect(aunt.sees('Grandson')).toBe('front camera');
  });

  test('keeps the call’s timer running', async () => {
    const { grandson } = await dropFor(5000);
    const { talkingSince } = grandson.state();

    grandson.setOnline(true);
    await wait(2000);

    expect(grandson.state()).toMatchObject({ talkingSince, reconnecting: false });
  });

  test('has the call ended after 15 seconds', async () => {
    const { grandson } = await dropFor(17_000);

    expect(grandson.state().ending).toBe('connection-lost');
  });

  test('is gone for the others after 15 seconds', async () => {
    const { aunt } = await dropFor(17_000);

    expect(aunt.state().peers).toEqual([]);
  });
});

test('someone who vanished just after renewing does not seem to join again', async () => {
  const { room, aunt } = await roomOfTwo();
  await wait(5000);
  const uncle = await room.join('Uncle');
  await wait(31_000);

  uncle.setOnline(false);
  await wait(30_000);

  expect(aunt.peer('Uncle')).toBeUndefined();
});

test('a short stall gets its 15 seconds, also when the server has long been out of reach', async () => {
  const { aunt, grandson } = await roomOfTwo();
  grandson.host.serverRefuses = 'offline';
  await wait(50_000);

  aunt.host.firewalled = true;
  await wait(5000);

  expect(grandson.state().phase).toBe('joined');
});

describe('two people with no path between them', () => {
  async function joinBehindFirewall() {
    const room = createFakeRoom();
    const aunt = await room.join('Aunt');
    aunt.host.firewalled = true;

    const grandson = await room.join('Grandson');
    await wait(15_000);

    return { aunt, grandson };
  }

  test('are told so on their tiles', async () => {
    const { aunt, grandson } = await joinBehindFirewall();

    const notices = [aunt.peer('Grandson'), grandson.peer('Aunt')].map(tileNotice);

    expect(notices).toEqual(['cannotConnect', 'cannotConnect']);
  });

  test('connect once a path opens', async () => {
    const { aunt } = await joinBehindFirewall();

    aunt.host.firewalled = false;
    await wait(20_000);

    expect(aunt.peer('Grandson').status).toBe('connected');
  });
});
