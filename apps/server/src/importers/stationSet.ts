import {
  getDistanceMeters,
  normalizeSearchText,
  sortByDistance,
  type Coordinates,
} from '@morocota/core';
import { isDeepStrictEqual } from 'node:util';
import type { StationDraft, StationRecord } from '../stations/queries/stations';

const SAME_STATION_DISTANCE_METERS = 200;
// Slightly more than 200 m. It spares most distance computations when many stations share a name.
const SAME_STATION_DEGREES = 0.002;

export interface ImportPlan {
  changedDrafts: StationDraft[];
  createdCount: number;
  updatedCount: number;
  unchangedCount: number;
}

/** The stations in memory during an import, so that each row also sees the rows before it. */
export interface StationSet {
  /** Lists the stations with the same name within 200 m, nearest first. */
  listDuplicates(station: Coordinates & { name: string }): StationDraft[];
  /** Replaces the fields of `existingStation` with `draft`, or adds `draft`. */
  putStation(existingStation: StationDraft | undefined, draft: StationDraft): void;
  getPlan(): ImportPlan;
}

export function createStationSet(storedStations: StationRecord[]): StationSet {
  const stationsByName = new Map<string, StationDraft[]>();
  const importedStations = new Set<StationDraft>();
  const changedStations = new Set<StationDraft>();

  function getNameGroup(name: string): StationDraft[] {
    const key = normalizeSearchText(name);
    const group = stationsByName.get(key) ?? [];
    stationsByName.set(key, group);
    return group;
  }

  for (const station of storedStations) getNameGroup(station.name).push(station);

  return {
    listDuplicates(station) {
      const duplicates = getNameGroup(station.name).filter(
        (candidate) =>
          Math.abs(candidate.lat - station.lat) < SAME_STATION_DEGREES &&
          getDistanceMeters(candidate, station) <= SAME_STATION_DISTANCE_METERS
      );
      return sortByDistance(duplicates, station);
    },
    putStation(existingStation, draft) {
      const station = existingStation ?? draft;
      if (!existingStation) getNameGroup(draft.name).push(draft);
      if (!isDeepStrictEqual(existingStation, draft)) changedStations.add(station);
      importedStations.add(Object.assign(station, draft));
    },
    getPlan() {
      const changedDrafts = [...changedStations];
      const updatedCount = changedDrafts.filter((draft) => draft.id).length;
      return {
        changedDrafts,
        createdCount: changedDrafts.length - updatedCount,
        updatedCount,
        unchangedCount: importedStations.size - changedDrafts.length,
      };
    },
  };
}
