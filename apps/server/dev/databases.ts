import pg from 'pg';
import { openPool } from '../src/database/pool';
import { createLogger } from '../src/logger';

const SERVER_URL =
  process.env.DATABASE_URL ?? 'postgres://postgres:postgres@localhost:5432/postgres';

async function queryServer(sql: string, values: string[] = []): Promise<number> {
  const pool = await openPool(SERVER_URL, createLogger('silent'));
  try {
    return (await pool.query(sql, values)).rows.length;
  } finally {
    await pool.end();
  }
}

export async function hasDatabase(name: string): Promise<boolean> {
  return (await queryServer('SELECT 1 FROM pg_database WHERE datname = $1', [name])) > 0;
}

/** Creates database `name` on the server at `DATABASE_URL` if it is missing, and returns its URL. */
export async function ensureDatabase(name: string): Promise<string> {
  if (!(await hasDatabase(name))) {
    await queryServer(
      `CREATE DATABASE ${pg.escapeIdentifier(name)} ENCODING 'UTF8' TEMPLATE template0`
    );
  }
  const url = new URL(SERVER_URL);
  url.pathname = name;
  return url.toString();
}

export async function dropDatabase(name: string): Promise<void> {
  await queryServer(`DROP DATABASE IF EXISTS ${pg.escapeIdentifier(name)} WITH (FORCE)`);
}
