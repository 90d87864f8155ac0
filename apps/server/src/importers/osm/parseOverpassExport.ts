import {
  coordinatesSchema,
  createTextSchema,
  FUELS,
  MAX_STATION_NAME_LENGTH,
  type Coordinates,
  type Fuel,
} from '@morocota/core';
import { z } from 'zod';
import { InputError } from '../../InputError';
import { parseJsonFile } from './parseJsonFile';

const UNNAMED_STATION = 'Estación de servicio';
const FUEL_TAGS: Record<Fuel, string[]> = {
  gasoline: ['fuel:octane_91', 'fuel:octane_95'],
  diesel: ['fuel:diesel'],
  super_premium: ['fuel:octane_97'],
};

const nameSchema = createTextSchema(MAX_STATION_NAME_LENGTH);
const positionSchema = z.object({ lat: z.number().optional(), lon: z.number().optional() });
const elementSchema = positionSchema.extend({
  type: z.enum(['node', 'way', 'relation', 'area', 'count']),
  id: z.int(),
  center: positionSchema.optional(),
  tags: z.record(z.string(), z.string()).default({}),
});
const exportSchema = z.object({ remark: z.string().optional(), elements: z.array(elementSchema) });

export interface OsmStation {
  /** Such as `node/25210296`. Ids are unique only within a type. */
  key: string;
  name: string;
  /** Undefined for a way that was exported without `out center`. */
  position: Coordinates | undefined;
  fuels: Fuel[];
}

function convertElement(element: z.infer<typeof elementSchema>): OsmStation {
  const { lat, lon } = element.center ?? element;
  const { tags } = element;
  return {
    key: `${element.type}/${element.id}`,
    name: nameSchema.safeParse(tags.name ?? tags.brand ?? tags.operator).data ?? UNNAMED_STATION,
    position: coordinatesSchema.safeParse({ lat, lng: lon }).data,
    fuels: FUELS.filter((fuel) => FUEL_TAGS[fuel].some((tag) => tags[tag] === 'yes')),
  };
}

/** Returns each `amenity=fuel` element once. */
export function parseOverpassExport(text: string): OsmStation[] {
  const { remark, elements } = parseJsonFile(text, exportSchema, 'Overpass export');
  if (remark !== undefined) {
    throw new InputError(
      `The Overpass query failed, so the export is incomplete: remark=${JSON.stringify(remark)}. Nothing was imported.`
    );
  }
  const stations = elements
    .filter((element) => element.tags.amenity === 'fuel')
    .map(convertElement);
  if (stations.length === 0)
    throw new InputError(`None of the export's ${elements.length} elements has amenity=fuel`);
  return [...new Map(stations.map((station) => [station.key, station])).values()];
}
