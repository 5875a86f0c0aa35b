import path from 'node:path';

const ROOT = path.resolve(__dirname, '..');
const UNSHIPPED_FOLDERS = ['dev', 'tests'];

/** Takes the source files of a release bundle, each absolute or relative to the project's root. */
export function assertNothingFromDev(paths: string[]): void {
  const strays = paths
    .map((file) => path.relative(ROOT, path.resolve(ROOT, file)))
    .filter((file) => UNSHIPPED_FOLDERS.some((folder) => file.startsWith(folder + path.sep)));

  if (strays.length > 0) {
    throw new Error(`A release bundle holds files that must not ship: ${strays.join(', ')}`);
  }
}
