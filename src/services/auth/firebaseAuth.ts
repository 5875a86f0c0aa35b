import { Refusal } from '@farline/common/api/errors';
import { askAuth } from '@farline/common/backend/authErrors';
import { ignore } from '@farline/common/ignore';
import * as firebase from 'firebase/auth';

import type { Auth, GetGoogleIdToken, SignedInUser } from './auth';

const hasPassword = (user: firebase.User) =>
  user.providerData.some(({ providerId }) => providerId === 'password');

export function createFirebaseAuth(auth: firebase.Auth, getGoogleIdToken: GetGoogleIdToken): Auth {
  // Firebase reports a new user before their profile can be given a name.
  let signUpName: string | null = null;

  const describe = (user: firebase.User): SignedInUser => ({
    id: user.uid,
    email: user.email ?? '',
    emailVerified: user.emailVerified,
    profileName: user.displayName ?? signUpName,
    provider: hasPassword(user) ? 'password' : 'google',
  });

  async function currentUser(): Promise<firebase.User> {
    await askAuth(auth.authStateReady());
    if (!auth.currentUser) throw new Refusal('signed-out');

    return auth.currentUser;
  }

  async function googleCredential(): Promise<firebase.AuthCredential | null> {
    const idToken = await getGoogleIdToken();

    return idToken ? firebase.GoogleAuthProvider.credential(idToken) : null;
  }

  return {
    watchUser: (listener) =>
      firebase.onIdTokenChanged(auth, (user) => listener(user && describe(user))),

    async signIn(email, password) {
      await askAuth(firebase.signInWithEmailAndPassword(auth, email, password));
    },

    async signUp(name, email, password) {
      signUpName = name;
      const { user } = await askAuth(
        firebase.createUserWithEmailAndPassword(auth, email, password)
      );

      // Neither holds the account back: the name is in Settings, which can also resend the email.
      await Promise.all([
        firebase.updateProfile(user, { displayName: name }),
        firebase.sendEmailVerification(user),
      ]).catch(ignore);
    },

    async signInWithGoogle() {
      const credential = await googleCredential();

      if (credential) await askAuth(firebase.signInWithCredential(auth, credential));
    },

    async signInAgain(password) {
      const user = await currentUser();
      const credential = hasPassword(user)
        ? firebase.EmailAuthProvider.credential(user.email ?? '', password)
        : await googleCredential();

      if (credential) await askAuth(firebase.reauthenticateWithCredential(user, credential));

      return credential !== null;
    },

    sendPasswordReset: (email) => askAuth(firebase.sendPasswordResetEmail(auth, email)),
    sendVerificationEmail: async () => askAuth(firebase.sendEmailVerification(await currentUser())),
    refreshUser: async () => askAuth(firebase.reload(await currentUser())),
    deleteUser: async () => askAuth(firebase.deleteUser(await currentUser())),

    signOut() {
      signUpName = null;

      return firebase.signOut(auth);
    },
  };
}
