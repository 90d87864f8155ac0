import type { Dependencies } from '../dependencies';
import { upsertSourceFailure } from './queries/sourceStatuses';
import type { RateSourceName } from './sourceNames';

const MAX_MESSAGE_LENGTH = 300;

export async function reportSourceFailure(
  { pool, clock, logger }: Dependencies,
  source: RateSourceName,
  error: unknown
): Promise<void> {
  logger.warn({ err: error, source }, 'Rate source failed');
  // A parser's message can quote the reply, and PostgreSQL rejects NUL in text.
  const message = String(error).replaceAll('\0', '').slice(0, MAX_MESSAGE_LENGTH);
  await upsertSourceFailure(pool, source, clock.getNow(), message);
}
