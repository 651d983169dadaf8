// Builds the preview once, so that each test loads one bundle.
import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { getViteArguments, startNodeProcess } from './processes';

export default async function buildPreview() {
  const outputDirectory = await mkdtemp(
    path.join(tmpdir(), 'noonward-preview-')
  );
  await startNodeProcess(
    getViteArguments('build', '--outDir', outputDirectory)
  ).waitForSuccess();
  process.env.PREVIEW_BUILD_DIRECTORY = outputDirectory;
  return () => rm(outputDirectory, { recursive: true });
}
