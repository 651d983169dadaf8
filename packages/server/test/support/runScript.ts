// Runs one of the server's entry points to completion, in a child process.
import { execFile } from 'node:child_process';
import path from 'node:path';

export function runScript(sourcePath, args, environment) {
  const scriptPath = path.join(import.meta.dirname, '../../src', sourcePath);
  return new Promise(resolve => {
    execFile(
      process.execPath,
      ['--import', 'tsx', scriptPath, ...args],
      { env: { ...process.env, ...environment } },
      (error, stdout, stderr) =>
        resolve({ exitCode: error?.code ?? 0, stdout, stderr })
    );
  });
}
