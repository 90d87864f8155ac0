import type { StationDraft, StationFacts } from './queries/stations';

export function createStationDraft(facts: StationFacts, now: Date): StationDraft {
  return {
    status: 'unknown',
    validUntil: null,
    statusUpdatedAt: now,
    sourcePost: null,
    osmLink: null,
    ...facts,
  };
}
