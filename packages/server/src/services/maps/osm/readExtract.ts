// Streams an OpenStreetMap .osm.pbf, .osm or .osm.gz file into an extract.
import { createReadStream } from 'node:fs';
import { stat } from 'node:fs/promises';
import path from 'node:path';
import { pipeline } from 'node:stream/promises';
import { createGunzip } from 'node:zlib';
import { ImportError } from '../importError';
import { ExtractBuilder } from './extractBuilder';
import { parsePbf } from './parsePbf';
import { parseXml } from './parseXml';
import type { OsmElement, OsmExtract } from './types';

/** Receives the completed fraction, from 0 to 1. */
export type ProgressListener = (fraction: number) => void;

const ARCHIVE_EXTENSIONS = ['.7z', '.bz2', '.xz', '.zip', '.zst'];

const REASONS_BY_ERROR_CODE: Record<string, string | undefined> = {
  ENOENT: 'the file does not exist',
  EISDIR: 'it is a directory',
  EACCES: 'permission to read it is denied',
  Z_BUF_ERROR: 'its gzip data is truncated',
  Z_DATA_ERROR: 'it is not valid gzip data',
  ERR_ENCODING_INVALID_ENCODED_DATA:
    'it is not UTF-8 text. Save XML as UTF-8; the name of a PBF or gzip file must end in .pbf or .gz',
};

async function* readChunks(
  filePath: string,
  sizeBytes: number,
  onProgress?: ProgressListener
): AsyncGenerator<Buffer> {
  const stream = createReadStream(filePath);
  for await (const chunk of stream) {
    yield chunk;
    onProgress?.(stream.bytesRead / sizeBytes);
  }
}

async function parseFile(
  filePath: string,
  onElement: (element: OsmElement) => void,
  onProgress?: ProgressListener
): Promise<void> {
  const { size } = await stat(filePath);
  if (size === 0) throw new Error('the file is empty');
  const extension = path.extname(filePath).toLowerCase();
  if (ARCHIVE_EXTENSIONS.includes(extension)) {
    throw new Error(
      `${extension} is not supported. Decompress it to .osm or .osm.pbf first`
    );
  }
  const bytes = readChunks(filePath, size, onProgress);
  switch (extension) {
    case '.pbf':
      return parsePbf(bytes, onElement);
    case '.gz':
      return pipeline(
        bytes,
        createGunzip(),
        (xmlBytes: AsyncIterable<Buffer>) => parseXml(xmlBytes, onElement)
      );
    default:
      return parseXml(bytes, onElement);
  }
}

/** Rejects with a one-line message that names the file and the cause. */
export async function readExtract(
  filePath: string,
  onProgress?: ProgressListener
): Promise<OsmExtract> {
  try {
    const builder = new ExtractBuilder();
    await parseFile(
      filePath,
      element => builder.addElement(element),
      onProgress
    );
    const extract = builder.buildExtract();
    if (!extract.ways.some(way => way.tags.highway)) {
      throw new Error(
        'it has no streets or paths, so it is truncated or is not a map extract'
      );
    }
    return extract;
  } catch (cause) {
    const { code = '', message } = cause as NodeJS.ErrnoException;
    const reason = REASONS_BY_ERROR_CODE[code] ?? message;
    throw new ImportError(filePath, reason, cause);
  }
}
