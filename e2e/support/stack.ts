// The dev server, its mailbox and the preview, on a temporary database.
import { expect } from '@playwright/test';
import { preview } from 'vite';
import { createViteConfig } from '../../packages/mobile/dev/vite/config.mts';
import { createTestDatabase } from '../../packages/server/test/support/testDatabase';
import {
  findFreePorts,
  getScriptArguments,
  startNodeProcess,
} from './processes';

async function waitForResponse(url, nodeProcess) {
  await expect(async () => {
    const response = await fetch(url).catch(() => null);
    expect(response?.ok, `${url}\n${nodeProcess.getOutput()}`).toBe(true);
  }).toPass({ timeout: 90_000 });
}

/** Without `mapPath`, the dev server imports the sample town. */
export async function startStack(mapPath) {
  const testDatabase = await createTestDatabase();
  const [PORT, PREVIEW_PORT] = await findFreePorts(2);
  // Empty values override a developer's `.env`, so the dev defaults apply.
  const environment = {
    DATABASE_URL: testDatabase.url,
    PORT,
    PREVIEW_PORT,
    HOST: '',
    SMTP_URL: '',
    TRUST_PROXY: '',
    WEARABLE_SECRET: '',
  };
  if (mapPath) {
    const importArguments = getScriptArguments(
      'packages/server/src/scripts/importMap.ts',
      mapPath
    );
    await startNodeProcess(importArguments, environment).waitForSuccess();
  }

  const server = startNodeProcess(
    getScriptArguments('packages/server/dev/main.ts'),
    environment
  );
  const previewServer = await preview({
    ...createViteConfig(environment, 'production'),
    build: { outDir: process.env.PREVIEW_BUILD_DIRECTORY },
  });
  const apiUrl = `http://127.0.0.1:${PORT}`;
  const previewUrl = `http://127.0.0.1:${PREVIEW_PORT}`;
  return {
    apiUrl,
    previewUrl,
    database: testDatabase.database,
    /** Includes every mail that the dev mailbox received. */
    getServerOutput: server.getOutput,
    waitUntilReady: () => waitForResponse(`${apiUrl}/health`, server),
    stop: async () => {
      await Promise.all([server.stop(), previewServer.close()]);
      await testDatabase.drop();
    },
  };
}
