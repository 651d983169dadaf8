// Builds the preview once, so that each test loads one bundle.
import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { build } from 'vite';
import { createViteConfig } from '../../packages/mobile/dev/vite/config.mts';

export default async function buildPreview() {
  const outDir = await mkdtemp(path.join(tmpdir(), 'noonward-preview-'));
  const config = createViteConfig({}, 'production');
  await build({
    ...config,
    build: { ...config.build, outDir, emptyOutDir: true },
  });
  process.env.PREVIEW_BUILD_DIRECTORY = outDir;
  return () => rm(outDir, { recursive: true });
}
