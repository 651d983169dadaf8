// Frames of MCUmgr's Simple Management Protocol (SMP): an 8-byte big-endian
// header and a CBOR map, split across packets with no further framing.
import { concatBytes, createView } from '@noble/hashes/utils';
import { decode, encode } from 'cborg';

const HEADER_SIZE = 8;
const VERSION_2_BITS = 0b01 << 3;
const OPERATION_MASK = 0b111;
const OPERATIONS = { read: 0, write: 2 };
const GROUPS = { os: 0, image: 1 };

export interface SmpCommand {
  /** A response carries the operation of its request plus one. */
  operation: number;
  groupId: number;
  commandId: number;
}

export interface SmpFrame extends SmpCommand {
  sequenceNumber: number;
  body: unknown;
}

export const SMP_COMMANDS = {
  reset: { operation: OPERATIONS.write, groupId: GROUPS.os, commandId: 5 },
  readParameters: {
    operation: OPERATIONS.read,
    groupId: GROUPS.os,
    commandId: 6,
  },
  readImageState: {
    operation: OPERATIONS.read,
    groupId: GROUPS.image,
    commandId: 0,
  },
  writeImageState: {
    operation: OPERATIONS.write,
    groupId: GROUPS.image,
    commandId: 0,
  },
  uploadImage: {
    operation: OPERATIONS.write,
    groupId: GROUPS.image,
    commandId: 1,
  },
} satisfies Record<string, SmpCommand>;

export function isSameCommand(first: SmpCommand, second: SmpCommand): boolean {
  return (
    first.operation === second.operation &&
    first.groupId === second.groupId &&
    first.commandId === second.commandId
  );
}

export function encodeSmpFrame(frame: SmpFrame): Uint8Array {
  const body = encode(frame.body);
  const header = new Uint8Array(HEADER_SIZE);
  const view = createView(header);
  view.setUint8(0, VERSION_2_BITS | frame.operation);
  view.setUint16(2, body.length);
  view.setUint16(4, frame.groupId);
  view.setUint8(6, frame.sequenceNumber);
  view.setUint8(7, frame.commandId);
  return concatBytes(header, body);
}

function decodeSmpFrame(bytes: Uint8Array): SmpFrame | null {
  const view = createView(bytes);
  try {
    return {
      operation: view.getUint8(0) & OPERATION_MASK,
      groupId: view.getUint16(4),
      sequenceNumber: view.getUint8(6),
      commandId: view.getUint8(7),
      body: decode(bytes.subarray(HEADER_SIZE)),
    };
  } catch {
    return null;
  }
}

export function splitIntoPackets(
  bytes: Uint8Array,
  packetSize: number
): Uint8Array[] {
  return Array.from(
    { length: Math.ceil(bytes.length / packetSize) },
    (_, index) => bytes.subarray(index * packetSize, (index + 1) * packetSize)
  );
}

/**
 * The returned function takes packets in order. It returns a frame when one is
 * complete, and discards a frame whose body is not valid CBOR.
 */
export function createSmpReassembler(): (
  packet: Uint8Array
) => SmpFrame | null {
  let buffer: Uint8Array = new Uint8Array();
  return packet => {
    buffer = concatBytes(buffer, packet);
    if (buffer.length < HEADER_SIZE) return null;
    const bodySize = createView(buffer).getUint16(2);
    if (buffer.length < HEADER_SIZE + bodySize) return null;
    const frame = decodeSmpFrame(buffer);
    buffer = new Uint8Array();
    return frame;
  };
}
