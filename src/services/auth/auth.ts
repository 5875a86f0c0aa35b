import type { Cancel } from '@farline/common/cancel';

export interface SignedInUser {
  id: string;
  email: string;
  emailVerified: boolean;
  /** The name given at sign-up, or by Google. Settings holds the one that others see. */
  profileName: string | null;
  provider: 'password' | 'google';
}

/** Every method rejects with a Refusal. */
export interface Auth {
  /** Reports the stored user, after a check with the server that may be slow, then every change. */
  watchUser(listener: (user: SignedInUser | null) => void): Cancel;
  signIn(email: string, password: string): Promise<void>;
  signUp(name: string, email: string, password: string): Promise<void>;
  signInWithGoogle(): Promise<void>;
  sendPasswordReset(email: string): Promise<void>;
  sendVerificationEmail(): Promise<void>;
  /** Finds out whether the email has been verified meanwhile. */
  refreshUser(): Promise<void>;
  /** A Google user needs no password. False when they cancel. */
  signInAgain(password: string): Promise<boolean>;
  deleteUser(): Promise<void>;
  signOut(): Promise<void>;
}

/** Runs Google's sign-in flow. Null when the user cancels. */
export type GetGoogleIdToken = () => Promise<string | null>;
