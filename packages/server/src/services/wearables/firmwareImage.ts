// Checks that a file is an intact, signed MCUboot image. Only the wearable's
// bootloader holds the public key, so the signature's value is checked there.
import { createHash } from 'node:crypto';
import { parseMcubootImage } from '@noonward/shared';
import type { Row } from '../db/tables';
import { computeSha256 } from '../sha256';

/** Returns the release for `image`, or throws an Error that names its defect. */
export function verifyFirmwareImage(image: Buffer): Row<'firmwareReleases'> {
  const { version, hashedBytes, hash, signature, size } =
    parseMcubootImage(image);
  if (!signature) {
    throw new Error('The image is not signed. Pass --key to imgtool sign.');
  }
  const actualHash = createHash(hash.algorithm).update(hashedBytes).digest();
  if (!actualHash.equals(hash.value)) {
    throw new Error(
      'The image does not match its hash: it is corrupt or encrypted.'
    );
  }
  // A padded image ends in a trailer that can mark it confirmed, and the
  // bootloader would then not revert a failed update.
  if (image.length > size) {
    throw new Error(
      `The file has ${image.length - size} bytes after the image. Sign it without --pad or --confirm.`
    );
  }
  return { version, size, sha256: computeSha256(image), image };
}
