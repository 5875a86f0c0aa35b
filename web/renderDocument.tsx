// Runs in the build, not in a browser.

import type { Language } from '@farline/common/locales/languages';
import { callColors, darkPalette, iconPaths, lightPalette } from '@farline/common/theme';
import { renderToString } from 'preact-render-to-string';

import type { AnswerWords } from './answer/words';
import { Lobby } from './join/Lobby';
import type { JoinWords } from './join/words';
import { PAGE_DATA_ID, type PageData } from './shared/pageData';

export interface PageParts {
  language: Language;
  data: PageData<JoinWords | AnswerWords>;
  css: string;
  inlineScript: string;
  script: string;
  firestoreOrigin: string;
}

const variables = (colors: object, prefix = '') =>
  Object.entries(colors)
    .map(([name, color]) => `--${prefix}${name}:${color}`)
    .join(';');

const THEME =
  `:root{${variables(lightPalette)};${variables(callColors, 'call-')}}` +
  `@media(prefers-color-scheme:dark){:root{${variables(darkPalette)}}}`;

const FAVICON = renderToString(
  <svg xmlns="http://www.w3.org/2000/svg" viewBox="-4 -4 32 32">
    <rect x="-4" y="-4" width="32" height="32" rx="7" fill={lightPalette.accent} />
    <path d={iconPaths.logo} fill="none" stroke={lightPalette.onFill} stroke-width="2.5" />
  </svg>
);

const raw = (__html: string) => ({ dangerouslySetInnerHTML: { __html } });

export function renderDocument(parts: PageParts): string {
  const { words } = parts.data;
  const title = 'join' in words ? words.join.title : words.answer.title;
  const data = JSON.stringify(parts.data).replaceAll('<', '\\u003c');

  const page = (
    <html lang={parts.language}>
      <head>
        <meta charset="utf-8" />
        <meta
          name="viewport"
          content="width=device-width,initial-scale=1,interactive-widget=resizes-content"
        />
        <title>{title}</title>
        <meta property="og:title" content={title} />
        <link rel="icon" href={`data:image/svg+xml,${encodeURIComponent(FAVICON)}`} />

        {parts.inlineScript && (
          <script data-firestore={parts.firestoreOrigin} {...raw(parts.inlineScript)} />
        )}
        <script type="module" src={parts.script} />

        <style {...raw(THEME + parts.css)} />
        <script type="application/json" id={PAGE_DATA_ID} {...raw(data)} />
      </head>

      <body>{'join' in words && <Lobby words={words} />}</body>
    </html>
  );

  return `<!doctype html>${renderToString(page)}`;
}
