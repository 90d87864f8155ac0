import {
  getClosedUntil,
  getQueueCutoff,
  resolveStatus,
  summarizeQueue,
  type Closure,
  type QueueSummary,
  type Station,
  type StationDetail,
} from '@morocota/core';
import { applyBulletins } from '../bulletins/applyBulletins';
import type { Queryable } from '../database/pool';
import { createNotFoundError } from '../http/HttpError';
import { selectActiveClosures, type ClosureRecord } from './queries/closureReports';
import { selectLatestVotes } from './queries/queueVotes';
import { selectStations, type StationRecord } from './queries/stations';

// Five decimals are about one metre, and shorten the country-wide list.
const COORDINATE_SCALE = 1e5;

function groupByStationId<Row extends { stationId: string }>(rows: Row[]): Map<string, Row[]> {
  const groups = new Map<string, Row[]>();
  for (const row of rows) {
    const group = groups.get(row.stationId);
    if (group) group.push(row);
    else groups.set(row.stationId, [row]);
  }
  return groups;
}

function buildClosure({ id, reason, createdAt, expiresAt }: ClosureRecord): Closure {
  return { id, reason, createdAt: createdAt.toISOString(), expiresAt: expiresAt.toISOString() };
}

interface LiveStation {
  record: StationRecord;
  queue: QueueSummary;
  closures: Closure[];
}

async function loadLiveState(
  client: Queryable,
  records: StationRecord[],
  now: Date
): Promise<LiveStation[]> {
  const stationIds = records.map((record) => record.id);
  const [currentRecords, votes, closures] = await Promise.all([
    applyBulletins(client, records, now),
    selectLatestVotes(client, stationIds, getQueueCutoff(now)).then(groupByStationId),
    selectActiveClosures(client, stationIds, now).then(groupByStationId),
  ]);
  return currentRecords.map((record) => ({
    record,
    queue: summarizeQueue(votes.get(record.id) ?? []),
    closures: closures.get(record.id)?.map(buildClosure) ?? [],
  }));
}

function buildStation({ record, queue, closures }: LiveStation, now: Date): Station {
  const validUntil = record.validUntil?.toISOString() ?? null;
  const closedUntil = getClosedUntil(closures.map((closure) => closure.expiresAt));
  const { status, baseStatus } = resolveStatus(
    { baseStatus: record.status, validUntil, closedUntil },
    now
  );
  return {
    id: record.id,
    name: record.name,
    municipality: record.municipality,
    lat: Math.round(record.lat * COORDINATE_SCALE) / COORDINATE_SCALE,
    lng: Math.round(record.lng * COORDINATE_SCALE) / COORDINATE_SCALE,
    fuels: record.fuels,
    status,
    baseStatus,
    validUntil,
    closedUntil,
    updatedAt: record.statusUpdatedAt.toISOString(),
    queue: { level: queue.level, votes: queue.votes, lastVoteAt: queue.lastVoteAt },
  };
}

export async function loadStations(
  client: Queryable,
  municipality: string | undefined,
  now: Date
): Promise<Station[]> {
  const records = await selectStations(client, { municipality }, { hasDetails: false });
  return (await loadLiveState(client, records, now)).map((station) => buildStation(station, now));
}

export async function loadStationDetail(
  client: Queryable,
  id: string,
  now: Date
): Promise<StationDetail> {
  const [station] = await loadLiveState(client, await selectStations(client, { id }), now);
  if (!station) throw createNotFoundError('station', id);
  const { record, queue, closures } = station;
  return { ...buildStation(station, now), queue, sourcePost: record.sourcePost, closures };
}
