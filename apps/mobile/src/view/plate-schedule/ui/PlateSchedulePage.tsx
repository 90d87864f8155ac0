import type { ReactNode } from 'react';
import {
  buildMunicipalityOptions,
  useHomeMunicipalityCode,
  useMunicipalitiesQuery,
  useMunicipality,
} from '~/entity/municipality';
import { PlateBanner, usePlateScheduleQuery } from '~/entity/plate-schedule';
import { useTranslation } from '~/shared/i18n';
import { settingsStore, updateSettings } from '~/shared/settings';
import {
  DigitGrid,
  FieldFrame,
  OfflineNotice,
  QueryFallback,
  Screen,
  SelectField,
  StorageNotice,
} from '~/shared/ui';
import { UpcomingDays } from './UpcomingDays';

export function PlateSchedulePage(): ReactNode {
  const { t } = useTranslation();
  const { plateDigit, municipalityCode: chosenCode } = settingsStore.useValue();
  const municipalityOptions = buildMunicipalityOptions(useMunicipalitiesQuery().data);
  const municipalityCode = useHomeMunicipalityCode();
  const municipality = useMunicipality(municipalityCode);
  const query = usePlateScheduleQuery(municipalityCode);

  return (
    <Screen title={t('plate.title')} onRefresh={query.refetch}>
      <StorageNotice store={settingsStore} />
      {query.data && <OfflineNotice query={query} />}
      <PlateBanner schedule={query.data} areaName={municipality?.name} />
      <FieldFrame label={t('plate.ownDigit')}>
        <DigitGrid
          role="radio"
          selectedDigits={[plateDigit]}
          onPressDigit={(digit) =>
            updateSettings({ plateDigit: digit === plateDigit ? null : digit })
          }
        />
      </FieldFrame>
      <SelectField
        label={t('station.municipality')}
        options={[{ value: '', label: t('station.byLocation') }, ...municipalityOptions]}
        value={chosenCode ?? ''}
        onChange={(code) => updateSettings({ municipalityCode: code || null })}
      />
      {query.data ? (
        <UpcomingDays schedule={query.data} plateDigit={plateDigit} />
      ) : (
        <QueryFallback query={query} />
      )}
    </Screen>
  );
}
