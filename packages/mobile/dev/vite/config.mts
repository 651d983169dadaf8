// The Vite configuration of the browser preview, with the dev server behind /api.
import path from 'node:path';
import react from '@vitejs/plugin-react';
import type { InlineConfig } from 'vite';
import {
  parseDatabaseUrl,
  type Environment,
} from '../../../server/src/config/environment';
import { createStartPosePlugin } from './startPosePlugin.mts';

const BASE_EXTENSIONS = ['.tsx', '.ts', '.mjs', '.js'];
// The `.web.*` extensions come first so that libraries find their own web files.
const EXTENSIONS = [
  ...BASE_EXTENSIONS.map(extension => `.web${extension}`),
  ...BASE_EXTENSIONS,
  '.json',
];

export function createViteConfig(
  environment: Environment,
  mode: 'development' | 'production'
): InlineConfig {
  const { PORT = '3000', PREVIEW_PORT = '5173' } = environment;
  const address = {
    host: '127.0.0.1',
    port: Number(PREVIEW_PORT),
    strictPort: true,
  };
  return {
    mode,
    configFile: false,
    root: path.join(import.meta.dirname, '..'),
    logLevel: 'warn',
    clearScreen: false,
    plugins: [react(), createStartPosePlugin(parseDatabaseUrl(environment))],
    define: { __DEV__: mode === 'development', global: 'globalThis' },
    resolve: {
      alias: [{ find: /^react-native$/, replacement: 'react-native-web' }],
      extensions: EXTENSIONS,
    },
    optimizeDeps: { rolldownOptions: { resolve: { extensions: EXTENSIONS } } },
    server: {
      ...address,
      proxy: {
        '/api/': {
          target: `http://127.0.0.1:${PORT}`,
          rewrite: url => url.replace(/^\/api/, ''),
        },
      },
    },
    preview: address,
    build: { chunkSizeWarningLimit: 3000 },
  };
}
