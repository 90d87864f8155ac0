export { buildMunicipalityOptions, formatMunicipality } from './model/municipalityOptions';
export { useMunicipalitiesQuery, useMunicipality } from './model/useMunicipalitiesQuery';
export { nearestMunicipalityStore, useHomeMunicipalityCode } from './model/useHomeMunicipalityCode';
export { useAreaOptions } from './model/useAreaOptions';
