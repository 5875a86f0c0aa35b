import { createTestServer, readAll, START } from '../../../tests/support/testServer';
import { findRate } from './findRate';
import { loadRates } from './loadRates';

const CHICAGO = '+13125550147';

const rate = (prefix, centsPerMinute) => ({
  prefix,
  countryCode: 'US',
  name: 'United States',
  centsPerMinute,
});

/** Takes two batches to write, and Chicago's price is in the first. */
const LARGE_TABLE = Array.from({ length: 600 }, (_, index) => rate(String(1200 + index), 5));

const priceIn = async (db) => (await findRate(db, CHICAGO))?.centsPerMinute;
const storedRates = (db) => readAll(db.collectionGroup('rates'));

async function databaseAtTwoCents() {
  const { db } = createTestServer().deps;
  await loadRates(db, [rate('1312', 2)], START);

  return db;
}

/** Loads the large table, and runs `interruption` when only its first batch is written. */
function loadInterrupted(db, interruption) {
  const [first, second] = [db.batch(), db.batch()];
  const commit = second.commit.bind(second);
  second.commit = () => interruption().then(commit);
  jest.spyOn(db, 'batch').mockReturnValueOnce(first).mockReturnValueOnce(second);

  return loadRates(db, LARGE_TABLE, START);
}

const loadAndDie = (db) =>
  Promise.allSettled([loadInterrupted(db, () => Promise.reject(new Error('Network lost')))]);

test('a prefix that the new table lacks no longer prices calls', async () => {
  const db = await databaseAtTwoCents();

  await loadRates(db, [rate('1', 7)], START);

  expect(await priceIn(db)).toBe(7);
});

test('a table of several batches is stored whole', async () => {
  const db = await databaseAtTwoCents();

  await loadRates(db, LARGE_TABLE, START);

  expect(await storedRates(db)).toHaveLength(LARGE_TABLE.length);
});

test('a load that dies midway leaves the old prices', async () => {
  const db = await databaseAtTwoCents();

  await loadAndDie(db);

  expect(await priceIn(db)).toBe(2);
});

test('a load deletes the old table and what a dead load left', async () => {
  const db = await databaseAtTwoCents();
  await loadAndDie(db);

  await loadRates(db, [rate('1', 7)], START + 1);

  expect(await storedRates(db)).toEqual([{ ...rate('1', 7), updatedAt: START + 1 }]);
});

test('of two loads at once, the earlier is dropped and the later stays live', async () => {
  const db = await databaseAtTwoCents();

  const earlier = loadInterrupted(db, () => loadRates(db, [rate('1', 7)], START));

  await expect(earlier).rejects.toThrow('Another load of rates began');
  expect(await priceIn(db)).toBe(7);
});

test.each([
  ['no rates', [], 'at least one rate'],
  ['a free rate', [rate('1', 0)], 'centsPerMinute'],
  ['part of a cent', [rate('1', 1.5)], 'centsPerMinute'],
  ['a prefix with a plus', [rate('+1', 1)], 'prefix'],
  ['a prefix listed twice', [rate('1', 1), rate('1', 3)], 'each prefix once'],
])('a table with %s is refused', async (_fault, rates, message) => {
  const { db } = createTestServer().deps;

  await expect(loadRates(db, rates, START)).rejects.toThrow(message);
});
