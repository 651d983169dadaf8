// Published firmware. Images are stored in PostgreSQL, so every process serves them.
import {
  compareFirmwareVersions,
  type FirmwareRelease,
} from '@noonward/shared';
import type { Queryable, Row } from '../db/tables';
import { createRefusal } from '../httpError';

export class FirmwareService {
  constructor(private readonly db: Queryable) {}

  /** Highest version first. */
  async listReleases(): Promise<FirmwareRelease[]> {
    const releases = await this.db
      .selectFrom('firmwareReleases')
      .select(['version', 'size', 'sha256'])
      .execute();
    return releases.sort((first, second) =>
      compareFirmwareVersions(second.version, first.version)
    );
  }

  async getLatestRelease(): Promise<FirmwareRelease> {
    const latest = (await this.listReleases()).at(0);
    if (!latest) throw createRefusal('firmware_not_found');
    return latest;
  }

  async getImage(version: string): Promise<Buffer> {
    const { image } = await this.db
      .selectFrom('firmwareReleases')
      .select('image')
      .where('version', '=', version)
      .executeTakeFirstOrThrow(() => createRefusal('firmware_not_found'));
    return image;
  }

  /** A version's image never changes, because phones resume uploads of it. */
  async publishRelease(release: Row<'firmwareReleases'>): Promise<void> {
    const { version, sha256 } = release;
    await this.db
      .insertInto('firmwareReleases')
      .values(release)
      .onConflict(conflict => conflict.doNothing())
      .execute();
    const releases = await this.listReleases();
    if (!releases.some(stored => stored.sha256 === sha256)) {
      throw new Error(
        `Version ${version} is already published with different contents. Sign the image with a new version.`
      );
    }
  }
}
