import { createPaidServer } from '../../../tests/support/paidServer';
import { START } from '../../../tests/support/testServer';

let server;
beforeEach(() => {
  server = createPaidServer();
});

async function talk(renter, seconds) {
  const callId = await server.ring();
  await renter.answer(callId);
  await server.skip(seconds * 1000);
  await renter.hangUp(callId);

  return renter.record(callId);
}

test.each([
  { left: 200, cents: 25, includedSeconds: 100, billedSeconds: 0, costCents: 0 },
  { left: 39, cents: 25, includedSeconds: 39, billedSeconds: 61, costCents: 2 },
  { left: 200, cents: 0, includedSeconds: 100, billedSeconds: 0, costCents: 0 },
  { left: 40, cents: 0, includedSeconds: 40, billedSeconds: 0, costCents: 0 },
  { left: 0, cents: 25, includedSeconds: 0, billedSeconds: 100, costCents: 2 },
  { left: 0, cents: 1, includedSeconds: 0, billedSeconds: 60, costCents: 1 },
])(
  'with $left s of allowance and $cents cents, trying to talk for 100 s costs $costCents',
  async ({ left, cents, ...bill }) => {
    const usedSeconds = 12_000 - left;
    const renter = await server.addRenter({ cents, usedSeconds });

    const record = await talk(renter, 100);

    expect(record).toMatchObject(bill);
    expect(await renter.balance()).toBe(cents - bill.costCents);
    expect((await renter.number()).includedUsedSeconds).toBe(usedSeconds + bill.includedSeconds);
  }
);

test('with no allowance and no credit, a call goes to voicemail', async () => {
  const renter = await server.addRenter({ usedSeconds: 12_000 });

  const callId = await server.ring();

  expect(server.network.find(callId).state).toBe('voicemail');
  expect(await renter.record(callId)).toMatchObject({ endReason: 'out-of-credit', seen: false });
});

test('extra minutes are one overage entry in the ledger', async () => {
  const renter = await server.addRenter({ cents: 25, usedSeconds: 12_000 });

  const { id } = await talk(renter, 61);

  expect(await renter.debits()).toMatchObject([{ kind: 'overage', refId: id, amountCents: -2 }]);
});

test('a live call shows the allowance left at answer, and a deadline that adds the credit', async () => {
  const renter = await server.addRenter({ cents: 2, usedSeconds: 11_970 });
  const callId = await server.ring();

  await renter.answer(callId);

  expect(await renter.record(callId)).toMatchObject({
    includedSeconds: 30,
    centsPerMinute: 1,
    deadlineAt: START + 150_000,
  });
});

test('an incoming call is warned a minute before its deadline', async () => {
  const renter = await server.addRenter({ usedSeconds: 11_935 });
  const callId = await server.ring();
  await renter.answer(callId);

  await server.advance(5000);

  expect((await renter.record(callId)).lowCredit).toBe(true);
});

test("a top-up moves an incoming call's deadline", async () => {
  const renter = await server.addRenter({ usedSeconds: 11_970 });
  const callId = await server.ring();
  await renter.answer(callId);

  await renter.topUp();

  expect((await renter.record(callId)).deadlineAt).toBe(START + 30_000 + 500 * 60_000);
});

test('a call of which the carrier has no account uses no allowance', async () => {
  const renter = await server.addRenter();
  server.carrier.hangUp.mockResolvedValue(null);

  const record = await talk(renter, 10);

  expect(record.status).toBe('failed');
  expect((await renter.number()).includedUsedSeconds).toBe(0);
});

describe('a yearly number rented on 31 January, with a minute left', () => {
  const END_OF_FEBRUARY = Date.UTC(2030, 1, 28, 12);
  const skipTo = (time) => server.skip(time - server.deps.clock.now());
  let renter;

  beforeEach(async () => {
    await skipTo(Date.UTC(2030, 0, 31, 12));
    renter = await server.addRenter({ productId: 'number_yearly', usedSeconds: 11_940 });
  });

  test('starts afresh on 28 February, until 31 March', async () => {
    await skipTo(END_OF_FEBRUARY);

    await server.sweep();

    expect(await renter.number()).toMatchObject({
      status: 'active',
      includedUsedSeconds: 0,
      allowanceResetsAt: Date.UTC(2030, 2, 31, 12),
    });
  });

  test('counts a call once that comes after the reset and before the sweep', async () => {
    await skipTo(END_OF_FEBRUARY);
    await talk(renter, 90);

    await server.sweep();

    expect((await renter.number()).includedUsedSeconds).toBe(90);
  });

  test('counts a call across the reset in the old month', async () => {
    await skipTo(END_OF_FEBRUARY - 10_000);
    await talk(renter, 50);

    await server.sweep();

    expect((await renter.number()).includedUsedSeconds).toBe(0);
  });

  test('starts afresh in a store outage too', async () => {
    await skipTo(END_OF_FEBRUARY);
    server.store.goDown();

    await expect(server.sweep()).rejects.toThrow('billing-unavailable');

    expect(await renter.number()).toMatchObject({ status: 'active', includedUsedSeconds: 0 });
  });

  test('enters grace at the reset if the year was refunded', async () => {
    server.store.refund(renter.receipt);
    await skipTo(END_OF_FEBRUARY);

    await server.sweep();

    expect(await renter.number()).toMatchObject({ status: 'grace', periodEnd: END_OF_FEBRUARY });
  });
});
