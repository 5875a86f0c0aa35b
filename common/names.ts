import { MAX_NAME_LENGTH } from './api/limits';

// Zero-width spaces and direction overrides would let a name hide, or reorder the text around it.
const INVISIBLE = /[\u200b\u200e\u200f\u202a-\u202e\u2060\u2066-\u2069\ufeff]/g;

export function cleanName(typed: string): string {
  return typed.normalize('NFC').replace(INVISIBLE, '').replace(/\s+/g, ' ').trim();
}

/** Counts code points, so that an emoji or a rare ideograph is one character. */
export function characterCount(text: string): number {
  return Array.from(text).length;
}

export function isValidName(name: string): boolean {
  return name !== '' && characterCount(name) <= MAX_NAME_LENGTH;
}

export function initialsOf(name: string): string {
  const letters = name.split(' ').flatMap((word) => /^\p{L}/u.exec(word) ?? []);
  const firstAndLast = letters.length > 2 ? [letters[0], letters[letters.length - 1]] : letters;

  return firstAndLast.join('').toUpperCase();
}
