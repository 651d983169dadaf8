// A failure to read or process an extract. Its message names the file and the cause.
export class ImportError extends Error {
  constructor(filePath: string, reason: string, cause: unknown) {
    super(`Cannot import ${filePath}: ${reason}.`, { cause });
  }
}
