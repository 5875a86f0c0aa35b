import type { Firestore } from 'firebase-admin/firestore';
import { z } from 'zod/v4';

import { rateData, type NewRate } from './rateTables';

const RATES_PER_BATCH = 500;
const DELETES_PER_SECOND = 4000;

const wholeTable = z
  .array(
    z.object({
      countryCode: z.string().length(2),
      prefix: z.string().regex(/^[1-9]\d{0,14}$/),
      name: z.string().min(1),
      centsPerMinute: z.int().positive(),
    })
  )
  .min(1, 'A rate table needs at least one rate.')
  .refine(
    (rates) => new Set(rates.map((rate) => rate.prefix)).size === rates.length,
    'A rate table lists each prefix once.'
  );

async function writeTable(db: Firestore, tableId: string, rates: NewRate[], now: number) {
  const table = rateData(db).ratesOf(tableId);

  for (let start = 0; start < rates.length; start += RATES_PER_BATCH) {
    const batch = db.batch();
    for (const rate of rates.slice(start, start + RATES_PER_BATCH)) {
      batch.set(table.doc(rate.prefix), { ...rate, updatedAt: now });
    }

    await batch.commit();
  }
}

function goLive(db: Firestore, tableId: string) {
  const { inUse } = rateData(db);

  return db.runTransaction(async (transaction) => {
    // The later load may have deleted part of this table already.
    if ((await transaction.get(inUse)).data()?.newestId !== tableId) {
      throw new Error('Another load of rates began after this one, so this one was dropped.');
    }

    transaction.update(inUse, { liveId: tableId });
  });
}

async function deleteUnusedTables(db: Firestore) {
  const { inUse, tables } = rateData(db);

  // Listed first, so that a load which begins between the two reads is not taken for rubbish.
  const listed = await tables.listDocuments();
  const used = (await inUse.get()).data();
  const unused = listed.filter(({ id }) => id !== used?.liveId && id !== used?.newestId);

  // At the default of 500 deletes a second, a large table would take five minutes.
  const writer = db.bulkWriter({ throttling: { initialOpsPerSecond: DELETES_PER_SECOND } });
  for (const table of unused) await db.recursiveDelete(table, writer);
  await writer.close();
}

/** Replaces every rate. The new table is written aside, and one write then makes it live. */
export async function loadRates(
  db: Firestore,
  rates: readonly NewRate[],
  now: number
): Promise<void> {
  const checkedRates = wholeTable.parse(rates);
  const { inUse, tables } = rateData(db);
  const tableId = tables.doc().id;

  await inUse.set({ newestId: tableId }, { merge: true });
  await writeTable(db, tableId, checkedRates, now);
  await goLive(db, tableId);
  await deleteUnusedTables(db);
}
