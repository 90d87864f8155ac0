import { normalizeSearchText, type Municipality } from '@morocota/core';
import { InputError } from '../../InputError';

export type ResolveMunicipality = (codeOrName: string, state: string | undefined) => string;

function normalizeAreaName(text: string): string {
  return normalizeSearchText(text).replace(/^(municipio|estado|edo\.?) /, '');
}

/** Returns a function that finds a municipality's code, or throws an `InputError` that says why not. */
export function createMunicipalityResolver(municipalities: Municipality[]): ResolveMunicipality {
  const entries = municipalities.map(({ code, name, stateCode, stateName }) => ({
    code,
    stateName,
    terms: [code, name].map(normalizeAreaName),
    stateTerms: [stateCode, stateName].map(normalizeAreaName),
  }));
  const entriesByTerm = new Map(
    entries
      .flatMap(({ terms }) => terms)
      .map((term) => [term, entries.filter(({ terms }) => terms.includes(term))])
  );

  return (codeOrName, state) => {
    const candidates = entriesByTerm.get(normalizeAreaName(codeOrName));
    if (!candidates) throw new InputError('is not the code or name of a municipality');

    const [match, otherMatch] = state
      ? candidates.filter(({ stateTerms }) => stateTerms.includes(normalizeAreaName(state)))
      : candidates;
    if (match && !otherMatch) return match.code;

    const choices = candidates.map(({ code, stateName }) => `${code} (${stateName})`).join(', ');
    throw new InputError(
      match
        ? `is ambiguous; add a state column or use one of ${choices}`
        : `is not in state ${JSON.stringify(state)}; it matches ${choices}`
    );
  };
}
