// A simulated MCUboot in swap mode: two slots, a signature check, a test boot
// and a revert.
import { ed25519 } from '@noble/curves/ed25519';
import { sha256 } from '@noble/hashes/sha2';
import { parseMcubootImage } from '@noonward/shared';
import { DEV_FIRMWARE_PUBLIC_KEY_HEX } from '../../../server/dev/devKeys';

interface SlotImage {
  version: string;
  hash: Uint8Array;
  bytes: Uint8Array;
}

/** What survives a power cycle. */
export interface Flash {
  primary: SlotImage;
  secondary: SlotImage | null;
  /** What the next boot does. 'revert' means that `primary` is unconfirmed. */
  swapType: 'none' | 'test' | 'revert';
}

export function createFactoryFlash(version: string): Flash {
  const bytes = new Uint8Array();
  return {
    primary: { version, bytes, hash: sha256(bytes) },
    secondary: null,
    swapType: 'none',
  };
}

/** Returns null if `bytes` does not have the structure of an image. */
export function readSlotImage(bytes: Uint8Array): SlotImage | null {
  try {
    const { version, hash } = parseMcubootImage(bytes);
    return { version, bytes, hash: hash.value };
  } catch {
    return null;
  }
}

function hasValidSignature({ bytes }: SlotImage): boolean {
  const { hashedBytes, signature } = parseMcubootImage(bytes);
  return (
    signature?.algorithm === 'ed25519' &&
    ed25519.verify(
      signature.value,
      sha256(hashedBytes),
      DEV_FIRMWARE_PUBLIC_KEY_HEX
    )
  );
}

/** Returns the flash as one boot leaves it. */
export function runBootloader(flash: Flash): Flash {
  const { primary, secondary, swapType } = flash;
  if (swapType === 'none' || !secondary) return flash;
  if (swapType === 'test' && !hasValidSignature(secondary)) {
    return { primary, secondary: null, swapType: 'none' };
  }
  return {
    primary: secondary,
    secondary: primary,
    swapType: swapType === 'test' ? 'revert' : 'none',
  };
}
