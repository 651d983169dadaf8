// The production entry point.
import { loadEnvironment, parseServerConfig } from './config/env';
import { runCommand } from './scripts/runCommand';
import { startServer } from './startServer';

runCommand(async () => {
  const server = await startServer(parseServerConfig(loadEnvironment()));
  console.log(`Noonward is listening on ${server.url}`);
  for (const signal of ['SIGINT', 'SIGTERM']) {
    process.once(signal, () => runCommand(server.stop));
  }
});
