import { errorCodeOf, type ErrorCode } from '@farline/common/api/errors';
import { askAuth, toAuthRefusal } from '@farline/common/backend/authErrors';
import {
  browserPopupRedirectResolver,
  GoogleAuthProvider,
  signInWithEmailAndPassword,
  signInWithPopup,
  type Auth,
  type AuthError,
} from 'firebase/auth';
import { useState } from 'preact/hooks';

import { Frame } from '../shared/Frame';
import type { AnswerWords } from './words';

const CANCELLED = ['auth/popup-closed-by-user', 'auth/cancelled-popup-request'];

export function SignIn({ auth, words }: { auth: Auth; words: AnswerWords }) {
  const [email, setEmail] = useState('');
  const [password, setPassword] = useState('');
  const [busy, setBusy] = useState(false);
  const [error, setError] = useState<ErrorCode | null>(null);

  function withEmail(event: Event) {
    event.preventDefault();
    setBusy(true);

    askAuth(signInWithEmailAndPassword(auth, email.trim(), password))
      .catch((failure: unknown) => setError(errorCodeOf(failure)))
      .finally(() => setBusy(false));
  }

  function withGoogle() {
    signInWithPopup(auth, new GoogleAuthProvider(), browserPopupRedirectResolver).catch(
      (failure: AuthError) =>
        setError(CANCELLED.includes(failure.code) ? null : errorCodeOf(toAuthRefusal(failure)))
    );
  }

  return (
    <Frame>
      <h1>{words.answer.title}</h1>
      <p class="supporting">{words.answer.intro}</p>

      <form onSubmit={withEmail}>
        <label>
          {words.signIn.email}
          <input
            type="email"
            autoComplete="email"
            required
            value={email}
            onInput={(event) => setEmail(event.currentTarget.value)}
          />
        </label>

        <label>
          {words.signIn.password}
          <input
            type="password"
            autoComplete="current-password"
            required
            value={password}
            onInput={(event) => setPassword(event.currentTarget.value)}
          />
        </label>

        <p class="error" role="alert">
          {error && words.errors[error]}
        </p>

        <button class="button" disabled={busy}>
          {busy ? words.answer.loading : words.signIn.signIn}
        </button>
      </form>

      <button class="button outline" onClick={withGoogle}>
        {words.signIn.google}
      </button>
    </Frame>
  );
}
