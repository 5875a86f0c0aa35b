import uuid from 'react-native-uuid';

/** A lower-case UUID. It is unique but guessable, so it must never serve as a secret. */
export function newId(): string {
  return uuid.v4();
}
