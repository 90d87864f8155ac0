import { InputError } from '../../InputError';
import { applyStationChange } from '../../stations/applyStationChange';
import type { ImportState, PlanImport } from '../runImport';
import { createStationSet } from '../stationSet';
import { createMunicipalityResolver } from './municipalityResolver';
import { parseRow } from './parseRow';
import { parseTable } from './parseTable';
import type { DateOrder } from './parseValidUntil';

export function planCsvImport(
  { stations, municipalities, now }: ImportState,
  text: string,
  dateOrder?: DateOrder
): ReturnType<PlanImport> {
  const { rows, ignoredHeaders } = parseTable(text);
  if (rows.length === 0) throw new InputError('The file has a header row but no stations');

  const resolveMunicipality = createMunicipalityResolver(municipalities);
  const results = rows.map((row) => parseRow(row, { resolveMunicipality, dateOrder, now }));
  const errors = results.flatMap((result) => result.errors);
  if (errors.length > 0) throw new InputError([...errors, 'Nothing was imported.'].join('\n'));

  const stationSet = createStationSet(stations);
  for (const change of results.flatMap((result) => result.change ?? [])) {
    const [existingStation] = stationSet.listDuplicates(change);
    stationSet.putStation(existingStation, applyStationChange(existingStation, change, now));
  }
  return {
    ...stationSet.getPlan(),
    notes: ignoredHeaders.map((header) => `Ignored the unknown column ${JSON.stringify(header)}.`),
  };
}
