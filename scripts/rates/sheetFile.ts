import { readFile, stat } from 'node:fs/promises';

import { ImportError } from './importError';

const MAX_MEGABYTES = 50;

export async function readSheetFile(path: string): Promise<string> {
  const unreadable = (error: Error) => {
    throw new ImportError(`Cannot read ${path}: ${error.message}`);
  };

  const { size } = await stat(path).catch(unreadable);
  if (size > MAX_MEGABYTES * 1_000_000) {
    throw new ImportError(`${path} is over the limit of ${MAX_MEGABYTES} MB.`);
  }

  const bytes = await readFile(path).catch(unreadable);

  try {
    return new TextDecoder('utf-8', { fatal: true }).decode(bytes);
  } catch {
    throw new ImportError(`${path} is not UTF-8 text. Save it as "CSV UTF-8".`);
  }
}
