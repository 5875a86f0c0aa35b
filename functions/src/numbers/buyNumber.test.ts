import { DAY } from '../../../tests/support/fakeStore';
import { createPaidServer, OTHER_NUMBER, RENTED_NUMBER } from '../../../tests/support/paidServer';
import { readAll, refusal, START } from '../../../tests/support/testServer';
import { SEARCHES_PER_MINUTE } from './buyNumber';
import { RETRY_MS } from './rental';

let server, user;
beforeEach(async () => {
  server = createPaidServer();
  user = await server.addCustomer();
});

const search = (areaCode = '212') => user.call('searchNumbers', { areaCode });

describe('a search', () => {
  test.each([
    [' (212) ', [RENTED_NUMBER, OTHER_NUMBER]],
    ['907', []],
  ])('in %s lists %j', async (areaCode, numbers) => {
    expect(await search(areaCode)).toEqual({ numbers, paidPlan: null });
  });

  test.each(['800', '416'])('refuses %s, which is no US geographic code', async (areaCode) => {
    await expect(search(areaCode)).rejects.toEqual(refusal('invalid-area-code'));
  });

  test('names a carrier outage', async () => {
    server.network.fail('searchNumbers');

    await expect(search()).rejects.toEqual(refusal('carrier-unavailable'));
  });

  test('is refused past its limit', async () => {
    for (let count = 0; count < SEARCHES_PER_MINUTE.most; count++) await search();

    await expect(search()).rejects.toEqual(refusal('too-many-requests'));
  });
});

test('a bought number is active, with nothing used', async () => {
  expect(await user.rent()).toMatchObject({
    e164: RENTED_NUMBER,
    areaCode: '212',
    plan: 'monthly',
    status: 'active',
    periodEnd: START + 30 * DAY,
    includedUsedSeconds: 0,
    allowanceResetsAt: START + 31 * DAY,
  });
});

test.each([
  ['+18005550100', 'invalid-area-code'],
  ['+32125550100', 'invalid-number'],
])('%s cannot be rented', async (e164, code) => {
  await expect(user.rent({ e164 })).rejects.toEqual(refusal(code));
});

test('copies of a purchase, at the same moment and later, rent one number', async () => {
  const receipt = server.store.sell('number_monthly');

  await Promise.all([user.rent({ receipt }), user.rent({ receipt })]);
  const number = await user.rent({ receipt });

  expect(await readAll(user.data.numbers)).toEqual([number]);
});

test('an account has one number', async () => {
  await user.rent();

  const second = user.rent({ e164: OTHER_NUMBER, receipt: null });

  await expect(second).rejects.toEqual(refusal('already-has-number'));
});

describe('no number is given for', () => {
  test('no payment', async () => {
    await expect(user.rent({ receipt: null })).rejects.toEqual(refusal('payment-needed'));
  });

  test("a top-up's receipt", async () => {
    const receipt = server.store.sell('credit_2000');

    await expect(user.rent({ receipt })).rejects.toEqual(refusal('receipt-invalid'));
  });

  test("another account's plan", async () => {
    const { receipt } = await server.addRenter();

    await expect(user.rent({ e164: OTHER_NUMBER, receipt })).rejects.toEqual(
      refusal('receipt-used')
    );
  });

  test('a plan that has run out', async () => {
    const receipt = server.store.sell('number_monthly');
    await server.advance(30 * DAY);

    await expect(user.rent({ receipt })).rejects.toEqual(refusal('payment-needed'));
  });

  test('a recorded plan that was then refunded', async () => {
    const receipt = server.store.sell('number_yearly');
    await user.call('recordPlan', { receipt });
    server.store.refund(receipt);

    await expect(user.rent({ receipt: null })).rejects.toEqual(refusal('payment-needed'));
  });
});

describe('when the number has gone after paying', () => {
  let firstTry;

  beforeEach(async () => {
    await server.addRenter();
    firstTry = await user
      .rent({ receipt: server.store.sell('number_yearly') })
      .catch((error) => error);
  });

  test('the user is told, and a search shows the paid plan', async () => {
    expect(firstTry).toEqual(refusal('number-taken'));
    expect(await search()).toEqual({ numbers: [OTHER_NUMBER], paidPlan: 'yearly' });
  });

  test('another number needs no second payment', async () => {
    const number = await user.rent({ e164: OTHER_NUMBER, receipt: null });

    expect(number).toMatchObject({ e164: OTHER_NUMBER, plan: 'yearly', status: 'active' });
  });
});

describe("when the carrier's reply is lost after paying", () => {
  let firstTry;

  beforeEach(async () => {
    server.network.loseReply('takeNumber');
    firstTry = await user.rent().catch((error) => error);
  });

  test('the user is told of the outage, and a retry gets the number', async () => {
    expect(firstTry).toEqual(refusal('carrier-unavailable'));
    expect(await user.rent({ receipt: null })).toMatchObject({ e164: RENTED_NUMBER });
  });

  test('the sweep hands over the number with the app closed', async () => {
    await server.advance(RETRY_MS);

    await server.sweep();

    expect(await readAll(user.data.numbers)).toMatchObject([
      { e164: RENTED_NUMBER, status: 'active' },
    ]);
  });

  test('picking another number takes no second one from the carrier', async () => {
    const second = user.rent({ e164: OTHER_NUMBER, receipt: null });

    await expect(second).rejects.toEqual(refusal('already-has-number'));
    expect([...server.network.rentals.keys()]).toEqual([RENTED_NUMBER]);
  });
});

test('a purchase refused in a store outage works when it is sent again', async () => {
  const receipt = server.store.sell('number_monthly');
  server.store.goDown();
  await expect(user.rent({ receipt })).rejects.toEqual(refusal('billing-unavailable'));
  server.store.recover();

  expect(await user.rent({ receipt })).toMatchObject({ status: 'active' });
});
