import { fileURLToPath } from 'node:url';

import { createLogger, defineConfig } from 'vite';

const port = Number(process.env.PREVIEW_PORT ?? 5173);
const apiPort = Number(process.env.API_PORT ?? 8000);

// Libraries ship their browser implementations as `.web.*` files.
const extensions = [
  '.web.tsx',
  '.web.ts',
  '.web.js',
  '.tsx',
  '.ts',
  '.mjs',
  '.js',
];

// The icon library requires this only in an Expo web app, which the preview is not.
const external = ['expo-font'];

const serverOptions = {
  host: '127.0.0.1',
  port,
  strictPort: true,
  proxy: {
    '/api/': {
      target: `http://127.0.0.1:${apiPort}`,
      ws: true,
      rewrite: (path: string) => path.replace(/^\/api/, ''),
    },
  },
};

/** Closing a page resets its proxied socket, which is not a failure. */
function createQuietLogger() {
  const logger = createLogger('warn');
  const logError = logger.error;
  logger.error = (message, options) => {
    if (!/ws proxy.*(ECONNRESET|EPIPE)/s.test(message)) {
      logError(message, options);
    }
  };
  return logger;
}

export default defineConfig(({ mode }) => ({
  customLogger: createQuietLogger(),
  root: fileURLToPath(new URL('.', import.meta.url)),
  cacheDir: `../node_modules/.vite/preview-${port}`,
  define: {
    __DEV__: JSON.stringify(mode === 'development'),
    global: 'globalThis',
    'process.env.JEST_WORKER_ID': 'undefined',
  },
  resolve: {
    alias: [{ find: /^react-native$/, replacement: 'react-native-web' }],
    extensions,
  },
  optimizeDeps: { rolldownOptions: { external, resolve: { extensions } } },
  build: {
    emptyOutDir: true,
    chunkSizeWarningLimit: 4000,
    // Libraries carry 'use client' directives, which mean nothing here.
    rolldownOptions: { external, checks: { moduleLevelDirective: false } },
  },
  server: serverOptions,
  preview: serverOptions,
}));
