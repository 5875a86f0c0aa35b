import { createHmac } from 'node:crypto';

export function keyedHash(key: string, ...parts: string[]): string {
  return createHmac('sha256', key).update(JSON.stringify(parts)).digest('hex');
}

/** A lower-case UUID that nobody can guess, and that a retry of the same request gets again. */
export function keyedUuid(key: string, ...parts: string[]): string {
  return keyedHash(key, ...parts).replace(
    /^(.{8})(.{4}).(.{3}).(.{3})(.{12}).*$/,
    '$1-$2-4$3-8$4-$5'
  );
}
