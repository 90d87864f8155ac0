import { z } from 'zod';
import { createTextSchema, idSchema, instantSchema } from '../api';
import { coordinatesSchema, type Coordinates } from '../region';
import {
  BASE_STATUSES,
  fuelListSchema,
  isInVenezuela,
  MAX_STATION_NAME_LENGTH,
  municipalityCodeSchema,
} from '../stations';

export const createdResourceSchema = z.object({ id: idSchema });

export const stationEditSchema = coordinatesSchema
  .extend({
    name: createTextSchema(MAX_STATION_NAME_LENGTH),
    municipality: municipalityCodeSchema,
    /** An omitted field keeps its stored value. */
    fuels: fuelListSchema.optional(),
    status: z.enum(BASE_STATUSES).optional(),

    validUntil: instantSchema.nullable().optional(),
  })
  .refine(isInVenezuela, 'lat and lng are outside Venezuela');
export type StationEdit = z.infer<typeof stationEditSchema>;

/** Parses decimal degrees with a dot or a comma. Returns null for any other text. */
export function parseDegrees(text: string): number | null {
  const numberText = text.trim().replace(/^[−–]/, '-').replace(/\s*°$/, '').replace(',', '.');
  return /^[-+]?\d{1,3}(\.\d+)?(e[-+]?\d\d?)?$/i.test(numberText) ? Number(numberText) : null;
}

/** Parses latitude and longitude as a maps app copies them: "7.767, -72.225" or "7,767, -72,225". */
export function parseCoordinates(text: string): Coordinates | null {
  const [lat, lng, extra] = text
    .replace(/[()]/g, '')
    .trim()
    .split(/\s*[,;]?\s+|;|,(?=[-−–])/)
    .map(parseDegrees);
  return extra === undefined ? (coordinatesSchema.safeParse({ lat, lng }).data ?? null) : null;
}
