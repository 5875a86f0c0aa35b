import { createMemoryStorage } from '../../../tests/support/syncedDevices';
import { createCache } from './cache';

const STORED_IN_FORMAT_1 = { 'farline/user/dialer': '{"state":{"region":"FR"},"version":1}' };

async function openDialer(storage, owner = 'user') {
  const cache = createCache(storage, owner);
  const dialer = cache.store('dialer', { region: 'US' });
  await cache.loaded();

  return { cache, dialer };
}

test('what is stored carries the format version', async () => {
  const storage = createMemoryStorage();
  const { dialer } = await openDialer(storage);

  dialer.setState({ region: 'FR' });

  expect(Object.fromEntries(storage.values)).toEqual(STORED_IN_FORMAT_1);
});

test('what was stored in format 1 opens', async () => {
  const { dialer } = await openDialer(createMemoryStorage(STORED_IN_FORMAT_1));

  expect(dialer.getState()).toEqual({ region: 'FR' });
});

test('a damaged value does not stop the app from starting', async () => {
  const { dialer } = await openDialer(createMemoryStorage({ 'farline/user/dialer': '{"sta' }));

  expect(dialer.getState()).toEqual({ region: 'US' });
});

test('clearing one user’s cache leaves another’s', async () => {
  const storage = createMemoryStorage(STORED_IN_FORMAT_1);
  const { cache } = await openDialer(storage, 'use');

  await cache.clear();

  expect(Object.fromEntries(storage.values)).toEqual(STORED_IN_FORMAT_1);
});

test('nothing is saved after clearing', async () => {
  const storage = createMemoryStorage(STORED_IN_FORMAT_1);
  const { cache, dialer } = await openDialer(storage);
  await cache.clear();

  dialer.setState({ region: 'DE' });

  expect(storage.values.size).toBe(0);
});
