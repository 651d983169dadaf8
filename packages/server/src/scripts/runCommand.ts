// Runs an entry point, reporting any failure as one line on stderr.
export function runCommand(command: () => Promise<void>): void {
  command().catch((error: Error) => {
    console.error(error.message.replace(/\s*\n\s*/g, ' '));
    process.exit(1);
  });
}
