import { createTestServer, read, refusal } from '../../../tests/support/testServer';

const open = (person, displayName = 'Grandma') => person.call('openAccount', { displayName });

test('every launch opens the account, and the grant is given once', async () => {
  const person = await createTestServer().signUp();

  await open(person);
  await open(person);

  expect(await read(person.data.balance)).toEqual({ cents: 25 });
});

test('a later launch leaves the settings alone', async () => {
  const person = await createTestServer().signUp();
  await open(person, 'Grandma');

  await open(person, 'Farline user');

  expect(await read(person.data.settings)).toMatchObject({ displayName: 'Grandma' });
});

test('no user is created once their Auth user has gone', async () => {
  const { signUp, deps } = createTestServer();
  const person = await signUp();

  await deps.auth.deleteUser(person.id);

  await expect(open(person)).rejects.toEqual(refusal('account-deleted'));
});
