import { DAY } from '../../../tests/support/fakeStore';
import { createPaidServer, OTHER_NUMBER } from '../../../tests/support/paidServer';
import { readAll, START } from '../../../tests/support/testServer';
import { DELETES_AT_ONCE } from './releaseNumbers';
import { RETRY_MS } from './rental';

const day = (count) => START + count * DAY;

let server, renter;
beforeEach(async () => {
  server = createPaidServer();
  renter = await server.addRenter();
});

async function sweepAfter(ms) {
  await server.advance(ms);
  await server.sweep();
}

test('a renewal at the store extends the number with the app closed', async () => {
  server.store.renew(renter.receipt);

  await sweepAfter(30 * DAY);

  expect(await renter.number()).toMatchObject({ status: 'active', periodEnd: day(60) });
});

test('a replayed receipt changes nothing', async () => {
  const before = await renter.number();

  await renter.call('recordPlan', { receipt: renter.receipt });

  expect(await renter.number()).toEqual(before);
});

test('a store outage delays grace, and takes none of its seven days', async () => {
  server.store.goDown();
  await expect(sweepAfter(30 * DAY)).rejects.toThrow('billing-unavailable');
  server.store.recover();

  await sweepAfter(10 * DAY);

  expect(await renter.number()).toMatchObject({ status: 'grace', graceEndsAt: day(47) });
});

describe('a lapsed number', () => {
  beforeEach(() => sweepAfter(30 * DAY));

  test('is in grace until a stated day', async () => {
    expect(await renter.number()).toMatchObject({ status: 'grace', graceEndsAt: day(37) });
  });

  test('rings until the last moment of grace', async () => {
    await sweepAfter(7 * DAY - 1);

    const callId = await server.ring();

    expect((await renter.record(callId)).status).toBe('ringing');
  });

  test('is active at once with a new plan, and keeps its first period start', async () => {
    await renter.call('recordPlan', { receipt: server.store.sell('number_yearly') });

    expect(await renter.number()).toMatchObject({
      status: 'active',
      plan: 'yearly',
      periodStart: START,
      graceEndsAt: null,
    });
  });

  test('is kept if the store says before release that it was renewed', async () => {
    await sweepAfter(6 * DAY);
    server.store.renew(renter.receipt);

    await sweepAfter(DAY);

    expect((await renter.number()).status).toBe('active');
  });

  test('is kept if a new plan arrives while the store is being asked', async () => {
    jest.spyOn(server.store, 'verify').mockImplementationOnce(async () => {
      await renter.call('recordPlan', { receipt: server.store.sell('number_monthly') });

      return null;
    });

    await sweepAfter(7 * DAY);

    expect((await renter.number()).status).toBe('active');
  });

  test('is never released in a store outage', async () => {
    server.store.goDown();

    await expect(sweepAfter(20 * DAY)).rejects.toThrow('billing-unavailable');

    expect((await renter.number()).status).toBe('grace');
    expect(server.network.rentals.size).toBe(1);
  });

  test('is released after grace, with its voicemail, recordings and texts', async () => {
    await server.leaveVoicemail();
    await server.sendText('Hello');

    await sweepAfter(7 * DAY);

    const { voicemails, texts, textThreads } = renter.data;
    expect((await renter.number()).status).toBe('released');
    expect(await Promise.all([voicemails, texts, textThreads].map(readAll))).toEqual([[], [], []]);
    expect([server.network.rentals.size, server.network.recordings.size]).toEqual([0, 0]);
  });

  test('loses all its texts, also when they fill more than one batch', async () => {
    const { id: numberId } = await renter.number();
    const batch = server.deps.db.batch();
    for (let text = 0; text <= DELETES_AT_ONCE; text++)
      batch.set(renter.data.texts.doc(), { numberId });
    await batch.commit();

    await sweepAfter(7 * DAY);

    expect(await readAll(renter.data.texts)).toEqual([]);
  });

  describe.each(['releaseNumber', 'deleteRecording'])('whose release fails at %s', (command) => {
    beforeEach(async () => {
      await server.leaveVoicemail();
      server.network.fail(command);
      await Promise.allSettled([sweepAfter(7 * DAY)]);
      server.network.recover();
    });

    test('is expired, and gives callers a busy signal', async () => {
      const callId = await server.ring();

      expect((await renter.number()).status).toBe('expired');
      expect(server.network.find(callId).outcome.reason).toBe('busy');
    });

    test('is released by a later sweep', async () => {
      await sweepAfter(RETRY_MS);

      expect((await renter.number()).status).toBe('released');
      expect([server.network.rentals.size, server.network.recordings.size]).toEqual([0, 0]);
    });

    test('does not keep its owner from renting another', async () => {
      await renter.rent({ e164: OTHER_NUMBER });

      expect([...server.network.rentals.keys()]).toEqual([OTHER_NUMBER]);
    });
  });
});
