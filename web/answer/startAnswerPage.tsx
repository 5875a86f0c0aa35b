import type { FirebaseOptions } from 'firebase/app';
import { onAuthStateChanged, signOut, type Auth } from 'firebase/auth';
import { render } from 'preact';

import { readPageData } from '../shared/pageData';
import { openAnsweringDesk, type AnsweringDesk } from './answeringDesk';
import { Desk } from './Desk';
import { SignIn } from './SignIn';
import type { AnswerWords } from './words';

export function startAnswerPage(openAuth: (options: FirebaseOptions) => Auth): void {
  const { words, firebase } = readPageData<AnswerWords>();
  const auth = openAuth(firebase);
  let desk: AnsweringDesk | null = null;

  onAuthStateChanged(auth, (user) => {
    desk?.close();
    desk = user && openAnsweringDesk(auth.app, user.uid);

    render(
      desk ? (
        <Desk desk={desk} email={user?.email ?? ''} words={words} onSignOut={() => signOut(auth)} />
      ) : (
        <SignIn auth={auth} words={words} />
      ),
      document.body
    );
  });
}
