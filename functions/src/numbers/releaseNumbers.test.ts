import { createPaidServer, OUTSIDE_CALLER, RENTED_NUMBER } from '../../../tests/support/paidServer';
import { readAll, refusal } from '../../../tests/support/testServer';

let server;
beforeEach(() => {
  server = createPaidServer();
});

/** Deletes the account and lets its purge run. */
async function leave(user) {
  await user.call('deleteAccount');
  await server.advance(0);
}

test.each([
  ['an outgoing call', (user) => user.connect()],
  ['a call that rings in', () => server.ring()],
])(
  'deleting an account ends %s, and its late events and tasks leave nothing',
  async (_what, start) => {
    const renter = await server.addRenter({ cents: 25 });
    const callId = await start(renter);

    await leave(renter);
    await server.deliver();
    await server.advance(120_000);

    expect(server.network.find(callId).outcome.reason).toBe('hung-up');
    expect(await renter.data.user.listCollections()).toEqual([]);
    expect(await readAll(server.deps.db.collection('lines'))).toEqual([]);
  }
);

test('a number that the carrier hands over after the deletion is given back', async () => {
  const user = await server.addCustomer();
  server.network.before('takeNumber', () => leave(user));

  await Promise.allSettled([user.rent()]);

  expect(server.carrier.takeNumber).toHaveBeenCalled();
  expect(server.network.rentals.size).toBe(0);
  expect(await user.data.user.listCollections()).toEqual([]);
});

describe('when a renter leaves while a caller is recording and a text is on its way', () => {
  let renter, callId;

  beforeEach(async () => {
    renter = await server.addRenter();
    callId = await server.ring();
    await renter.hangUp(callId);
    server.network.text(RENTED_NUMBER, OUTSIDE_CALLER, 'Private');
    await leave(renter);
    await server.advance(1000);
  });

  test('nothing is recreated, and the recording is deleted', async () => {
    server.network.record(callId, 5000);

    await server.deliver();

    expect(await renter.data.user.listCollections()).toEqual([]);
    expect([server.network.rentals.size, server.network.recordings.size]).toEqual([0, 0]);
  });

  test('the next renter of the number gets neither', async () => {
    const next = await server.addRenter();
    server.network.record(callId, 5000);

    await server.deliver();

    expect(await readAll(next.data.voicemails)).toEqual([]);
    expect(await readAll(next.data.texts)).toEqual([]);
    expect(server.network.recordings.size).toBe(0);
  });
});

describe("a deleted account's", () => {
  let former, successor, topUpReceipt;

  beforeEach(async () => {
    former = await server.addRenter();
    topUpReceipt = server.store.sell('credit_500');
    await former.topUp(topUpReceipt);
    await leave(former);
    successor = await server.addCustomer();
  });

  test('top-up and paid period do not count again', async () => {
    await expect(successor.topUp(topUpReceipt)).rejects.toEqual(refusal('receipt-used'));
    await expect(successor.rent({ receipt: former.receipt })).rejects.toEqual(
      refusal('receipt-used')
    );
  });

  test('subscription serves one new account once it is paid for again', async () => {
    const { receipt } = former;
    const third = await server.addCustomer();
    server.store.renew(receipt);

    const number = await successor.rent({ receipt });

    expect(number.status).toBe('active');
    await expect(third.call('recordPlan', { receipt })).rejects.toEqual(refusal('receipt-used'));
  });
});
