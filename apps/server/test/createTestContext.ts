import { randomUUID } from 'node:crypto';
import { dropDatabase, ensureDatabase } from '../dev/databases';
import { DEVELOPMENT_ENVIRONMENT } from '../dev/environment';
import { startSmtpSink } from '../dev/startSmtpSink';
import { loadConfig } from '../src/config';
import { openDependencies } from '../src/dependencies';
import { createLogger } from '../src/logger';
import type { MailMessage } from '../src/mail/mailer';

// Tables that migrations fill, and that `reset` therefore keeps.
const PRESERVED_TABLES = ['schema_migrations', 'municipalities'];

/** Follows the system time until `setNow` fixes it. */
function createTestClock() {
  let fixedNow: Date | null = null;
  return {
    getNow: () => fixedNow ?? new Date(),
    setNow(instant: string | Date | null) {
      fixedNow = instant === null ? null : new Date(instant);
    },
    advanceTime(durationMs: number) {
      fixedNow = new Date(this.getNow().getTime() + durationMs);
    },
  };
}

/** Creates server dependencies over a new, migrated database. */
export async function createTestContext() {
  const databaseName = `morocota_test_${randomUUID().replaceAll('-', '')}`;
  const sentMessages: MailMessage[] = [];
  const smtpSink = await startSmtpSink((message) => sentMessages.push(message));
  const config = loadConfig({
    ...DEVELOPMENT_ENVIRONMENT,
    SMTP_URL: smtpSink.url,
    DATABASE_URL: await ensureDatabase(databaseName),
    LOG_LEVEL: 'silent',
  });
  const dependencies = await openDependencies({ ...config, responseCacheTtlMs: 0 });
  const { pool } = dependencies;
  const clock = createTestClock();
  const logLines: string[] = [];

  return {
    ...dependencies,
    clock,
    logger: createLogger('debug', { write: (line) => logLines.push(line) }),
    logLines,
    sentMessages,
    async reset() {
      const { rows } = await pool.query(
        `SELECT string_agg(quote_ident(tablename), ', ') AS names FROM pg_tables
         WHERE schemaname = 'public' AND tablename <> ALL ($1)`,
        [PRESERVED_TABLES]
      );
      await pool.query(`TRUNCATE ${rows[0].names} RESTART IDENTITY`);
      clock.setNow(null);
      logLines.length = 0;
      sentMessages.length = 0;
    },
    async close() {
      await smtpSink.close();
      await pool.end();
      await dropDatabase(databaseName);
    },
  };
}

export type TestContext = Awaited<ReturnType<typeof createTestContext>>;
