import path from 'node:path';

import { build } from 'esbuild';

import { dependencies } from '../../functions/package.json';
import { buildPages, type PageOptions } from './buildPages';

export const RELEASE_PAGES = {
  entries: { join: 'web/join/index.ts', answer: 'web/answer/index.ts' },
  firestoreOrigin: 'https://firestore.googleapis.com',
};

export interface ServerBuild {
  entry: string;
  directory: string;
  pages: PageOptions;
}

/** Builds the functions with the pages that they serve, and returns every source file used. */
export async function buildServer({ entry, directory, pages }: ServerBuild): Promise<string[]> {
  const pageSources = await buildPages(path.join(directory, 'pages'), pages);

  const { metafile } = await build({
    entryPoints: [entry],
    outfile: path.join(directory, 'index.js'),
    bundle: true,
    platform: 'node',
    target: 'node20',
    external: Object.keys(dependencies),
    metafile: true,
  });

  return [...pageSources, ...Object.keys(metafile.inputs)];
}
