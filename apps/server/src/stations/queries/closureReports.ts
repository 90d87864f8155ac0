import { getOnlyRow } from '../../database/getOnlyRow';
import type { Queryable } from '../../database/pool';

export interface ClosureRecord {
  id: string;
  stationId: string;
  reason: string;
  createdAt: Date;
  expiresAt: Date;
}

export async function insertClosureReport(
  client: Queryable,
  report: Omit<ClosureRecord, 'id'> & { userId: string }
): Promise<string> {
  const result = await client.query<{ id: string }>(
    `INSERT INTO closure_reports (station_id, user_id, reason, created_at, expires_at)
     VALUES ($1, $2, $3, $4, $5) RETURNING id`,
    [report.stationId, report.userId, report.reason, report.createdAt, report.expiresAt]
  );
  return getOnlyRow(result).id;
}

/** Selects at most one unexpired report per station and user, newest first. */
export async function selectActiveClosures(
  client: Queryable,
  stationIds: string[],
  now: Date
): Promise<ClosureRecord[]> {
  const { rows } = await client.query<ClosureRecord>(
    `SELECT * FROM (
       SELECT DISTINCT ON (station_id, user_id) id, station_id AS "stationId", reason,
              created_at AS "createdAt", expires_at AS "expiresAt"
       FROM closure_reports WHERE station_id = ANY ($1) AND expires_at > $2
       ORDER BY station_id, user_id, id DESC
     ) AS report ORDER BY id DESC`,
    [stationIds, now]
  );
  return rows;
}

export async function selectActiveClosuresByUser(
  client: Queryable,
  userId: string,
  now: Date
): Promise<Pick<ClosureRecord, 'stationId' | 'expiresAt'>[]> {
  const { rows } = await client.query(
    `SELECT station_id AS "stationId", expires_at AS "expiresAt"
     FROM closure_reports WHERE user_id = $1 AND expires_at > $2`,
    [userId, now]
  );
  return rows;
}

export async function deleteOwnClosureReports(
  client: Queryable,
  stationId: string,
  userId: string
): Promise<void> {
  await client.query('DELETE FROM closure_reports WHERE station_id = $1 AND user_id = $2', [
    stationId,
    userId,
  ]);
}
