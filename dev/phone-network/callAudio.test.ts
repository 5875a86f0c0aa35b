import { createCallAudio } from './callAudio';
import { NO_MEDIA } from './testNumbers';

const FRAME = Buffer.from('sound');

let audio, legs, onLost;

beforeEach(() => {
  jest.useFakeTimers();
  legs = {};
  onLost = jest.fn();

  async function openLeg(offer, listener) {
    legs[offer] = { answer: `answer to ${offer}`, listener, play: jest.fn(), close: jest.fn() };

    return legs[offer];
  }

  audio = createCallAudio({ openLeg, onLost, onSound() {} });
});

afterEach(() => jest.useRealTimers());

const connect = (offer) => audio.connect('call', 'device', offer);

test('a device that has been gone for 15 seconds is lost', async () => {
  await connect('wifi');

  jest.advanceTimersByTime(15_000);

  expect(onLost).toHaveBeenCalledWith('call', 'device');
});

test.each(['onSound', 'onConnectionCheck'])('%s starts the 15 seconds again', async (sign) => {
  await connect('wifi');
  jest.advanceTimersByTime(14_000);

  legs.wifi.listener[sign](FRAME);
  jest.advanceTimersByTime(14_000);

  expect(onLost).not.toHaveBeenCalled();
});

test('a call without media is never lost', async () => {
  await connect(NO_MEDIA);

  jest.advanceTimersByTime(60_000);

  expect(onLost).not.toHaveBeenCalled();
});

test('the silence of a replaced connection does not count', async () => {
  await connect('wifi');
  jest.advanceTimersByTime(14_000);

  await connect('cellular');
  jest.advanceTimersByTime(14_000);

  expect(onLost).not.toHaveBeenCalled();
});

test('a late repeat of an old offer does not take the sound back', async () => {
  await connect('wifi');
  await connect('cellular');

  await connect('wifi');
  audio.play('call', 'device', FRAME);

  expect(legs.cellular.play).toHaveBeenCalledWith(FRAME);
});

test('a connection that opens after its call has ended is closed', async () => {
  await Promise.all([connect('wifi'), audio.release('call')]);

  expect(legs.wifi.close).toHaveBeenCalled();
});
