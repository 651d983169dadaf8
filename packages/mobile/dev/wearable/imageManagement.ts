// The simulated wearable's SMP image management group. As in Zephyr, an upload's
// progress is held in RAM: it survives a dropped link but not a restart.
import { equalBytes } from '@noble/curves/abstract/utils';
import { sha256 } from '@noble/hashes/sha2';
import { z } from 'zod';
import type { StoreApi } from 'zustand/vanilla';
import { readSlotImage, type Flash } from './bootloader';

export const SMP_ERRORS = {
  invalidValue: { rc: 3 },
  badState: { rc: 6 },
  notSupported: { rc: 8 },
};

const bytesSchema = z.instanceof(Uint8Array);
const chunkSchema = z.object({ off: z.int().min(0), data: bytesSchema });
const firstChunkSchema = z.object({
  len: z.int().positive(),
  sha: bytesSchema,
});
const stateRequestSchema = z.object({
  hash: bytesSchema.optional(),
  confirm: z.boolean().optional(),
});

export interface ImageManagement {
  readImageState: () => object;
  writeImageState: (body: unknown) => object;
  uploadImage: (body: unknown) => object;
}

interface Upload {
  fileHash: Uint8Array;
  bytes: Uint8Array;
  offset: number;
}

export function createImageManagement(flash: StoreApi<Flash>): ImageManagement {
  let upload: Upload | null = null;

  function readImageState(): object {
    const { primary, secondary, swapType } = flash.getState();
    const confirmedSlot = swapType === 'revert' ? 1 : 0;
    const slots = secondary ? [primary, secondary] : [primary];
    return {
      images: slots.map(({ version, hash }, slot) => ({
        slot,
        version,
        hash,
        bootable: true,
        active: slot === 0,
        confirmed: slot === confirmedSlot,
        pending: slot === 1 && swapType === 'test',
      })),
    };
  }

  function writeImageState(body: unknown): object {
    const request = stateRequestSchema.safeParse(body).data;
    const { secondary, swapType } = flash.getState();
    if (request?.confirm) {
      if (swapType === 'revert') flash.setState({ swapType: 'none' });
      return readImageState();
    }
    if (
      !request?.hash ||
      !secondary ||
      !equalBytes(request.hash, secondary.hash)
    )
      return SMP_ERRORS.invalidValue;
    if (swapType === 'revert') return SMP_ERRORS.badState;
    flash.setState({ swapType: 'test' });
    return readImageState();
  }

  function writeChunk(target: Upload, data: Uint8Array): object {
    const { bytes, fileHash } = target;
    if (target.offset + data.length > bytes.length)
      return SMP_ERRORS.invalidValue;
    bytes.set(data, target.offset);
    target.offset += data.length;
    if (target.offset < bytes.length) return { off: target.offset };
    upload = null;
    flash.setState({ secondary: readSlotImage(bytes) });
    return { off: target.offset, match: equalBytes(sha256(bytes), fileHash) };
  }

  function startUpload(body: unknown, data: Uint8Array): object {
    const request = firstChunkSchema.safeParse(body).data;
    if (!request) return SMP_ERRORS.invalidValue;
    if (upload && equalBytes(upload.fileHash, request.sha))
      return { off: upload.offset };
    if (flash.getState().swapType !== 'none') return SMP_ERRORS.badState;
    flash.setState({ secondary: null });
    upload = {
      fileHash: request.sha,
      bytes: new Uint8Array(request.len),
      offset: 0,
    };
    return writeChunk(upload, data);
  }

  function uploadImage(body: unknown): object {
    const chunk = chunkSchema.safeParse(body).data;
    if (!chunk) return SMP_ERRORS.invalidValue;
    if (chunk.off === 0) return startUpload(body, chunk.data);
    if (chunk.off !== upload?.offset) return { off: upload?.offset ?? 0 };
    return writeChunk(upload, chunk.data);
  }

  return { readImageState, writeImageState, uploadImage };
}
