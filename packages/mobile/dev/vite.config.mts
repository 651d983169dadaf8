// Serves the browser preview, with the dev server behind /api.
import react from '@vitejs/plugin-react';
import { defineConfig } from 'vite';
import { loadEnvironment, parseDatabaseUrl } from '../../server/src/config/env';
import { createStartPosePlugin } from './preview/startPosePlugin.mts';

const environment = loadEnvironment();
const { PORT = '3000', PREVIEW_PORT = '5173' } = environment;

// The `.web.*` extensions come first so that libraries find their own web files.
const BASE_EXTENSIONS = ['.tsx', '.ts', '.mjs', '.js'];
const extensions = [
  ...BASE_EXTENSIONS.map(extension => `.web${extension}`),
  ...BASE_EXTENSIONS,
  '.json',
];
const address = {
  host: '127.0.0.1',
  port: Number(PREVIEW_PORT),
  strictPort: true,
};

export default defineConfig(({ command }) => ({
  root: import.meta.dirname,
  logLevel: 'warn',
  clearScreen: false,
  plugins: [react(), createStartPosePlugin(parseDatabaseUrl(environment))],
  define: { __DEV__: command === 'serve', global: 'globalThis' },
  resolve: {
    alias: [{ find: /^react-native$/, replacement: 'react-native-web' }],
    extensions,
  },
  optimizeDeps: { rolldownOptions: { resolve: { extensions } } },
  server: {
    ...address,
    proxy: {
      '/api/': {
        target: `http://127.0.0.1:${PORT}`,
        rewrite: path => path.replace(/^\/api/, ''),
      },
    },
  },
  preview: address,
  build: { chunkSizeWarningLimit: 3000 },
}));
