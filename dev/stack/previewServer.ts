import path from 'node:path';

import { build, createServer, preview, type InlineConfig } from 'vite';

import { originOf } from '../addresses';
import { onStop } from './services';
import type { Stack } from './startStack';

// React Native libraries keep their browser code in .web files.
const EXTENSIONS = ['.web.tsx', '.web.ts', '.web.js', '.tsx', '.ts', '.mjs', '.js', '.json'];

function configFor({ directory, ports }: Stack, isDevelopment: boolean): InlineConfig {
  const server = {
    host: '127.0.0.1',
    port: ports.preview,
    strictPort: true,
    proxy: {
      '/guest': {
        target: originOf(ports.web),
        rewrite: (url: string) => url.replace('/guest', ''),
      },
    },
  };
  const moduleTypes = { '.js': 'jsx', '.png': 'dataurl' } as const;

  return {
    configFile: false,
    root: 'dev/preview',
    cacheDir: path.resolve(directory, 'preview-cache'),
    logLevel: 'error',
    define: { __DEV__: isDevelopment, global: 'globalThis' },
    resolve: {
      extensions: EXTENSIONS,
      alias: { 'react-native': 'react-native-web', '@': path.resolve('src') },
    },
    optimizeDeps: { rolldownOptions: { moduleTypes, resolve: { extensions: EXTENSIONS } } },
    build: {
      outDir: path.resolve(directory, 'preview'),
      emptyOutDir: true,
      rolldownOptions: { moduleTypes: { '.js': 'jsx' } },
    },
    server,
    preview: server,
  };
}

/** Serves the preview with hot reloading. */
export async function startPreview(stack: Stack): Promise<void> {
  const server = await createServer(configFor(stack, true));

  onStop(() => server.close());
  await server.listen();
}

/** Serves an optimised build of the preview, which loads quickly enough for tests. */
export async function servePreviewBuild(stack: Stack): Promise<void> {
  await build(configFor(stack, false));
  const server = await preview(configFor(stack, false));

  onStop(() => server.close());
}
