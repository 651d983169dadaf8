// The production entry point in a child process, for fault tests and benchmarks.
import { spawn, type ChildProcess } from 'node:child_process';
import { once } from 'node:events';
import path from 'node:path';
import { createInterface, type Interface } from 'node:readline';
import { prepareTestSettings } from './testServer';

const SERVER_PATH = path.join(import.meta.dirname, '../../src/server.ts');

export interface ServerProcess {
  url: string;
  child: ChildProcess;
  /** Emits 'line' for each line of the server's log. */
  log: Interface;
  stop: () => Promise<void>;
}

function readServerUrl(log: Interface): Promise<string> {
  return new Promise((resolve, reject) => {
    log.on('line', line => {
      const url = /listening on (\S+)/.exec(line)?.[1];
      if (url) resolve(url);
    });
    log.on('close', () => reject(new Error('The server exited at startup.')));
  });
}

export async function startServerProcess(
  databaseUrl: string,
  overrides: Record<string, string> = {}
): Promise<ServerProcess> {
  const { settings, stopMailbox } = await prepareTestSettings(
    databaseUrl,
    overrides
  );
  const child = spawn(process.execPath, ['--import', 'tsx', SERVER_PATH], {
    env: { ...process.env, ...settings },
    stdio: ['ignore', 'pipe', 'inherit'],
  });
  const closed = once(child, 'close').then(stopMailbox);
  const log = createInterface(child.stdout);
  return {
    url: await readServerUrl(log),
    child,
    log,
    stop: async () => {
      child.kill();
      await closed;
    },
  };
}
