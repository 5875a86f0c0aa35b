import { deleteApp, initializeApp } from 'firebase-admin/app';
import { getFirestore } from 'firebase-admin/firestore';

import { loadRates } from '../../functions/src/rates/loadRates';
import { PROJECT_ID } from '../addresses';
import { sampleRates } from '../rates/sampleRates';

/** Only into an empty database, so that a table that was imported survives a restart. */
export async function seedRates(): Promise<void> {
  const app = initializeApp({ projectId: PROJECT_ID }, 'seed');
  const db = getFirestore(app);

  if ((await db.listCollections()).length === 0) await loadRates(db, sampleRates(), Date.now());
  await deleteApp(app);
}
