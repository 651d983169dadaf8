// Finds the installed Chromium. Playwright's own download is not used.
import { existsSync } from 'node:fs';
import path from 'node:path';

const EXECUTABLE_NAMES = ['chromium', 'chromium-browser'];

export function findChromium() {
  const { CHROMIUM_PATH, PATH = '' } = process.env;
  const executablePath =
    CHROMIUM_PATH ||
    PATH.split(path.delimiter)
      .flatMap(directory =>
        EXECUTABLE_NAMES.map(name => path.join(directory, name))
      )
      .find(existsSync);
  if (!executablePath)
    throw new Error(
      'Chromium is not on PATH. Install it, or set CHROMIUM_PATH.'
    );
  return executablePath;
}
