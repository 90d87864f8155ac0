import { useTranslation } from '~/shared/i18n';
import type { Option } from '~/shared/ui';
import { buildMunicipalityOptions } from './municipalityOptions';
import { useMunicipalitiesQuery } from './useMunicipalitiesQuery';

/** Lists the states, then the municipalities. */
export function useAreaOptions(): Option<string>[] {
  const { t } = useTranslation();
  const { data: municipalities = [] } = useMunicipalitiesQuery();
  const stateNames = new Map(
    municipalities.map(({ stateCode, stateName }) => [stateCode, stateName])
  );
  return [
    ...[...stateNames].map(([value, state]) => ({
      value,
      label: t('operator.wholeState', { state }),
    })),
    ...buildMunicipalityOptions(municipalities),
  ];
}
