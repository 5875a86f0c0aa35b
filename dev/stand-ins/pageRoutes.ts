import path from 'node:path';

import { darkPalette, lightPalette, type Palette } from '@farline/common/theme';
import { build } from 'esbuild';
import { Router } from 'express';

const PAGES = path.join(__dirname, 'pages');

const cssVariables = (palette: Palette) =>
  Object.entries(palette)
    .map(([name, colour]) => `--${name}: ${colour};`)
    .join(' ');

const html = (title: string, base: string) => `<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1" />
    <title>${title}</title>
    <link rel="icon" href="data:," />
    <link rel="stylesheet" href="${base}/page.css" />
    <style>
      :root { ${cssVariables(lightPalette)} }
      @media (prefers-color-scheme: dark) { :root { ${cssVariables(darkPalette)} } }
    </style>
    <script defer src="${base}/page.js"></script>
  </head>
  <body></body>
</html>`;

async function bundle(entry: string) {
  const { outputFiles } = await build({
    entryPoints: [path.join(PAGES, entry)],
    bundle: true,
    write: false,
  });

  return outputFiles[0]?.text;
}

/** Serves one folder of pages/. It is bundled for each visit, so a reload shows an edit. */
export function pageRoutes(title: string, folder: string): Router {
  return Router()
    .get('/', (request, response) => {
      response.send(html(title, request.baseUrl));
    })
    .get('/page.js', async (_request, response) => {
      response.type('js').send(await bundle(`${folder}/main.tsx`));
    })
    .get('/page.css', async (_request, response) => {
      response.type('css').send(await bundle('page.css'));
    });
}
