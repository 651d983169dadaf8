// Checks a downloaded firmware file against the release that the server offered.
import { sha256 } from '@noble/hashes/sha2';
import { bytesToHex } from '@noble/hashes/utils';
import { parseMcubootImage, type FirmwareRelease } from '@noonward/shared';

export interface FirmwareImage {
  version: string;
  bytes: Uint8Array;
  /** SHA-256 of `bytes`. It identifies an upload, so that it can be resumed. */
  fileHash: Uint8Array;
  /** The hash inside the image. It identifies the image once it is in a slot. */
  imageHash: Uint8Array;
}

/** Returns null unless `bytes` is exactly the MCUboot image of `release`. */
export function verifyImage(
  bytes: Uint8Array,
  release: FirmwareRelease
): FirmwareImage | null {
  const fileHash = sha256(bytes);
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
