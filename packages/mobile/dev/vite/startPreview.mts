// Serves the browser preview with hot reloading.
import { createServer } from 'vite';
import { loadEnvironment } from '../../../server/src/config/environment';
import { runCommand } from '../../../server/src/scripts/runCommand';
import { createViteConfig } from './config.mts';

runCommand(async () => {
  const server = await createServer(
    createViteConfig(loadEnvironment(), 'development')
  );
  await server.listen().catch((cause: Error) => {
    throw new Error(`Cannot listen on PREVIEW_PORT: ${cause.message}`, {
      cause,
    });
  });
});
