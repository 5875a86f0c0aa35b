import { createFakeRoom, roomOfTwo, wait } from '../../../tests/support/calls/fakeRoom';
import { MAX_CHAT_LENGTH } from '../../api/limits';

jest.useFakeTimers();
afterEach(() => jest.clearAllTimers());

describe('joining', () => {
  test('opening a link takes no seat', async () => {
    const room = createFakeRoom();

    await room.open();

    expect(room.seated()).toEqual([]);
  });

  test('pressing Join twice connects once', async () => {
    const room = createFakeRoom();
    const aunt = await room.join('Aunt');
    const { call } = await room.open();

    await Promise.all([call.join({ name: 'Grandson' }), call.join({ name: 'Again' }), wait()]);

    expect(aunt.state().peers).toMatchObject([{ name: 'Grandson', status: 'connected' }]);
  });

  test('eight people who join at once all see each other', async () => {
    const room = createFakeRoom();

    const people = await Promise.all([...'ABCDEFGH'].map((name) => room.join(name)));

    const pictures = people.flatMap(({ state, sees }) =>
      state().peers.map(({ name }) => sees(name))
    );
    expect(pictures).toEqual(Array(56).fill('front camera'));
  });

  test('a Join pressed during a short outage goes through after it', async () => {
    const room = createFakeRoom();
    const { call, setOnline } = await room.open();
    setOnline(false);
    void call.join({ name: 'Aunt' });
    await wait(2000);

    setOnline(true);
    await wait(1000);

    expect(room.seated()).toEqual(['Aunt']);
  });

  test('a room that was deleted meanwhile frees camera and microphone', async () => {
    const { call, host, openDevices } = await createFakeRoom().open();
    host.serverRefuses = 'room-not-found';

    await call.join({ name: 'Aunt' });

    expect(openDevices()).toEqual([]);
  });

  test('a join is announced', async () => {
    const { aunt } = await roomOfTwo();

    expect(aunt.state().announcement).toEqual({ type: 'joined', name: 'Grandson' });
  });

  test('a late joiner sees everyone’s current state', async () => {
    const { room, aunt } = await roomOfTwo();
    await aunt.call.media.setMuted(true);
    await aunt.call.media.setSharing(true);

    const late = await room.join('Uncle');

    expect(late.peer('Aunt')).toMatchObject({ muted: true, video: 'screen' });
  });

  test('a late joiner sees no earlier chat', async () => {
    const { room, aunt } = await roomOfTwo();
    aunt.call.sendChat('Before');
    const late = await room.join('Uncle');

    aunt.call.sendChat('After');
    await wait();

    expect(late.chat()).toEqual(['Aunt: After']);
  });
});

describe('mute holds', () => {
  test('through joining', async () => {
    const room = createFakeRoom();
    const aunt = await room.join('Aunt');
    const { call } = await room.open();
    await call.media.setMuted(true);

    await call.join({ name: 'Grandson' });
    await wait();

    expect([aunt.sees('Grandson'), aunt.hears('Grandson')]).toEqual(['front camera', false]);
  });

  test.each([
    ['switching camera', ({ call }) => call.media.switchCamera(), 'back camera'],
    ['sharing', ({ call }) => call.media.setSharing(true), 'screen'],
    ['reconnecting', (one) => one.moveToNewAddress({ reported: true }), 'front camera'],
  ])('through %s', async (_title, act, picture) => {
    const { aunt, grandson } = await roomOfTwo();
    await grandson.call.media.setMuted(true);

    await act(grandson);
    await wait();

    expect([aunt.sees('Grandson'), aunt.hears('Grandson')]).toEqual([picture, false]);
  });
});

describe.each([
  ['our button', ({ call }) => call.media.setSharing(false)],
  ['the system’s button', ({ systemStops }) => systemStops('screen')],
])('stopping a share by %s', (_title, stopSharing) => {
  test.each([
    ['video', 'front camera'],
    ['voice', null],
  ])('in a %s room restores the camera as it was', async (kind, picture) => {
    const { aunt, grandson } = await roomOfTwo({ kind });
    await grandson.call.media.setSharing(true);

    await stopSharing(grandson);
    await wait();

    expect(aunt.sees('Grandson')).toBe(picture);
  });
});

test('the camera can be turned on in a voice room', async () => {
  const { aunt, grandson } = await roomOfTwo({ kind: 'voice' });

  await aunt.call.media.setCamera(true);
  await wait();

  expect(grandson.sees('Aunt')).toBe('front camera');
});

describe('chat', () => {
  test('a listener can chat', async () => {
    const { room, aunt } = await roomOfTwo();
    const listener = await room.join('Uncle', { microphone: 'refused' });

    listener.call.sendChat('Hello');
    await wait();

    expect(aunt.chat()).toEqual(['Uncle: Hello']);
  });

  test('only the others count a message as unread', async () => {
    const { aunt, grandson } = await roomOfTwo();

    aunt.call.sendChat('Hello');
    await wait();

    expect([aunt.state().unreadChat, grandson.state().unreadChat]).toEqual([0, 1]);
  });

  test('a message that is too long is not sent', async () => {
    const { aunt } = await roomOfTwo();

    aunt.call.sendChat('a'.repeat(MAX_CHAT_LENGTH + 1));

    expect(aunt.chat()).toEqual([]);
  });
});

describe('leaving', () => {
  test('frees camera and microphone at once, with no network', async () => {
    const { aunt } = await roomOfTwo();
    aunt.setOnline(false);

    aunt.call.leave();

    expect(aunt.openDevices()).toEqual([]);
  });

  test('while Join is on its way gives the seat back', async () => {
    const room = createFakeRoom();
    const { call } = await room.open();
    void call.join({ name: 'Aunt' });
    await Promise.resolve();

    call.leave();
    await wait();

    expect(room.seated()).toEqual([]);
  });

  test('while still alone closes the connection that was kept ready', async () => {
    const aunt = await createFakeRoom().join('Aunt');

    aunt.call.leave();

    expect(aunt.connections.map((one) => one.connectionState)).toEqual(['closed', 'closed']);
  });

  test('leaves no timer running', async () => {
    const { aunt, grandson } = await roomOfTwo();

    [aunt, grandson].forEach(({ call }) => call.leave());
    await wait();

    expect(jest.getTimerCount()).toBe(0);
  });

  test('by the first person lets the others talk on', async () => {
    const { room, aunt, grandson } = await roomOfTwo();
    await room.join('Uncle');

    aunt.call.leave();
    await wait();

    expect(grandson.state().peers).toMatchObject([{ name: 'Uncle', status: 'connected' }]);
  });
});

describe('a removed person', () => {
  test('is told so', async () => {
    const { aunt, grandson } = await roomOfTwo();

    await aunt.call.remove(aunt.peer('Grandson').seatId);
    await wait();

    expect(grandson.state().ending).toBe('removed');
  });

  test('is cut off by the others, whatever their own app does', async () => {
    const { aunt } = await roomOfTwo();

    await aunt.call.remove(aunt.peer('Grandson').seatId);
    await wait();

    expect(aunt.connections.at(-1).connectionState).toBe('closed');
  });
});
