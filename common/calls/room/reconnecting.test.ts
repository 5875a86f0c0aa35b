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

    people[who].moveToNewAddress({ reported });
    await wait(withinMs);

    expect(people.aunt.sees('Grandson')).toBe('front camera');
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

  test('is sent no video meanwhile, so that it resumes with a whole picture', async () => {
    const { aunt } = await dropFor(5000);

    expect(aunt.connections.at(-1).sending('video')).toBeNull();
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
    const { grandson } = await dropFor(15_100);

    expect(grandson.state().ending).toBe('connection-lost');
  });

  test('is gone for the others after 15 seconds', async () => {
    const { aunt } = await dropFor(17_000);

    expect(aunt.state().peers).toEqual([]);
  });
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
