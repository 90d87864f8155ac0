import type { Pool } from 'pg';
import type { Logger } from 'pino';
import type { Config } from './config';
import { applyMigrations } from './database/applyMigrations';
import { openPool } from './database/pool';
import { createLogger } from './logger';
import { createMailer, type Mailer } from './mail/mailer';

export interface Clock {
  getNow(): Date;
}

export interface Dependencies {
  pool: Pool;
  mailer: Mailer;
  clock: Clock;
  logger: Logger;
  config: Config;
}

/** Connects to the database and applies pending migrations. The caller ends `pool`. */
export async function openDependencies(config: Config): Promise<Dependencies> {
  const logger = createLogger(config.logLevel);
  const pool = await openPool(config.databaseUrl, logger);
  await applyMigrations(config.databaseUrl, logger);
  return {
    pool,
    mailer: createMailer(config.smtpUrl, config.mailFrom),
    clock: { getNow: () => new Date() },
    logger,
    config,
  };
}
