import { Transaction } from 'firebase-admin/firestore';

import { createTestServer, START } from '../../../tests/support/testServer';
import { findRate } from './findRate';
import { loadRates } from './loadRates';

const CHICAGO = '+13125550147';
const TORONTO = '+14165550147';
const KINGSTON = '+18765230123';
const ALMATY = '+77272501234';

const rate = (prefix, fields) => ({
  prefix,
  countryCode: 'US',
  name: 'United States',
  centsPerMinute: 1,
  ...fields,
});

async function databaseWith(rates) {
  const { db } = createTestServer().deps;
  await loadRates(db, rates, START);

  return db;
}

afterEach(() => jest.restoreAllMocks());

test('the longest matching prefix sets the price', async () => {
  const chicago = rate('1312', { name: 'USA - Chicago', centsPerMinute: 3 });
  const db = await databaseWith([rate('1'), rate('131'), chicago, rate('13126')]);

  expect(await findRate(db, CHICAGO)).toEqual({ ...chicago, updatedAt: START });
});

test('a number with no listed prefix is not supported', async () => {
  const db = await databaseWith([rate('1')]);

  expect(await findRate(db, '+441134960321')).toBeNull();
});

test('nothing is supported before the first load', async () => {
  const { db } = createTestServer().deps;

  expect(await findRate(db, CHICAGO)).toBeNull();
});

test.each([
  ['premium-rate', '+19005550172'],
  ['satellite', '+881612345678'],
])('a %s number is not supported, though a prefix has a rate', async (_kind, e164) => {
  const db = await databaseWith([rate('1'), rate('881')]);

  expect(await findRate(db, e164)).toBeNull();
});

test.each([
  ['Jamaica', KINGSTON],
  ['Puerto Rico', '+17872345678'],
  ['Kazakhstan', ALMATY],
])('a shared calling code’s rate does not cover %s', async (_country, e164) => {
  const db = await databaseWith([rate('1'), rate('18'), rate('7')]);

  expect(await findRate(db, e164)).toBeNull();
});

test.each([
  ['1', TORONTO],
  ['1876', KINGSTON],
  ['7', '+74959876543'],
  ['77', ALMATY],
])('the prefix %s covers %s', async (prefix, e164) => {
  const db = await databaseWith([rate(prefix)]);

  expect(await findRate(db, e164)).toMatchObject({ prefix });
});

test.each([
  ['USA', '1', TORONTO, { countryCode: 'CA', name: 'Canada' }],
  ['Canada', '1', CHICAGO, { countryCode: 'US', name: 'United States' }],
  ['UK Mobile', '447', '+447797712345', { countryCode: 'JE', name: 'Jersey' }],
  ['Jamaica Fixed', '1876', KINGSTON, { countryCode: 'JM', name: 'Jamaica Fixed' }],
])('a rate filed as %s under %s names the country of %s', async (name, prefix, e164, expected) => {
  const db = await databaseWith([rate(prefix, { name })]);

  expect(await findRate(db, e164)).toMatchObject(expected);
});

test('only the number’s own prefixes are read', async () => {
  const db = await databaseWith([rate('1'), rate('44')]);
  const getAll = jest.spyOn(Transaction.prototype, 'getAll');

  await findRate(db, '+6834002');

  const ids = getAll.mock.calls.flat().map((document) => document.id);
  expect(ids).toEqual(['6834002', '683400', '68340', '6834', '683', '68', '6']);
});

test('a quote that a load overtakes still gets the old table’s price', async () => {
  const db = await databaseWith([rate('1'), rate('1312', { centsPerMinute: 3 })]);
  const { getAll } = Transaction.prototype;
  jest.spyOn(Transaction.prototype, 'getAll').mockImplementationOnce(async function (...documents) {
    await loadRates(db, [rate('1', { centsPerMinute: 9 })], START);

    return getAll.apply(this, documents);
  });

  expect(await findRate(db, CHICAGO)).toMatchObject({ centsPerMinute: 3 });
});
