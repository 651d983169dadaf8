// Fails with one line when PostgreSQL is unreachable, before dev or test starts.
import { loadEnvironment, parseDatabaseUrl } from '../src/config/environment';
import { runCommand } from '../src/scripts/runCommand';
import { runAdminStatement } from '../src/services/db/createDatabase';

runCommand(async () => {
  await runAdminStatement(parseDatabaseUrl(loadEnvironment()), 'select 1');
});
