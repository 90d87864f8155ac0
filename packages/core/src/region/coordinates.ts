import { getDistance } from 'geolib';
import { z } from 'zod';

export const coordinatesSchema = z.object({
  lat: z.number().min(-90).max(90),
  lng: z.number().min(-180).max(180),
});
export type Coordinates = z.infer<typeof coordinatesSchema>;

/** Returns the great-circle distance, rounded to whole metres. */
export function getDistanceMeters(start: Coordinates, end: Coordinates): number {
  return getDistance([start.lng, start.lat], [end.lng, end.lat]);
}
