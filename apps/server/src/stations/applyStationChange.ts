import type { BaseStatus, Fuel, SourcePost } from '@morocota/core';
import type { StationDraft, StationFacts } from './queries/stations';

/** An undefined field keeps its stored value. */
export interface StationChange extends Omit<StationFacts, 'fuels'> {
  fuels?: Fuel[];
  status?: BaseStatus;
  validUntil?: Date;
  sourcePost?: SourcePost;
}

/** Returns `station` with `change` applied, or a new station when `station` is undefined. */
export function applyStationChange(
  station: StationDraft | undefined,
  change: StationChange,
  now: Date
): StationDraft {
  const { name, municipality, lat, lng } = change;
  // A new status does not inherit the validity or the source post of the old one.
  const keptStatus = change.status ? undefined : station;
  return {
    id: station?.id,
    osmLink: station?.osmLink ?? null,
    name,
    municipality,
    lat,
    lng,
    fuels: change.fuels ?? station?.fuels ?? [],
    status: change.status ?? keptStatus?.status ?? 'unknown',
    validUntil: change.validUntil ?? keptStatus?.validUntil ?? null,
    sourcePost: change.sourcePost ?? keptStatus?.sourcePost ?? null,
    statusUpdatedAt: keptStatus?.statusUpdatedAt ?? now,
  };
}
