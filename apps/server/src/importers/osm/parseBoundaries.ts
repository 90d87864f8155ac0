import { municipalityCodeSchema, type Coordinates } from '@morocota/core';
import { bbox as getBoundingBox } from '@turf/bbox';
import { booleanPointInPolygon } from '@turf/boolean-point-in-polygon';
import { z } from 'zod';
import { parseJsonFile } from './parseJsonFile';

const ringSchema = z
  .array(z.array(z.number()).min(2))
  .min(4)
  .refine((ring) => String(ring[0]) === String(ring.at(-1)), 'expected a closed ring');
const polygonSchema = z.array(ringSchema).min(1);

const featureSchema = z.object({
  // OCHA's files have used both spellings.
  properties: z
    .object({ ADM2_PCODE: z.string().optional(), adm2_pcode: z.string().optional() })
    .transform((properties) => ({ ADM2_PCODE: properties.ADM2_PCODE ?? properties.adm2_pcode }))
    .pipe(z.object({ ADM2_PCODE: municipalityCodeSchema })),
  geometry: z.discriminatedUnion('type', [
    z.object({ type: z.literal('Polygon'), coordinates: polygonSchema }),
    z.object({ type: z.literal('MultiPolygon'), coordinates: z.array(polygonSchema) }),
  ]),
});
const collectionSchema = z.object({ features: z.array(featureSchema).min(1) });

export type FindMunicipalityCode = (position: Coordinates) => string | undefined;

export function parseBoundaries(text: string): FindMunicipalityCode {
  const boundaries = parseJsonFile(text, collectionSchema, 'boundaries file').features.map(
    ({ properties, geometry }) => {
      const [west, south, east, north] = getBoundingBox(geometry);
      return { code: properties.ADM2_PCODE, geometry, west, south, east, north };
    }
  );

  return ({ lat, lng }) =>
    boundaries.find(
      ({ geometry, west, south, east, north }) =>
        lng >= west &&
        lng <= east &&
        lat >= south &&
        lat <= north &&
        booleanPointInPolygon([lng, lat], geometry)
    )?.code;
}
