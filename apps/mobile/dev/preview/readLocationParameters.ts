import { z } from 'zod';
import type { FakeLocationOptions } from '../../test/fakes/createFakeLocation';

const parametersSchema = z.object({
  lat: z.coerce.number().default(7.767),
  lng: z.coerce.number().default(-72.225),
  accuracy: z.coerce.number().default(10),
  country: z.string().default('VE'),
  permission: z.enum(['precise', 'approximate', 'denied', 'undetermined']).default('precise'),
});

/** Reads the fake position from a query such as `?lat=10.5&lng=-66.9`. It defaults to San Cristóbal. */
export function readLocationParameters(query: string): FakeLocationOptions {
  const { lat, lng, accuracy, country, permission } = parametersSchema.parse(
    Object.fromEntries(new URLSearchParams(query))
  );
  return { permission, country, fix: { lat, lng, accuracyMeters: accuracy } };
}
