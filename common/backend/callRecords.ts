import {
  collection,
  doc,
  getDocFromServer,
  onSnapshot,
  query,
  where,
  type Firestore,
} from 'firebase/firestore';

import type { CallRecord } from '../api/documents';
import { paths } from '../api/paths';
import type { Cancel } from '../cancel';
import { ignore } from '../ignore';
import { askFirestore, watchServer } from './firestoreRequests';

/** One user's calls as they happen. */
export interface CallRecords {
  read(callId: string): Promise<CallRecord | null>;
  watch(callId: string, listener: (call: CallRecord) => void): Cancel;
  watchIncoming(listener: (ringing: CallRecord[]) => void): Cancel;
}

export function createCallRecords(db: Firestore, userId: string): CallRecords {
  const calls = collection(db, paths.calls(userId));

  return {
    async read(callId) {
      const snapshot = await askFirestore(getDocFromServer(doc(calls, callId)));

      return snapshot.exists() ? (snapshot.data() as CallRecord) : null;
    },

    // The listener fails only once the account is gone, which ends its calls too.
    watch: (callId, listener) =>
      onSnapshot(
        doc(calls, callId),
        (snapshot) => {
          if (snapshot.exists()) listener(snapshot.data() as CallRecord);
        },
        ignore
      ),

    watchIncoming: (listener) =>
      watchServer(
        query(calls, where('direction', '==', 'in'), where('status', '==', 'ringing')),
        (snapshot) => listener(snapshot.docs.map((call) => call.data() as CallRecord))
      ),
  };
}
