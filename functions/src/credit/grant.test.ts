import { DAY } from '../../../tests/support/fakeStore';
import { createPaidServer } from '../../../tests/support/paidServer';
import { read, readAll } from '../../../tests/support/testServer';
import { enforceRateLimit } from '../core/rateLimit';
import { GRANTS_PER_ADDRESS, grantSignupCredit } from './grant';

const HOME = '192.0.2.1';

let server;
beforeEach(() => {
  server = createPaidServer();
});

const launch = async (user) => grantSignupCredit(server.deps, await read(user.data.user), HOME);

async function useUpGrantsAtHome() {
  for (let grant = 0; grant < GRANTS_PER_ADDRESS.most; grant++) {
    await enforceRateLimit(server.deps, GRANTS_PER_ADDRESS, { subject: HOME });
  }
}

test('a new account gets 25 cents', async () => {
  const user = await server.addCustomer();

  await launch(user);

  expect(await user.balance()).toBe(25);
  expect(await readAll(user.data.ledger)).toMatchObject([
    { kind: 'signup_grant', amountCents: 25 },
  ]);
});

test('launches at the same moment and later grant once', async () => {
  const user = await server.addCustomer();

  await Promise.all([launch(user), launch(user)]);
  await launch(user);

  expect(await user.balance()).toBe(25);
});

test('an email gets no second grant after deletion, however it is written', async () => {
  const first = await server.addCustomer({ email: 'grandma@example.com' });
  await launch(first);
  await server.deps.db.recursiveDelete(first.data.user);
  const second = await server.addCustomer();
  await second.data.user.update({ email: ' Grandma@Example.com ' });

  await launch(second);

  expect(await second.balance()).toBe(0);
});

test('a grant past the limit of its network address is skipped', async () => {
  const user = await server.addCustomer();
  await useUpGrantsAtHome();

  await launch(user);

  expect(await user.balance()).toBe(0);
});

test('a skipped grant comes at a launch on the next day', async () => {
  const user = await server.addCustomer();
  await useUpGrantsAtHome();
  await launch(user);
  await server.advance(DAY);

  await launch(user);

  expect(await user.balance()).toBe(25);
});

test('an account deleted during its launch gets no grant', async () => {
  const user = await server.addCustomer();
  const asLaunched = await read(user.data.user);
  await user.data.user.delete();

  await grantSignupCredit(server.deps, asLaunched, HOME);

  expect(await readAll(user.data.ledger)).toEqual([]);
});
