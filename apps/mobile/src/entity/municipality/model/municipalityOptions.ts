import type { Municipality } from '@morocota/core';
import type { Option } from '~/shared/ui';

/** Many municipalities share a name, so the state is always shown. */
export function formatMunicipality({ name, stateName }: Municipality): string {
  return `${name}, ${stateName}`;
}

/** The town is the description, which the picker also searches. */
export function buildMunicipalityOptions(municipalities: Municipality[] = []): Option<string>[] {
  return municipalities.map((municipality) => ({
    value: municipality.code,
    label: formatMunicipality(municipality),
    description: municipality.townName ?? undefined,
  }));
}
