import { DAY_MS, getCaracasDate, getCaracasDayStart, type BulletinRequest } from '@morocota/core';
import type { PoolClient } from 'pg';
import { createInvalidInputError, HttpError } from '../http/HttpError';
import { requireArea } from '../municipalities/requireArea';
import { insertPlatePublication } from '../plate-schedule/queries';
import { insertBulletin, insertBulletinStations } from './queries';

const MAX_VALIDITY_MS = 8 * DAY_MS;

export async function publishBulletin(
  client: PoolClient,
  bulletin: BulletinRequest,
  now: Date
): Promise<string> {
  const { areaCode, date, validUntil, plateDigits } = bulletin;
  const today = getCaracasDate(now);
  const validFrom = date === today ? now : getCaracasDayStart(date);
  const validityMs = Date.parse(validUntil) - validFrom.getTime();
  if (date < today || validityMs <= 0 || validityMs > MAX_VALIDITY_MS) {
    throw new HttpError(400, {
      code: 'invalid_validity',
      message: `date=${date} must not be past, and validUntil=${validUntil} must be within 8 days after the start`,
    });
  }
  await requireArea(client, areaCode);

  const bulletinId = await insertBulletin(client, bulletin, now, validFrom);
  const linkedIds = new Set(await insertBulletinStations(client, bulletinId, bulletin));
  const foreignIds = bulletin.stations.map(({ id }) => id).filter((id) => !linkedIds.has(id));
  if (foreignIds.length > 0)
    throw createInvalidInputError(
      `Stations ${foreignIds.join(', ')} are not in areaCode=${areaCode}`
    );

  if (plateDigits)
    await insertPlatePublication(client, { date, areaCode, digits: plateDigits }, bulletinId);
  return bulletinId;
}
