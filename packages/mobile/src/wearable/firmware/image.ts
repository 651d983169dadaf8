// Checks a downloaded firmware file against the release that the server offered.
import { sha256 } from '@noble/hashes/sha2';
import { bytesToHex } from '@noble/hashes/utils';
import { parseMcubootImage, type FirmwareRelease } from '@noonward/shared';
import { waitForDelay, type Clock } from '../../devices/clock';

const HASH_SLICE_SIZE = 16 * 1024;

export interface FirmwareImage {
  version: string;
  bytes: Uint8Array;
  /** SHA-256 of `bytes`. It identifies an upload, so that it can be resumed. */
  fileHash: Uint8Array;
  /** The hash inside the image. It identifies the image once it is in a slot. */
  imageHash: Uint8Array;
}

/** Hermes has no JIT: hashing in one turn would hold up object alerts for seconds. */
async function hashInSlices(
  bytes: Uint8Array,
  clock: Clock
): Promise<Uint8Array> {
  const hash = sha256.create();
  for (let offset = 0; offset < bytes.length; offset += HASH_SLICE_SIZE) {
    hash.update(bytes.subarray(offset, offset + HASH_SLICE_SIZE));
    await waitForDelay(clock, 0);
  }
  return hash.digest();
}

/** Resolves null unless `bytes` is exactly the MCUboot image of `release`. */
export async function verifyImage(
  bytes: Uint8Array,
  release: FirmwareRelease,
  clock: Clock
): Promise<FirmwareImage | null> {
  const fileHash = await hashInSlices(bytes, clock);
  if (bytesToHex(fileHash) !== release.sha256) return null;
  try {
    const { version, hash } = parseMcubootImage(bytes);
    return version === release.version
      ? { version, bytes, fileHash, imageHash: hash.value }
      : null;
  } catch {
    return null;
  }
}
