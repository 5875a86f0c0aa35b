import path from 'node:path';

import { LANGUAGES } from '@farline/common/locales/languages';
import { Router, type Request, type Response } from 'express';

import type { Deps } from '../core/deps';

const SUFFIXES: Record<string, string> = { br: '.br', gzip: '.gz' };

const PAGE_HEADERS = {
  'Cache-Control': 'no-cache',
  // A room's link is its key, so it must not travel to other sites or into search results.
  'Referrer-Policy': 'strict-origin',
  'X-Robots-Tag': 'noindex',
  'Content-Security-Policy': "frame-ancestors 'none'; object-src 'none'; base-uri 'none'",
};

const ASSET_HEADERS = { 'Cache-Control': 'public, max-age=31536000, immutable' };

export function pageRoutes({ pagesDirectory }: Deps): Router {
  function sendPrecompressed(request: Request, response: Response, file: string, headers: object) {
    const encoding = Object.keys(SUFFIXES).find((known) => request.acceptsEncodings(known));

    response
      .type(path.extname(file))
      .vary('Accept-Encoding')
      .sendFile(encoding ? `${file}${SUFFIXES[encoding]}` : file, {
        root: pagesDirectory,
        headers: { ...headers, ...(encoding && { 'Content-Encoding': encoding }) },
      });
  }

  const page = (name: string) => (request: Request, response: Response) => {
    const language = request.acceptsLanguages(...LANGUAGES) || 'en';

    response.vary('Accept-Language');
    sendPrecompressed(request, response, `${name}.${language}.html`, PAGE_HEADERS);
  };

  return Router()
    .get('/', (_request, response) => response.redirect('/answer'))
    .get('/r/*link', page('join'))
    .get('/answer', page('answer'))
    .get('/assets/:file', (request, response) =>
      sendPrecompressed(request, response, `assets/${request.params.file}`, ASSET_HEADERS)
    );
}
