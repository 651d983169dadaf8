// npm run firmware:publish -- FILE: offers a signed MCUboot image to wearables.
import { readFile, stat } from 'node:fs/promises';
import { loadEnvironment, parseDatabaseUrl } from '../config/environment';
import { closeDatabase } from '../services/db/connection';
import { connectOrCreateDatabase } from '../services/db/createDatabase';
import { migrateDatabase } from '../services/db/migrate';
import type { Row } from '../services/db/tables';
import { FirmwareService } from '../services/wearables/firmware';
import { verifyFirmwareImage } from '../services/wearables/firmwareImage';
import { getFileArgument, runCommand } from './runCommand';

const MAX_IMAGE_SIZE_MIB = 16;

async function readRelease(filePath: string): Promise<Row<'firmwareReleases'>> {
  try {
    const { size } = await stat(filePath);
    if (size > MAX_IMAGE_SIZE_MIB * 2 ** 20) {
      throw new Error(`The file is larger than ${MAX_IMAGE_SIZE_MIB} MiB.`);
    }
    return verifyFirmwareImage(await readFile(filePath));
  } catch (cause) {
    throw new Error(`Cannot publish ${filePath}: ${(cause as Error).message}`, {
      cause,
    });
  }
}

runCommand(async () => {
  const release = await readRelease(getFileArgument('firmware:publish'));
  const database = await connectOrCreateDatabase(
    parseDatabaseUrl(loadEnvironment())
  );
  await migrateDatabase(database);
  const firmware = new FirmwareService(database.kysely);
  await firmware.publishRelease(release);
  const latest = await firmware.getLatestRelease();
  await closeDatabase(database);
  console.log(
    `Published firmware ${release.version}: ${release.size} bytes, SHA-256 ${release.sha256}.`
  );
  console.log(`Wearables are offered the highest version, ${latest.version}.`);
});
