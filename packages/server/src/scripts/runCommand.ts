// What the command-line entry points share: argument and failure handling.
import path from 'node:path';

/** Runs `command`, reporting any failure as one line on stderr. */
export function runCommand(command: () => Promise<void>): void {
  command().catch((error: Error) => {
    console.error(error.message.replace(/\s*\n\s*/g, ' '));
    process.exit(1);
  });
}

/** Resolves the npm script's one argument against the directory where it was typed. */
export function getFileArgument(scriptName: string): string {
  const filePaths = process.argv.slice(2);
  if (filePaths.length !== 1) {
    throw new Error(`Usage: npm run ${scriptName} -- FILE`);
  }
  return path.resolve(process.env.INIT_CWD ?? '', filePaths[0]);
}
