import type { Coordinates, CountedVote } from '@morocota/core';
import { getOnlyRow } from '../../database/getOnlyRow';
import type { Queryable } from '../../database/pool';

export interface StationVote extends CountedVote {
  stationId: string;
}

export async function insertQueueVote(
  client: Queryable,
  vote: StationVote & Coordinates & { userId: string }
): Promise<void> {
  await client.query(
    `INSERT INTO queue_votes (station_id, user_id, level, lat, lng, created_at)
     VALUES ($1, $2, $3, $4, $5, $6)`,
    [vote.stationId, vote.userId, vote.level, vote.lat, vote.lng, vote.createdAt]
  );
}

export async function selectLastVoteTime(
  client: Queryable,
  stationId: string,
  userId: string
): Promise<Date | null> {
  const result = await client.query<{ votedAt: Date | null }>(
    'SELECT max(created_at) AS "votedAt" FROM queue_votes WHERE station_id = $1 AND user_id = $2',
    [stationId, userId]
  );
  return getOnlyRow(result).votedAt;
}

/** Selects each user's latest vote per station after `cutoff`. */
export async function selectLatestVotes(
  client: Queryable,
  stationIds: string[],
  cutoff: Date
): Promise<StationVote[]> {
  const { rows } = await client.query<StationVote>(
    `SELECT DISTINCT ON (station_id, user_id) station_id AS "stationId", level, created_at AS "createdAt"
     FROM queue_votes WHERE station_id = ANY ($1) AND created_at > $2
     ORDER BY station_id, user_id, created_at DESC`,
    [stationIds, cutoff]
  );
  return rows;
}
