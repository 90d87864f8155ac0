import { isDeepStrictEqual } from 'node:util';
import { InputError } from '../../InputError';
import { applyStationChange } from '../../stations/applyStationChange';
import type { StationDraft, StationFacts } from '../../stations/queries/stations';
import type { ImportState, PlanImport } from '../runImport';
import { createStationSet } from '../stationSet';
import type { FindMunicipalityCode } from './parseBoundaries';
import type { OsmStation } from './parseOverpassExport';

/** Takes each fact from the export, unless an operator changed it since the last import. */
function mergeFacts(station: StationDraft, exportedFacts: StationFacts): StationFacts {
  function selectSource(...fields: (keyof StationFacts)[]): StationFacts {
    const isUnedited = fields.every((field) =>
      isDeepStrictEqual(station[field], station.osmLink?.importedFacts[field])
    );
    return isUnedited ? exportedFacts : station;
  }

  const { lat, lng, municipality } = selectSource('lat', 'lng', 'municipality');
  return {
    name: selectSource('name').name,
    fuels: selectSource('fuels').fuels,
    lat,
    lng,
    municipality,
  };
}

export function planOsmImport(
  { stations, municipalities, now }: ImportState,
  osmStations: OsmStation[],
  findMunicipalityCode: FindMunicipalityCode
): ReturnType<PlanImport> {
  const knownCodes = new Set(municipalities.map(({ code }) => code));
  const stationsByKey = new Map(stations.map((station) => [station.osmLink?.key, station]));
  const stationSet = createStationSet(stations);
  let missingPositionCount = 0;
  let outsideCount = 0;

  function importStation(key: string, facts: StationFacts): void {
    if (!knownCodes.has(facts.municipality))
      throw new InputError(`The boundaries file has the unknown ADM2_PCODE ${facts.municipality}`);
    // A station that an operator added earlier is linked, not duplicated.
    const station =
      stationsByKey.get(key) ?? stationSet.listDuplicates(facts).find(({ osmLink }) => !osmLink);
    const draft = applyStationChange(station, station ? mergeFacts(station, facts) : facts, now);
    stationSet.putStation(station, { ...draft, osmLink: { key, importedFacts: facts } });
  }

  for (const { key, name, fuels, position } of osmStations) {
    const municipality = position && findMunicipalityCode(position);
    if (!position) missingPositionCount += 1;
    else if (!municipality) outsideCount += 1;
    else importStation(key, { name, fuels, municipality, ...position });
  }

  const notes = [
    `Skipped: ${outsideCount} outside every boundary, ${missingPositionCount} without a position.`,
  ];
  if (missingPositionCount > 0)
    notes.push('End the Overpass query with "out center" to give ways a position.');
  if (outsideCount === osmStations.length)
    notes.push('Nothing was imported: no station of the export is in a Venezuelan municipality.');
  return { ...stationSet.getPlan(), notes };
}
