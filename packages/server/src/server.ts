// The production entry point.
import { loadEnvironment, parseServerConfig } from './config/environment';
import { runCommand } from './scripts/runCommand';
import { startServer } from './startServer';

// The listeners stay registered: npm forwards a signal that the terminal has
// already delivered, and the duplicate must not interrupt the drain.
function waitForShutdownSignal(): Promise<void> {
  return new Promise(resolve => {
    process.on('SIGINT', () => resolve()).on('SIGTERM', () => resolve());
  });
}

runCommand(async () => {
  const server = await startServer(parseServerConfig(loadEnvironment()));
  const shutdownSignal = waitForShutdownSignal();
  console.log(`Noonward is listening on ${server.url}`);
  await shutdownSignal;
  await server.stop();
  // A socket to an unresponsive database would otherwise keep the process alive.
  process.exit(0);
});
