import { fiftyAtOnce } from '../../../tests/support/fiftyAtOnce';
import { createPaidServer } from '../../../tests/support/paidServer';
import { readAll, refusal } from '../../../tests/support/testServer';

let server, user;
beforeEach(async () => {
  server = createPaidServer();
  user = await server.addCustomer();
});

test.each([500, 1000, 2000])('a receipt for %d cents adds that much', async (cents) => {
  const reply = await user.topUp(server.store.sell(`credit_${cents}`));

  expect(reply).toEqual({ addedCents: cents, balanceCents: cents });
  expect(await readAll(user.data.ledger)).toMatchObject([{ kind: 'topup', amountCents: cents }]);
});

test('a restored receipt for a counted purchase adds nothing', async () => {
  const receipt = server.store.sell('credit_500');
  await user.topUp(receipt);

  const reply = await user.topUp(server.store.reissue(receipt));

  expect(reply).toEqual({ addedCents: 0, balanceCents: 500 });
});

test('fifty parallel copies of a receipt count once', async () => {
  const receipt = server.store.sell('credit_500');

  const replies = await fiftyAtOnce(() => user.topUp(receipt));

  expect(replies.filter((reply) => reply.addedCents > 0)).toHaveLength(1);
  expect(await user.balance()).toBe(500);
});

test('a receipt that another account used is refused', async () => {
  const receipt = server.store.sell('credit_500');
  await (await server.addCustomer()).topUp(receipt);

  await expect(user.topUp(receipt)).rejects.toEqual(refusal('receipt-used'));
});

test('a receipt that the store does not know is refused', async () => {
  await expect(user.topUp('made up')).rejects.toEqual(refusal('receipt-invalid'));
});

test("a plan's receipt buys no credit", async () => {
  const receipt = server.store.sell('number_monthly');

  await expect(user.topUp(receipt)).rejects.toEqual(refusal('receipt-invalid'));
});

test('a receipt refused in a store outage counts when it is sent again', async () => {
  const receipt = server.store.sell('credit_500');
  server.store.goDown();
  await expect(user.topUp(receipt)).rejects.toEqual(refusal('billing-unavailable'));
  server.store.recover();

  await user.topUp(receipt);

  expect(await user.balance()).toBe(500);
});
