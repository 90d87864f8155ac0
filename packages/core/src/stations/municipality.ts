import { z } from 'zod';
import { createTolerantListSchema } from '../api';
import { coordinatesSchema, getDistanceMeters, type Coordinates } from '../region';

// Area codes nest by prefix: VE is the country, VE20 a state, and VE2023 a municipality.
export const NATIONAL_AREA_CODE = 'VE';
export const municipalityCodeSchema = z.string().regex(/^VE\d{4}$/);
export const localAreaCodeSchema = z.string().regex(/^VE(\d\d){1,2}$/);

const municipalitySchema = coordinatesSchema.extend({
  code: municipalityCodeSchema,
  name: z.string(),
  stateCode: z.string(),
  stateName: z.string(),
  townName: z.string().nullable(),
});
export type Municipality = z.infer<typeof municipalitySchema>;
export const municipalityListSchema = createTolerantListSchema(municipalitySchema);

export function getStateCode(municipalityCode: string): string {
  return municipalityCode.slice(0, 4);
}

export function isInArea(municipalityCode: string, areaCode: string): boolean {
  return municipalityCode.startsWith(areaCode);
}

export function sortByDistance<Point extends Coordinates>(
  points: readonly Point[],
  origin: Coordinates
): Point[] {
  return points
    .map((point) => ({ point, distanceMeters: getDistanceMeters(origin, point) }))
    .sort((left, right) => left.distanceMeters - right.distanceMeters)
    .map(({ point }) => point);
}
