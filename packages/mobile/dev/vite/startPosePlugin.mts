// A Vite plugin that serves the walker's start, so the API needs no dev route.
import type { ServerResponse } from 'node:http';
import type { Plugin, ViteDevServer } from 'vite';
import { findPreviewStart } from '../../../server/dev/previewStart';
import {
  closeDatabase,
  openDatabase,
} from '../../../server/src/services/db/connection';

async function sendStartPose(
  databaseUrl: string,
  response: ServerResponse
): Promise<void> {
  const database = openDatabase(databaseUrl);
  try {
    response.end(JSON.stringify(await findPreviewStart(database)));
  } catch (error) {
    response.writeHead(503).end(String(error));
  } finally {
    await closeDatabase(database);
  }
}

export function createStartPosePlugin(databaseUrl: string): Plugin {
  function addMiddleware({
    middlewares,
  }: Pick<ViteDevServer, 'middlewares'>): void {
    middlewares.use(
      '/start-pose',
      (_request, response) => void sendStartPose(databaseUrl, response)
    );
  }
  return {
    name: 'start-pose',
    configureServer: addMiddleware,
    configurePreviewServer: addMiddleware,
  };
}
