import { deleteApp, initializeApp } from 'firebase-admin/app';
import { getFirestore } from 'firebase-admin/firestore';

import { loadRates } from '../../functions/src/rates/loadRates';
import type { NewRate } from '../../functions/src/rates/rateTables';

export async function loadIntoProject(projectId: string, rates: NewRate[]): Promise<void> {
  const app = initializeApp({ projectId }, 'rates-import');

  try {
    await loadRates(getFirestore(app), rates, Date.now());
  } finally {
    await deleteApp(app);
  }
}
