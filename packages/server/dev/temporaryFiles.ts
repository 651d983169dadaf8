// Scratch files and directories, for generated maps and test input.
import { mkdtemp, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';

/** Calls `callback` with a directory that exists only during the call. */
export async function withTemporaryDirectory<Result>(
  callback: (directory: string) => Promise<Result>
): Promise<Result> {
  const directory = await mkdtemp(path.join(tmpdir(), 'noonward-'));
  try {
    return await callback(directory);
  } finally {
    await rm(directory, { recursive: true });
  }
}

/** Calls `callback` with the path of a file that exists only during the call. */
export function withTemporaryFile<Result>(
  fileName: string,
  content: string | Uint8Array,
  callback: (filePath: string) => Promise<Result>
): Promise<Result> {
  return withTemporaryDirectory(async directory => {
    const filePath = path.join(directory, fileName);
    await writeFile(filePath, content);
    return callback(filePath);
  });
}
