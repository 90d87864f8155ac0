import type { ModeratedClosure } from '@morocota/core';
import type { Queryable } from '../database/pool';

type ModeratedClosureRow = Omit<ModeratedClosure, 'createdAt' | 'expiresAt'> & {
  createdAt: Date;
  expiresAt: Date;
};

export async function selectModeratedClosures(
  client: Queryable,
  now: Date
): Promise<ModeratedClosureRow[]> {
  const { rows } = await client.query<ModeratedClosureRow>(
    `SELECT report.id, reason, created_at AS "createdAt", expires_at AS "expiresAt",
            stations.name AS "stationName", municipalities.name AS "municipalityName",
            (SELECT count(*)::int FROM closure_reports WHERE user_id = report.user_id)
              AS "authorReportCount"
     FROM closure_reports AS report
     JOIN stations ON stations.id = station_id
     JOIN municipalities ON code = municipality_code
     WHERE expires_at > $1 ORDER BY report.id DESC LIMIT 200`,
    [now]
  );
  return rows;
}

/** Returns the id of the report's author, or null when no report has `id`. */
export async function deleteClosureReport(client: Queryable, id: string): Promise<string | null> {
  const { rows } = await client.query<{ userId: string }>(
    'DELETE FROM closure_reports WHERE id = $1 RETURNING user_id AS "userId"',
    [id]
  );
  return rows[0]?.userId ?? null;
}

/** Also deletes the user's votes and reports. */
export async function insertSuspension(client: Queryable, userId: string): Promise<void> {
  await client.query(
    `WITH votes AS (DELETE FROM queue_votes WHERE user_id = $1),
          reports AS (DELETE FROM closure_reports WHERE user_id = $1)
     INSERT INTO suspensions (email_hash) SELECT hash_email(email) FROM users WHERE id = $1
     ON CONFLICT DO NOTHING`,
    [userId]
  );
}

/** Returns false when `email` is not suspended. */
export async function deleteSuspension(client: Queryable, email: string): Promise<boolean> {
  return (
    (await client.query('DELETE FROM suspensions WHERE email_hash = hash_email($1)', [email]))
      .rowCount === 1
  );
}
