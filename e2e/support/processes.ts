// Child processes for the test stack.
import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { createServer } from 'node:net';
import path from 'node:path';

const ROOT_DIRECTORY = path.join(import.meta.dirname, '../..');

export function getScriptArguments(scriptPath, ...rest) {
  return ['--import', 'tsx', scriptPath, ...rest];
}

export function startNodeProcess(nodeArguments, environment) {
  const child = spawn(process.execPath, nodeArguments, {
    cwd: ROOT_DIRECTORY,
    env: { ...process.env, ...environment },
  });
  const closed = once(child, 'close');
  let output = '';
  for (const stream of [child.stdout, child.stderr]) {
    stream.setEncoding('utf8').on('data', chunk => (output += chunk));
  }
  return {
    getOutput: () => output,
    waitForSuccess: async () => {
      const [exitCode] = await closed;
      if (exitCode !== 0)
        throw new Error(
          `node ${nodeArguments.join(' ')} exited with ${exitCode}:\n${output}`
        );
    },
    stop: async () => {
      child.kill();
      await closed;
    },
  };
}

export async function findFreePorts(count) {
  const servers = Array.from({ length: count }, () =>
    createServer().listen(0, '127.0.0.1')
  );
  await Promise.all(servers.map(server => once(server, 'listening')));
  const ports = servers.map(server => String(server.address().port));
  await Promise.all(servers.map(server => once(server.close(), 'close')));
  return ports;
}
