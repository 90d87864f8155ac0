import { CLOSURE_DURATION_MS, HOUR_MS, MINUTE_MS } from '@morocota/core';
import { upsertUser } from '../../src/auth/queries/users';
import type { Dependencies } from '../../src/dependencies';
import { applyStationChange } from '../../src/stations/applyStationChange';
import {
  deleteOwnClosureReports,
  insertClosureReport,
} from '../../src/stations/queries/closureReports';
import { insertQueueVote } from '../../src/stations/queries/queueVotes';
import { selectStations, upsertStations } from '../../src/stations/queries/stations';
import { SAMPLE_STATIONS, SAMPLE_TOWNS } from './sampleStations';

const SAMPLE_POST = {
  source: 'Boletín de ejemplo',
  text: 'Hoy surten los terminales 3 y 4, de 6:00 a. m. a 6:00 p. m. Máximo 40 litros por vehículo.',
};

/** Renews the sample stations on each start, because their statuses, votes and reports expire. */
export async function seedStations({ pool, clock }: Dependencies): Promise<void> {
  const now = clock.getNow();
  const createdAt = new Date(now.getTime() - 4 * MINUTE_MS);
  const existingStations = await selectStations(pool, {});

  for (const [townIndex, town] of SAMPLE_TOWNS.entries()) {
    for (const {
      names,
      offset,
      fuels,
      status,
      validHours,
      votes = [],
      closureReasons = [],
    } of SAMPLE_STATIONS) {
      const facts = {
        ...town,
        name: names[townIndex] ?? '',
        lat: town.lat + offset[0],
        lng: town.lng + offset[1],
        fuels,
      };
      const [stationId = ''] = await upsertStations(pool, [
        {
          ...applyStationChange(undefined, facts, createdAt),
          id: existingStations.find((station) => station.name === facts.name)?.id,
          status,
          validUntil: validHours ? new Date(now.getTime() + validHours * HOUR_MS) : null,
          sourcePost:
            status === 'active' ? { ...SAMPLE_POST, postedAt: createdAt.toISOString() } : null,
        },
      ]);
      for (const [index, level] of votes.entries()) {
        const userId = await upsertUser(pool, `voter${index}@morocota.test`);
        await insertQueueVote(pool, { ...facts, stationId, userId, level, createdAt });
      }
      for (const [index, reason] of closureReasons.entries()) {
        const userId = await upsertUser(pool, `voter${index}@morocota.test`);
        await deleteOwnClosureReports(pool, stationId, userId);
        await insertClosureReport(pool, {
          stationId,
          userId,
          reason,
          createdAt,
          expiresAt: new Date(createdAt.getTime() + CLOSURE_DURATION_MS),
        });
      }
    }
  }
}
