import { createProgram } from './commands/createProgram';
import { loadDatabaseUrl } from './config';
import { applyMigrations } from './database/applyMigrations';
import { openPool } from './database/pool';
import { createLogger } from './logger';
import { runEntryPoint } from './runEntryPoint';

// The database is opened per command, so that --help needs none.
const program = createProgram(async (runCommand) => {
  const databaseUrl = loadDatabaseUrl(process.env);
  const logger = createLogger('warn');
  const pool = await openPool(databaseUrl, logger);
  await applyMigrations(databaseUrl, logger);
  console.log(await runCommand({ pool, actor: 'cli', now: new Date() }));
  await pool.end();
});

await runEntryPoint(async () => {
  await program.parseAsync();
});
