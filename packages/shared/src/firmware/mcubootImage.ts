// Parses the structure of a little-endian MCUboot image: header, body, optional
// protected TLV area, TLV area. Callers verify the hash and the signature.
export const MCUBOOT_IMAGE_MAGIC = 0x96f3b83d;
export const MCUBOOT_TLV_AREA_MAGIC = 0x6907;
const PROTECTED_TLV_AREA_MAGIC = 0x6908;

export const MCUBOOT_HEADER_OFFSETS = {
  magic: 0,
  headerSize: 8,
  protectedTlvSize: 10,
  bodySize: 12,
  major: 20,
  minor: 21,
  revision: 22,
  build: 24,
};
const MIN_HEADER_SIZE = 32;
/** A TLV area and a TLV both start with two 16-bit fields: a tag and a size. */
const TLV_PREFIX_SIZE = 4;

export const MCUBOOT_TLV_TYPES = {
  keyHash: 0x01,
  sha256: 0x10,
  sha384: 0x11,
  sha512: 0x12,
  rsa2048: 0x20,
  ecdsa: 0x22,
  rsa3072: 0x23,
  ed25519: 0x24,
};
type TlvName = keyof typeof MCUBOOT_TLV_TYPES;

export interface McubootTlv<Algorithm extends TlvName> {
  algorithm: Algorithm;
  value: Uint8Array;
}

export interface McubootImage {
  /** As MCUmgr reports it: "1.3.0", or "1.3.0.7" with a build number. */
  version: string;
  /** The input of `hash`: the header, the body and the protected TLV area. */
  hashedBytes: Uint8Array;
  /** SMP identifies an image by this hash, not by the hash of the file. */
  hash: McubootTlv<'sha256' | 'sha384' | 'sha512'>;
  signature: McubootTlv<'rsa2048' | 'ecdsa' | 'rsa3072' | 'ed25519'> | null;
  /** The offset at which the TLV area ends. */
  size: number;
}

function assertLength(view: DataView, requiredSize: number): void {
  if (view.byteLength < requiredSize) {
    throw new Error(
      `The image is truncated: expected at least ${requiredSize} bytes, found ${view.byteLength}.`
    );
  }
}

function readVersion(view: DataView): string {
  const { major, minor, revision, build } = MCUBOOT_HEADER_OFFSETS;
  const release = `${view.getUint8(major)}.${view.getUint8(minor)}.${view.getUint16(revision, true)}`;
  const buildNumber = view.getUint32(build, true);
  return buildNumber === 0 ? release : `${release}.${buildNumber}`;
}

function readTlvAreaEnd(view: DataView, start: number, magic: number): number {
  assertLength(view, start + TLV_PREFIX_SIZE);
  if (view.getUint16(start, true) !== magic) {
    throw new Error(`The image has no TLV area at offset ${start}.`);
  }
  const end = start + view.getUint16(start + 2, true);
  assertLength(view, end);
  return end;
}

function readTlvs(
  view: DataView,
  start: number,
  end: number
): Map<number, Uint8Array> {
  const valuesByType = new Map<number, Uint8Array>();
  let offset = start + TLV_PREFIX_SIZE;
  while (offset + TLV_PREFIX_SIZE <= end) {
    const valueStart = offset + TLV_PREFIX_SIZE;
    const valueSize = view.getUint16(offset + 2, true);
    if (valueStart + valueSize > end) break;
    valuesByType.set(
      view.getUint16(offset, true),
      new Uint8Array(view.buffer, view.byteOffset + valueStart, valueSize)
    );
    offset = valueStart + valueSize;
  }
  if (offset !== end) {
    throw new Error(`The TLV at offset ${offset} overruns the TLV area.`);
  }
  return valuesByType;
}

function findTlv<Algorithm extends TlvName>(
  valuesByType: Map<number, Uint8Array>,
  algorithms: Algorithm[]
): McubootTlv<Algorithm> | null {
  for (const algorithm of algorithms) {
    const value = valuesByType.get(MCUBOOT_TLV_TYPES[algorithm]);
    if (value?.length) return { algorithm, value };
  }
  return null;
}

/** Throws an Error that names the defect if `bytes` is not an MCUboot image. */
export function parseMcubootImage(bytes: Uint8Array): McubootImage {
  const view = new DataView(bytes.buffer, bytes.byteOffset, bytes.byteLength);
  const offsets = MCUBOOT_HEADER_OFFSETS;
  if (
    bytes.length < MIN_HEADER_SIZE ||
    view.getUint32(offsets.magic, true) !== MCUBOOT_IMAGE_MAGIC
  ) {
    throw new Error('The file does not start with an MCUboot image header.');
  }

  const bodyEnd =
    view.getUint16(offsets.headerSize, true) +
    view.getUint32(offsets.bodySize, true);
  const hashedSize = bodyEnd + view.getUint16(offsets.protectedTlvSize, true);
  if (
    hashedSize > bodyEnd &&
    readTlvAreaEnd(view, bodyEnd, PROTECTED_TLV_AREA_MAGIC) !== hashedSize
  ) {
    throw new Error('The protected TLV area differs in size from the header.');
  }

  const size = readTlvAreaEnd(view, hashedSize, MCUBOOT_TLV_AREA_MAGIC);
  const tlvs = readTlvs(view, hashedSize, size);
  const hash = findTlv(tlvs, ['sha256', 'sha384', 'sha512']);
  if (!hash) throw new Error('The image has no hash TLV.');
  return {
    version: readVersion(view),
    hashedBytes: bytes.subarray(0, hashedSize),
    hash,
    signature: findTlv(tlvs, ['ed25519', 'ecdsa', 'rsa3072', 'rsa2048']),
    size,
  };
}
