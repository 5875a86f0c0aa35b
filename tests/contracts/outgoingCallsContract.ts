import { randomUUID } from 'node:crypto';

import { firstEvent, type CarrierUnderTest } from './carrierDriver';
import { eventually } from '../support/eventually';

export function describeOutgoingCalls(setUp: () => Promise<CarrierUnderTest>) {
  describe('Carrier: outgoing calls', () => {
    let carrier, driver, callId, offer;

    beforeEach(async () => {
      ({ carrier, driver } = await setUp());
      callId = randomUUID();
      offer = await driver.createOffer();
    });

    afterEach(() => carrier.hangUp(callId));

    const event = (type) => firstEvent({ carrier, driver }, type);

    const place = (to, details = {}) =>
      carrier.placeCall({ callId, to, from: null, offer, limitSeconds: 60, ...details });

    async function connect(details = {}) {
      await place(driver.numbers.answers, details);

      return (await event('answered')).at;
    }

    test('the adapter says that it is available', () => {
      expect(carrier.available).toBe(true);
    });

    test('a ringing phone is reported under our call id', async () => {
      await place(driver.numbers.neverAnswers);

      expect(await event('ringing')).toMatchObject({ callId });
    });

    test('placing a call again gives the same answer', async () => {
      const { answer } = await place(driver.numbers.answers);

      expect(await place(driver.numbers.answers)).toHaveProperty('answer', answer);
    });

    test('placing a call again does not start it over', async () => {
      const answeredAt = await connect();

      await place(driver.numbers.answers);

      expect(await carrier.hangUp(callId)).toMatchObject({ answeredAt });
    });

    test.each(['busy', 'failed'])('a %s call ends unanswered, with its reason', async (reason) => {
      await place(driver.numbers[reason]);

      expect(await event('ended')).toMatchObject({ callId, answeredAt: null, reason });
    });

    test('a call hung up while it rings was never answered', async () => {
      await place(driver.numbers.neverAnswers);

      expect(await carrier.hangUp(callId)).toMatchObject({ answeredAt: null });
    });

    test('hanging up gives the same times as the events', async () => {
      const answeredAt = await connect();

      const outcome = await carrier.hangUp(callId);

      const { at: endedAt } = await event('ended');
      expect(outcome).toEqual({ answeredAt, endedAt, reason: 'hung-up' });
    });

    test('hanging up again later gives the first outcome', async () => {
      await connect();
      const outcome = await carrier.hangUp(callId);
      await driver.passTime(1000);

      expect(await carrier.hangUp(callId)).toEqual(outcome);
    });

    test('a call that was never placed has no outcome', async () => {
      expect(await carrier.hangUp(callId)).toBeNull();
    });

    test('the carrier ends a call at its limit by itself', async () => {
      const answeredAt = await connect({ limitSeconds: 5 });

      await driver.passTime(8000);

      const { reason, at } = await event('ended');
      expect([reason, Math.round((at - answeredAt) / 1000)]).toEqual(['time-limit', 5]);
    });

    test('a new limit replaces the old one, and counts from the answer', async () => {
      const answeredAt = await connect({ limitSeconds: 8 });
      await driver.passTime(2000);

      await carrier.setLimit(callId, 12);
      await driver.passTime(13_000);

      const { at } = await event('ended');
      expect(Math.round((at - answeredAt) / 1000)).toBe(12);
    });

    test('a withheld caller ID is not shown', async () => {
      await connect({ from: null });

      expect(await driver.farEndOf(callId)).toMatchObject({ from: null });
    });

    test('digits arrive in order, and a retry is not played twice', async () => {
      await connect();

      await carrier.sendDigits(callId, 1, '12');
      await carrier.sendDigits(callId, 2, '12');
      await carrier.sendDigits(callId, 1, '12');
      await carrier.sendDigits(callId, 3, '#');

      await eventually('the #', async () => (await driver.farEndOf(callId)).digits.includes('#'));
      expect(await driver.farEndOf(callId)).toMatchObject({ digits: '1212#' });
    });

    test('a reconnected call is still the same call', async () => {
      const answeredAt = await connect();

      await carrier.reconnect(callId, await driver.createOffer());

      expect(await carrier.hangUp(callId)).toMatchObject({ answeredAt, reason: 'hung-up' });
    });

    test('a finished call cannot be reconnected', async () => {
      await connect();
      await carrier.hangUp(callId);

      const reconnecting = carrier.reconnect(callId, await driver.createOffer());

      await expect(reconnecting).rejects.toMatchObject({ code: 'call-ended' });
    });

    test('an event without its signature is refused', async () => {
      await connect();
      const [{ body, headers }] = driver.webhooks();

      expect(carrier.verifyEvent(body, { 'content-type': headers['content-type'] })).toBeNull();
    });

    test('an event changed after signing is refused', async () => {
      await connect();
      const [{ body, headers }] = driver.webhooks();

      const changed = body.toString().replace(/\d/, (digit) => (digit === '1' ? '2' : '1'));

      expect(carrier.verifyEvent(Buffer.from(changed), headers)).toBeNull();
    });
  });
}
