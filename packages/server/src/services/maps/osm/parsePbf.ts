// Decodes a stream of OpenStreetMap PBF bytes into elements.
import assert from 'node:assert';
import type { TransformCallback } from 'node:stream';
import { pipeline } from 'node:stream/promises';
import { OSMTransform } from 'osm-pbf-parser-node';
import type { OsmElement } from './types';

/** The number of elements that osmium and Osmosis write in a full block. */
const FULL_BLOCK_SIZE = 8000;

interface HeaderBlock {
  required_features: string[];
}
type Block = (OsmElement | HeaderBlock)[];

function createDecodingError(cause: unknown): Error {
  return new Error(
    'it is truncated, or is not a zlib-compressed OpenStreetMap PBF file',
    { cause }
  );
}

/** OSMTransform throws from its stream callbacks, which would crash the process. */
class PbfDecoder extends OSMTransform {
  private hasHeader = false;

  override _transform(
    chunk: Buffer,
    encoding: BufferEncoding,
    callback: TransformCallback
  ): void {
    try {
      // Without this check, OSMTransform buffers the whole of a file that is not PBF.
      this.hasHeader ||= chunk.includes('OSMHeader');
      assert(this.hasHeader);
      super._transform(chunk, encoding, callback);
    } catch (cause) {
      callback(createDecodingError(cause));
    }
  }

  override _flush(callback: TransformCallback): void {
    try {
      super._flush(callback);
    } catch (cause) {
      callback(createDecodingError(cause));
    }
  }
}

function checkHeader(header: HeaderBlock): void {
  if (header.required_features.includes('HistoricalInformation')) {
    throw new Error('it is a history file, not an extract of the current map');
  }
}

export async function parsePbf(
  bytes: AsyncIterable<Buffer>,
  onElement: (element: OsmElement) => void
): Promise<void> {
  let endsWithFullWayBlock = false;
  await pipeline(
    bytes,
    new PbfDecoder(),
    async (blocks: AsyncIterable<Block>) => {
      for await (const block of blocks) {
        for (const item of block) {
          if ('type' in item) onElement(item);
          else checkHeader(item);
        }
        endsWithFullWayBlock =
          block.length === FULL_BLOCK_SIZE && 'refs' in block[0];
      }
    }
  );
  // The format has no end marker, so a file cut between blocks decodes cleanly.
  if (endsWithFullWayBlock) {
    throw new Error('it is truncated: it ends in the middle of its ways');
  }
}
