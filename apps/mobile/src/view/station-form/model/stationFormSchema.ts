import {
  BASE_STATUSES,
  coordinatesSchema,
  FUELS,
  isInVenezuela,
  parseCoordinates,
  stationEditSchema,
} from '@morocota/core';
import { z } from 'zod';
import { VALIDITIES } from '~/entity/operator';

export const STATION_VALIDITIES = [...VALIDITIES, 'none'] as const;

export const stationFormSchema = z.object({
  name: stationEditSchema.shape.name,
  municipality: stationEditSchema.shape.municipality,
  coordinates: z
    .string()
    .transform(parseCoordinates)
    .pipe(z.object(coordinatesSchema.shape, 'invalid_coordinates'))
    .refine(isInVenezuela, 'outside_venezuela'),
  fuels: z.array(z.enum(FUELS)),
  status: z.enum(BASE_STATUSES),
  validity: z.enum(STATION_VALIDITIES),
});
