// Streams rows into a table with PostgreSQL's COPY.
import { pipeline } from 'node:stream/promises';
import type pg from 'pg';
import { from as copyFrom } from 'pg-copy-streams';

const CHUNK_LENGTH = 65_536;

export type CopyRow = (string | number | boolean | null)[];

function formatCsvField(value: CopyRow[number]): string {
  if (value === null) return '';
  if (typeof value === 'string') return `"${value.replaceAll('"', '""')}"`;
  return String(value);
}

function* formatCsvChunks(rows: Iterable<CopyRow>): Generator<string> {
  let chunk = '';
  for (const row of rows) {
    chunk += `${row.map(formatCsvField).join(',')}\n`;
    if (chunk.length >= CHUNK_LENGTH) {
      yield chunk;
      chunk = '';
    }
  }
  if (chunk) yield chunk;
}

/** Each row lists every column of `qualifiedTable`, in the table's order. */
export async function copyRows(
  client: pg.ClientBase,
  qualifiedTable: string,
  rows: Iterable<CopyRow>
): Promise<void> {
  const copyStream = client.query(
    copyFrom(`copy ${qualifiedTable} from stdin (format csv)`)
  );
  await pipeline(formatCsvChunks(rows), copyStream);
}
