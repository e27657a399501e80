import { fileURLToPath } from 'node:url';

import { defineConfig } from 'vite';

import { createBabelPlugin } from './dev/preview/server/babelPlugin.mjs';
import { createPdfPlugin } from './dev/preview/server/pdfPlugin.mjs';
import { createServerProxy } from './dev/preview/server/serverProxy.mjs';
import { readSettings } from './dev/runner/settings.mjs';

const BASE_PATH = '/app/';

// Libraries pick their browser implementation by extension. The app has no .web.js file.
const extensions = [
  '.web.js',
  '.web.ts',
  '.web.tsx',
  '.mjs',
  '.js',
  '.ts',
  '.tsx',
  '.json',
];
const moduleTypes = { '.js': 'jsx' };

export default defineConfig(({ mode }) => {
  const { previewPort, serverUrl } = readSettings();
  const define = {
    global: 'globalThis',
    __DEV__: String(mode !== 'production'),
  };
  const babelPlugin = createBabelPlugin();
  return {
    root: fileURLToPath(new URL('dev/preview', import.meta.url)),
    base: BASE_PATH,
    define,
    plugins: [babelPlugin, createPdfPlugin(`${BASE_PATH}pdf`)],
    resolve: {
      extensions,
      alias: [{ find: /^react-native$/, replacement: 'react-native-web' }],
    },
    server: {
      port: previewPort,
      strictPort: true,
      proxy: createServerProxy(BASE_PATH, serverUrl),
    },
    optimizeDeps: {
      rolldownOptions: {
        resolve: { extensions },
        transform: { define },
        moduleTypes,
        plugins: [babelPlugin],
      },
    },
    build: {
      outDir: '../../build/preview',
      emptyOutDir: true,
      // Readable stack traces in test failures.
      minify: false,
      reportCompressedSize: false,
      chunkSizeWarningLimit: Infinity,
      rolldownOptions: {
        moduleTypes,
        checks: { moduleLevelDirective: false, bundlerTimings: false },
      },
    },
  };
});
