import { getQueueCutoff, summarizeQueue } from './queue';
import type { Station, StationDetail } from './schemas';

const EMPTY_QUEUE = summarizeQueue([]);

function isAfter(instant: string | null, time: Date): boolean {
  return instant !== null && Date.parse(instant) > time.getTime();
}

/** The server applies this to stored values, and the app applies it again to its cache. */
export function resolveStatus(
  station: Pick<Station, 'baseStatus' | 'validUntil' | 'closedUntil'>,
  now: Date
): Pick<Station, 'status' | 'baseStatus'> {
  const hasExpired =
    station.baseStatus === 'active' &&
    station.validUntil !== null &&
    !isAfter(station.validUntil, now);
  const baseStatus = hasExpired ? 'unknown' : station.baseStatus;
  const isClosed = baseStatus !== 'out_of_service' && isAfter(station.closedUntil, now);
  return { status: isClosed ? 'closed_temp' : baseStatus, baseStatus };
}

/** Removes whatever has expired by `now`. Returns the same object when nothing has. */
export function expireStation<Cached extends Station>(station: Cached, now: Date): Cached {
  const { status, baseStatus } = resolveStatus(station, now);
  const hasQueueExpired =
    station.queue.votes > 0 && !isAfter(station.queue.lastVoteAt, getQueueCutoff(now));
  if (!hasQueueExpired && status === station.status && baseStatus === station.baseStatus)
    return station;
  return { ...station, status, baseStatus, queue: hasQueueExpired ? EMPTY_QUEUE : station.queue };
}

export function expireStationDetail(station: StationDetail, now: Date): StationDetail {
  return {
    ...expireStation(station, now),
    closures: station.closures.filter((closure) => isAfter(closure.expiresAt, now)),
  };
}
