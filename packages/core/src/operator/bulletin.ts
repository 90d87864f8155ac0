import { z } from 'zod';
import {
  calendarDateSchema,
  createTextSchema,
  createTolerantListSchema,
  idSchema,
  instantSchema,
} from '../api';
import { plateDigitsSchema } from '../fuel';
import { normalizeSearchText } from '../locale';
import {
  fuelListSchema,
  knownFuelsSchema,
  localAreaCodeSchema,
  MAX_SOURCE_NAME_LENGTH,
  MAX_SOURCE_TEXT_LENGTH,
} from '../stations';

export const bulletinRequestSchema = z.object({
  /** A state or a municipality. */
  areaCode: localAreaCodeSchema,
  /** The bulletin applies from the start of this day, or from publication if that is later. */
  date: calendarDateSchema,
  validUntil: instantSchema,
  text: createTextSchema(MAX_SOURCE_TEXT_LENGTH),
  source: createTextSchema(MAX_SOURCE_NAME_LENGTH),
  /** Null when the post names no digits, and empty when there is no service. */
  plateDigits: plateDigitsSchema.nullable(),
  stations: z.array(z.object({ id: idSchema, fuels: fuelListSchema })),
});
export type BulletinRequest = z.infer<typeof bulletinRequestSchema>;

const bulletinSchema = bulletinRequestSchema.extend({
  id: idSchema,
  stations: z.array(z.object({ id: idSchema, fuels: knownFuelsSchema })),
});
export type Bulletin = z.infer<typeof bulletinSchema>;
export const bulletinListSchema = createTolerantListSchema(bulletinSchema);

const STATION_PREFIX_PATTERN = /^ (e s|eds|estacion de servicios?|estacion|bomba)(?= )/;

/** Returns the words of `text` with a space on both sides, so that `includes` matches whole words. */
function padWords(text: string): string {
  return ` ${normalizeSearchText(text.replace(/[^\p{L}\p{M}\p{N}]+/gu, ' '))} `;
}

/** Suggests the stations whose name appears in a post. The operator reviews the result. */
export function findMentionedStations<Named extends { name: string }>(
  stations: readonly Named[],
  postText: string
): Named[] {
  const postWords = padWords(postText);
  return stations.filter(({ name }) => {
    const nameWords = padWords(name.replace(/\(.*\)/, '')).replace(STATION_PREFIX_PATTERN, '');
    return nameWords.trim() !== '' && postWords.includes(nameWords);
  });
}
