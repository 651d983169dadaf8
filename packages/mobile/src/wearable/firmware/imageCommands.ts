// The MCUmgr commands that an update uses.
import { bytesToHex } from '@noble/hashes/utils';
import { z } from 'zod';
import type { FirmwareImage } from './image';
import type { SmpClient } from './smpClient';
import { SMP_COMMANDS } from './smpFrames';

// Headings and object events share the link, so a request is kept short.
const MAX_FRAME_SIZE = 1024;
// The SMP header and the CBOR around the data of the largest upload request.
const UPLOAD_OVERHEAD_SIZE = 80;

const parametersSchema = z.object({
  buf_size: z.int().gt(UPLOAD_OVERHEAD_SIZE),
});

const slotSchema = z.object({
  hash: z.instanceof(Uint8Array),
  active: z.boolean().default(false),
  confirmed: z.boolean().default(false),
  pending: z.boolean().default(false),
});
type ImageSlot = z.infer<typeof slotSchema>;
const imageStateSchema = z.object({ images: slotSchema.array() });

// `match` comes with the last response: whether the flash has the file's hash.
const uploadResponseSchema = z.object({
  off: z.int().min(0),
  match: z.literal(true).optional(),
});

async function readSlots(smp: SmpClient): Promise<ImageSlot[]> {
  const { images } = await smp.sendRequest(
    SMP_COMMANDS.readImageState,
    {},
    imageStateSchema
  );
  return images;
}

export async function findImageSlot(
  smp: SmpClient,
  image: FirmwareImage
): Promise<ImageSlot | undefined> {
  const slots = await readSlots(smp);
  return slots.find(
    ({ hash }) => bytesToHex(hash) === bytesToHex(image.imageHash)
  );
}

export async function readChunkSize(smp: SmpClient): Promise<number> {
  const parameters = await smp.sendRequest(
    SMP_COMMANDS.readParameters,
    {},
    parametersSchema
  );
  return Math.min(parameters.buf_size, MAX_FRAME_SIZE) - UPLOAD_OVERHEAD_SIZE;
}

/**
 * Resolves the offset that the wearable expects next. At `offset` 0, a wearable
 * that holds part of the same file answers with the end of that part.
 */
export async function uploadChunk(
  smp: SmpClient,
  { bytes, fileHash }: FirmwareImage,
  offset: number,
  chunkSize: number
): Promise<number> {
  const chunk = {
    off: offset,
    data: bytes.subarray(offset, offset + chunkSize),
  };
  const body =
    offset === 0 ? { ...chunk, len: bytes.length, sha: fileHash } : chunk;
  const { off } = await smp.sendRequest(
    SMP_COMMANDS.uploadImage,
    body,
    uploadResponseSchema
  );
  return off;
}

/** The image then boots once, and is reverted unless it is confirmed. */
export async function markImageForTest(
  smp: SmpClient,
  image: FirmwareImage
): Promise<void> {
  await smp.sendRequest(
    SMP_COMMANDS.writeImageState,
    { hash: image.imageHash, confirm: false },
    imageStateSchema
  );
}

export async function confirmRunningImage(smp: SmpClient): Promise<void> {
  const slots = await readSlots(smp);
  if (slots.some(({ active, confirmed }) => active && confirmed)) return;
  await smp.sendRequest(
    SMP_COMMANDS.writeImageState,
    { confirm: true },
    imageStateSchema
  );
}

export async function resetWearable(smp: SmpClient): Promise<void> {
  await smp.sendRequest(SMP_COMMANDS.reset, {}, z.unknown());
}
