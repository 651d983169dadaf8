// The production entry point in a child process, for fault tests and benchmarks.
import { spawn, type ChildProcess } from 'node:child_process';
import { once } from 'node:events';
import path from 'node:path';
import { TEST_ENVIRONMENT } from './testServer';

const SERVER_PATH = path.join(import.meta.dirname, '../../src/server.ts');

export interface ServerProcess {
  url: string;
  child: ChildProcess;
  stop: () => Promise<void>;
}

export async function startServerProcess(
  databaseUrl: string,
  overrides: Record<string, string> = {}
): Promise<ServerProcess> {
  const child = spawn(process.execPath, ['--import', 'tsx', SERVER_PATH], {
    env: {
      ...process.env,
      ...TEST_ENVIRONMENT,
      DATABASE_URL: databaseUrl,
      ...overrides,
    },
    stdio: ['ignore', 'pipe', 'inherit'],
  });
  const exited = once(child, 'exit');
  const [firstOutput] = await Promise.race([
    once(child.stdout, 'data'),
    exited,
  ]);
  const url = /http:\/\/\S+/.exec(String(firstOutput))?.[0];
  if (!url) throw new Error(`The server did not print its URL: ${firstOutput}`);
  return {
    url,
    child,
    stop: async () => {
      child.kill();
      await exited;
    },
  };
}
