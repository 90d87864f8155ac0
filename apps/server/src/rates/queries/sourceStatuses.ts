import type { Queryable } from '../../database/pool';
import type { RateSourceName } from '../sourceNames';

export interface SourceStatus {
  source: RateSourceName;
  lastSuccessAt: Date | null;
  lastFailureAt: Date | null;
  lastError: string | null;
}

export async function upsertSourceSuccess(
  client: Queryable,
  source: RateSourceName,
  checkedAt: Date
): Promise<void> {
  await client.query(
    `INSERT INTO rate_source_statuses (source, last_success_at) VALUES ($1, $2)
     ON CONFLICT (source) DO UPDATE SET last_success_at = $2`,
    [source, checkedAt]
  );
}

export async function upsertSourceFailure(
  client: Queryable,
  source: RateSourceName,
  checkedAt: Date,
  errorMessage: string
): Promise<void> {
  await client.query(
    `INSERT INTO rate_source_statuses (source, last_failure_at, last_error) VALUES ($1, $2, $3)
     ON CONFLICT (source) DO UPDATE SET last_failure_at = $2, last_error = $3`,
    [source, checkedAt, errorMessage]
  );
}

/** Returns one row per name in `sources`, in that order. */
export async function selectSourceStatuses(
  client: Queryable,
  sources: RateSourceName[]
): Promise<SourceStatus[]> {
  const { rows } = await client.query<SourceStatus>(
    `SELECT source, last_success_at AS "lastSuccessAt", last_failure_at AS "lastFailureAt",
            last_error AS "lastError"
     FROM unnest($1::text[]) WITH ORDINALITY AS requested (source, source_index)
     LEFT JOIN rate_source_statuses USING (source)
     ORDER BY source_index`,
    [sources]
  );
  return rows;
}
