import { buffer } from 'node:stream/consumers';

import { milliseconds } from 'date-fns/milliseconds';
import { WaveFile } from 'wavefile';

import { startStandInRig } from '../../tests/contracts/standInRig';
import { createDevCarrier } from '../phone-network/devCarrier';
import { NO_MEDIA, SOLD_OUT_AREA_CODE, TEST_NUMBERS } from '../phone-network/testNumbers';
import { createDevPush } from '../push/devPush';
import { createDevBilling } from '../store/devBilling';

const RENTED = '+14155550100';

let rig, controls, carrier, billing, nextWebhookStatus;

beforeEach(async () => {
  nextWebhookStatus = jest.fn().mockResolvedValue(200);
  rig = await startStandInRig(nextWebhookStatus);
  controls = rig.controls;
  carrier = createDevCarrier(rig.origin);
  billing = createDevBilling(rig.origin, 'buyer');
});

afterEach(() => jest.restoreAllMocks());

const place = (to) =>
  carrier.placeCall({ callId: 'call', to, from: null, offer: NO_MEDIA, limitSeconds: 60 });

async function leaveVoicemail(messageSeconds) {
  await carrier.takeNumber(RENTED, 'rental');
  const callId = await controls.dial({ from: null, to: RENTED, messageSeconds });
  await carrier.sendToVoicemail(callId, 180);

  return callId;
}

describe('the phone network', () => {
  test('a command replies while the functions are too busy to take its event', async () => {
    nextWebhookStatus.mockReturnValue(new Promise(() => {}));

    expect(await place(TEST_NUMBERS.echo)).toEqual({ answer: NO_MEDIA });
  });

  test('moving the clock replies once the events that came due are delivered', async () => {
    await place(TEST_NUMBERS.echo);

    await controls.advanceClock(61_000);

    const types = rig.webhooks.map(({ body }) => JSON.parse(body).type);
    expect(types.sort()).toEqual(['answered', 'ended', 'ringing']);
  });

  test('the clock cannot go back', async () => {
    await expect(controls.advanceClock(-1)).rejects.toThrow('advanceMs');
  });

  test('a script can answer for the outside phone', async () => {
    await place('+442079460123');

    await controls.answer('call');

    expect(await controls.callerHears('call')).toBe('talking');
  });

  test('a scripted message of 20 seconds has sound in each of them', async () => {
    await leaveVoicemail(20);

    const recording = await carrier.openRecording((await controls.listRecordings())[0]);
    const wave = new WaveFile(await buffer(await recording.read(0, recording.size - 1)));

    const loudSeconds = new Set();
    wave.getSamples().forEach((sample, index) => {
      if (sample > 4000) loudSeconds.add(Math.floor(index / wave.fmt.sampleRate));
    });
    expect(loudSeconds.size).toBe(20);
  });

  test('a caller who says nothing to voicemail leaves no recording', async () => {
    const callId = await leaveVoicemail(undefined);

    await controls.hangUp(callId);

    expect(await controls.listRecordings()).toEqual([]);
  });

  test('a released number is out of service', async () => {
    await carrier.takeNumber(RENTED, 'rental');

    await carrier.releaseNumber(RENTED, 'rental');

    await expect(controls.dial({ from: null, to: RENTED })).rejects.toThrow('not in service');
  });

  test('a test number cannot be rented', async () => {
    expect(await carrier.takeNumber(TEST_NUMBERS.echo, 'rental')).toBe(false);
  });

  test('one area code has no numbers', async () => {
    expect(await carrier.searchNumbers(SOLD_OUT_AREA_CODE)).toEqual([]);
  });
});

describe('the store', () => {
  test("an account's own outcome beats the default, for one purchase", async () => {
    await controls.setDefaultOutcome('cancel');
    await controls.setNextOutcome('buyer', 'succeed');

    const purchases = [await billing.purchase('credit_500'), await billing.purchase('credit_500')];

    expect(purchases).toMatchObject([{ productId: 'credit_500' }, null]);
  });

  test("an account does not restore another's purchases", async () => {
    await createDevBilling(rig.origin, 'another buyer').purchase('credit_500');

    expect(await billing.restore()).toEqual([]);
  });

  test.each([
    ['number_monthly', 27, 1],
    ['number_monthly', 32, 0],
    ['number_yearly', 364, 1],
    ['number_yearly', 367, 0],
  ])('a lapsed %s, %i days on, leaves %i to restore', async (productId, days, count) => {
    await billing.purchase(productId);
    await controls.lapseSubscription('buyer');

    await controls.advanceClock(milliseconds({ days }));

    expect(await billing.restore()).toHaveLength(count);
  });
});

describe('pushes', () => {
  const pushCall = (callId) =>
    controls.pushIncomingCall('phone', { callId, caller: 'Test caller', kind: 'voice' });

  const nextPush = () =>
    new Promise((resolve) => {
      const cancel = createDevPush(rig.origin, 'phone').onIncoming(async (push) => {
        cancel();
        resolve(push);
      });
    });

  test('a push waits for an app that starts while the call could still ring', async () => {
    await pushCall('too-old');
    await controls.advanceClock(30_000);
    await pushCall('recent');
    await controls.advanceClock(30_000);

    expect(await nextPush()).toMatchObject({ callId: 'recent' });
  });

  test('a listening app hears pushes again after a restart', async () => {
    const heard = nextPush();

    await rig.restart();
    await pushCall('after');

    expect(await heard).toMatchObject({ callId: 'after' });
  });

  test('cancelling the last subscription drops the open request', async () => {
    const fetching = jest.spyOn(globalThis, 'fetch');
    const cancel = createDevPush(rig.origin, 'phone').onIncoming(jest.fn());

    cancel();

    await expect(fetching.mock.results[0].value).rejects.toHaveProperty('name', 'AbortError');
  });
});

describe('a restart', () => {
  test('keeps purchases', async () => {
    const purchase = await billing.purchase('number_monthly');

    await rig.restart();

    expect(await billing.restore()).toEqual([purchase]);
  });

  test('keeps rented numbers', async () => {
    await carrier.takeNumber(RENTED, 'rental');

    await rig.restart();

    expect(await controls.listHeldNumbers()).toEqual([RENTED]);
  });

  test('keeps recordings', async () => {
    await leaveVoicemail(2);

    await rig.restart();

    expect(await controls.listRecordings()).toHaveLength(1);
  });
});

describe('pages', () => {
  test.each([
    ['/page.js', 'Scripted caller'],
    ['/phone/page.js', 'Digits received'],
  ])('%s is bundled', async (address, words) => {
    const response = await fetch(rig.origin + address);

    expect(await response.text()).toContain(words);
  });

  test.each([
    ['http://localhost:5101', true],
    ['http://localhost.example', false],
  ])('a page at %s may send commands: %s', async (origin, isAllowed) => {
    const preflight = await fetch(`${rig.origin}/clock`, {
      method: 'OPTIONS',
      headers: { origin },
    });

    expect(preflight.headers.has('access-control-allow-origin')).toBe(isAllowed);
  });
});
