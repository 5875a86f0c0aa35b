import { randomUUID } from 'node:crypto';
import { buffer } from 'node:stream/consumers';

import { firstEvent, type CarrierUnderTest } from './carrierDriver';

const LOWER_CASE_UUID = /^[0-9a-f]{8}(-[0-9a-f]{4}){3}-[0-9a-f]{12}$/;

export function describeRentedNumbers(setUp: () => Promise<CarrierUnderTest>) {
  describe('Carrier: a rented number', () => {
    let carrier, driver, number, rentalId;

    beforeEach(async () => {
      ({ carrier, driver } = await setUp());
      [number] = await carrier.searchNumbers(driver.areaCode);
      rentalId = randomUUID();
      await carrier.takeNumber(number, rentalId);
    });

    afterEach(() => carrier.releaseNumber(number, rentalId));

    const event = (type) => firstEvent({ carrier, driver }, type);

    async function ring(details = {}) {
      const caller = await driver.dial({ from: driver.numbers.caller, to: number, ...details });

      return { caller, callId: (await event('incoming')).callId };
    }

    async function ringAndGiveUp() {
      const { callId, caller } = await ring();
      await caller.hangUp();
      await event('ended');

      return callId;
    }

    async function leaveVoicemail({ messageSeconds = 3, maxSeconds = 180 } = {}) {
      const { callId } = await ring({ messageSeconds });
      await carrier.sendToVoicemail(callId, maxSeconds);

      return event('voicemail');
    }

    describe('renting', () => {
      test('a search finds only numbers in the area code', async () => {
        const found = await carrier.searchNumbers(driver.areaCode);

        const prefixes = new Set(found.map((e164) => e164.slice(0, 5)));
        expect([...prefixes]).toEqual([`+1${driver.areaCode}`]);
      });

      test('a taken number is no longer offered', async () => {
        expect(await carrier.searchNumbers(driver.areaCode)).not.toContain(number);
      });

      test('the same rental can take it again', async () => {
        expect(await carrier.takeNumber(number, rentalId)).toBe(true);
      });

      test('another rental cannot take it', async () => {
        expect(await carrier.takeNumber(number, randomUUID())).toBe(false);
      });

      test('another rental cannot release it', async () => {
        const otherRentalId = randomUUID();

        await carrier.releaseNumber(number, otherRentalId);

        expect(await carrier.takeNumber(number, otherRentalId)).toBe(false);
      });

      test('releasing it twice is harmless', async () => {
        await carrier.releaseNumber(number, rentalId);

        await expect(carrier.releaseNumber(number, rentalId)).resolves.toBeUndefined();
      });

      test('it serves as caller ID', async () => {
        const call = { callId: randomUUID(), to: driver.numbers.answers, limitSeconds: 5 };

        await carrier.placeCall({ ...call, from: number, offer: await driver.createOffer() });
        await event('answered');

        expect(await driver.farEndOf(call.callId)).toMatchObject({ from: number });
      });

      test('a text arrives as it was written', async () => {
        const text = { from: driver.numbers.caller, to: number, body: 'Código: <123> & 👋\nBye' };

        await driver.sendText(text);

        expect(await event('text')).toMatchObject({ ...text, textId: expect.any(String) });
      });
    });

    describe('incoming calls', () => {
      test('a call is announced with both numbers and a lower-case UUID', async () => {
        await ring();

        expect(await event('incoming')).toMatchObject({
          callId: expect.stringMatching(LOWER_CASE_UUID),
          from: driver.numbers.caller,
          to: number,
        });
      });

      test('a withheld caller is announced as null', async () => {
        await ring({ from: null });

        expect(await event('incoming')).toMatchObject({ from: null });
      });

      test('answering again later gives the first reply', async () => {
        const { callId } = await ring();
        const offer = await driver.createOffer();
        const reply = await carrier.answerCall(callId, offer, 30);
        await driver.passTime(1000);

        expect(await carrier.answerCall(callId, offer, 30)).toEqual(reply);
      });

      test('an answered call ends at its limit', async () => {
        const { callId } = await ring();
        const { answeredAt } = await carrier.answerCall(callId, await driver.createOffer(), 5);

        await driver.passTime(8000);

        expect(await event('ended')).toMatchObject({ callId, answeredAt, reason: 'time-limit' });
      });

      test('a caller who has gone cannot be answered', async () => {
        const callId = await ringAndGiveUp();

        const answering = carrier.answerCall(callId, await driver.createOffer(), 30);

        await expect(answering).rejects.toMatchObject({ code: 'call-ended' });
      });

      test.each([
        ['rejectAsBusy', []],
        ['sendToVoicemail', [180]],
        ['setLimit', [60]],
      ])('%s is harmless once the caller has gone', async (command, details) => {
        const callId = await ringAndGiveUp();

        await expect(carrier[command](callId, ...details)).resolves.toBeUndefined();
      });

      test('a rejected caller hears busy', async () => {
        const { callId, caller } = await ring();

        await carrier.rejectAsBusy(callId);
        await driver.passTime(2000);

        expect(await caller.hearsBusy()).toBe(true);
      });
    });

    describe('voicemail', () => {
      test('a message is announced with its call and its length', async () => {
        const voicemail = await leaveVoicemail({ messageSeconds: 3 });

        const { callId, from, to } = await event('incoming');
        expect(voicemail).toMatchObject({ callId, from, to });
        expect(Math.round(voicemail.durationMs / 1000)).toBe(3);
      });

      test('a message is cut at the longest length allowed', async () => {
        const { durationMs } = await leaveVoicemail({ messageSeconds: 10, maxSeconds: 4 });

        expect(Math.round(durationMs / 1000)).toBe(4);
      });

      test('a recording is in a format that both phones play', async () => {
        const { recordingId } = await leaveVoicemail();

        const { contentType } = await carrier.openRecording(recordingId);

        expect(contentType).toMatch(/^audio\/(wav|x-wav|mpeg|aac|mp4)$/);
      });

      test('a range of a recording includes both of its ends', async () => {
        const recording = await carrier.openRecording((await leaveVoicemail()).recordingId);
        const whole = await buffer(await recording.read(0, recording.size - 1));

        const part = await buffer(await recording.read(100, 199));

        expect(whole).toHaveLength(recording.size);
        expect(part).toEqual(whole.subarray(100, 200));
      });

      test('a deleted recording is gone', async () => {
        const { recordingId } = await leaveVoicemail();

        await carrier.deleteRecording(recordingId);

        expect(await carrier.openRecording(recordingId)).toBeNull();
      });

      test('deleting a recording twice is harmless', async () => {
        const { recordingId } = await leaveVoicemail();
        await carrier.deleteRecording(recordingId);

        await expect(carrier.deleteRecording(recordingId)).resolves.toBeUndefined();
      });
    });
  });
}
