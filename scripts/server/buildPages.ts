import { mkdir, readFile, writeFile } from 'node:fs/promises';
import path from 'node:path';
import { promisify } from 'node:util';
import { runInThisContext } from 'node:vm';
import { brotliCompress, gzip } from 'node:zlib';

import { LANGUAGES, type Language } from '@farline/common/locales/languages';
import { build, type BuildOptions } from 'esbuild';

const PAGES = {
  join: { wording: ['join', 'room', 'errors'], inlineScript: 'web/join/early.ts' },
  answer: { wording: ['answer', 'call', 'signIn', 'errors'], inlineScript: null },
};

type PageName = keyof typeof PAGES;

export interface PageOptions {
  entries: Record<PageName, string>;
  firebase: { projectId: string; apiKey: string; authDomain: string };
  firestoreOrigin: string;
}

interface Renderer {
  renderDocument(parts: object): string;
}

const FOR_BROWSERS = {
  bundle: true,
  minify: true,
  write: false,
  metafile: true,
  legalComments: 'none',
  target: ['chrome109', 'firefox115', 'safari16'],
} as const satisfies BuildOptions;

async function bundleToText(entry: string, options: BuildOptions = {}): Promise<string> {
  const { outputFiles } = await build({ ...options, ...FOR_BROWSERS, entryPoints: [entry] });

  return outputFiles.map((file) => file.text).join('');
}

async function writeCompressed(file: string, text: string): Promise<void> {
  await mkdir(path.dirname(file), { recursive: true });

  await writeFile(file, text);
  await writeFile(`${file}.gz`, await promisify(gzip)(text));
  await writeFile(`${file}.br`, await promisify(brotliCompress)(text));
}

async function readWords(language: Language, names: string[]): Promise<object> {
  const files = names.map(async (name): Promise<[string, unknown]> => [
    name,
    JSON.parse(await readFile(`common/locales/${language}/${name}.json`, 'utf8')),
  ]);

  return Object.fromEntries(await Promise.all(files));
}

/** The renderer is Preact JSX, so it is bundled with the pages' own settings before it is run. */
async function loadRenderer(): Promise<Renderer> {
  const code = await bundleToText('web/renderDocument.tsx', { globalName: 'renderer' });

  return runInThisContext(`${code}; renderer`) as Renderer;
}

async function buildPage(name: PageName, directory: string, options: PageOptions) {
  const page = PAGES[name];
  const renderer = await loadRenderer();

  const { outputFiles, metafile } = await build({
    ...FOR_BROWSERS,
    entryPoints: [options.entries[name]],
    entryNames: `${name}-[hash]`,
    outdir: path.join(directory, 'assets'),
    format: 'esm',
    splitting: true,
  });
  await Promise.all(outputFiles.map((file) => writeCompressed(file.path, file.text)));

  const script = outputFiles
    .map((file) => `/assets/${path.basename(file.path)}`)
    .find((address) => address.startsWith(`/assets/${name}-`));

  const parts = {
    script,
    css: await bundleToText(`web/${name}/${name}.css`),
    inlineScript: page.inlineScript ? await bundleToText(page.inlineScript) : '',
    firestoreOrigin: options.firestoreOrigin,
  };

  for (const language of LANGUAGES) {
    const data = { words: await readWords(language, page.wording), firebase: options.firebase };
    const html = renderer.renderDocument({ ...parts, language, data });

    await writeCompressed(path.join(directory, `${name}.${language}.html`), html);
  }

  return Object.keys(metafile.inputs);
}

/** Builds both pages in every language, and returns the source files that went into them. */
export async function buildPages(directory: string, options: PageOptions): Promise<string[]> {
  const sources = await Promise.all([
    buildPage('join', directory, options),
    buildPage('answer', directory, options),
  ]);

  return sources.flat();
}
