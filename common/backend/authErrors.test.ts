import { FirebaseError } from 'firebase/app';

import { askAuth } from './authErrors';

test.each([
  ['auth/invalid-credential', 'wrong-credentials'],
  ['auth/wrong-password', 'wrong-credentials'],
  ['auth/user-not-found', 'wrong-credentials'],
  ['auth/email-already-in-use', 'email-in-use'],
  ['auth/network-request-failed', 'offline'],
  ['auth/something-new', 'unknown'],
])('%s is shown as %s', async (theirs, code) => {
  const request = askAuth(Promise.reject(new FirebaseError(theirs, '')));

  await expect(request).rejects.toMatchObject({ code });
});

test('a request that never answers is given up', async () => {
  jest.useFakeTimers();
  const request = askAuth(new Promise(() => {}));

  jest.advanceTimersByTime(15_000);

  await expect(request).rejects.toMatchObject({ code: 'timeout' });
});
