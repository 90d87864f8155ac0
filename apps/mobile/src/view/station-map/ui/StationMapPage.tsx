import { expireStation, filterStations, MINUTE_MS, type StationFilter } from '@morocota/core';
import { useMemo, useState, type ReactNode } from 'react';
import { View } from 'react-native';
import { useShallow } from 'zustand/shallow';
import {
  buildMunicipalityOptions,
  useHomeMunicipalityCode,
  useMunicipalitiesQuery,
} from '~/entity/municipality';
import { useStationsQuery } from '~/entity/station';
import { useClockStore } from '~/shared/clock';
import { useTranslation } from '~/shared/i18n';
import { settingsStore, updateSettings } from '~/shared/settings';
import {
  AppText,
  IconButton,
  Notice,
  OfflineNotice,
  PickerChip,
  QueryFallback,
  Screen,
} from '~/shared/ui';
import { StationMap } from '~/widget/station-map';
import { useHomeCamera } from '../model/useHomeCamera';
import { StationList } from './StationList';
import { SummaryStrip } from './SummaryStrip';

const WHOLE_COUNTRY = '';

export function StationMapPage(): ReactNode {
  const { t } = useTranslation();
  const homeCode = useHomeMunicipalityCode();
  const municipalityOptions = buildMunicipalityOptions(useMunicipalitiesQuery().data);
  const { isStationListPreferred: isListShown } = settingsStore.useValue();
  const [chosenCode, setChosenCode] = useState<string | null>(null);
  const [filter, setFilter] = useState<StationFilter | null>(null);
  const municipalityCode = (chosenCode ?? homeCode) || null;
  const homeCamera = useHomeCamera(municipalityCode);
  const query = useStationsQuery(municipalityCode, {
    refetchInterval: municipalityCode ? MINUTE_MS : false,
  });
  // The shallow comparison keeps the cluster index across clock ticks that expire nothing.
  const stations = useClockStore(
    useShallow(({ now }) => (query.data ?? []).map((station) => expireStation(station, now)))
  );
  const filteredStations = useMemo(() => filterStations(stations, filter), [stations, filter]);

  function selectMunicipality(code: string): void {
    setChosenCode(code);
    if (!homeCode) updateSettings({ municipalityCode: code || null });
  }

  function renderStations(): ReactNode {
    if (!query.data) return <QueryFallback query={query} />;
    if (isListShown)
      return (
        <StationList
          stations={filteredStations}
          fallbackOrigin={homeCamera}
          onRefresh={query.refetch}
        />
      );
    return <StationMap stations={filteredStations} homeCamera={homeCamera} />;
  }

  return (
    <Screen
      title={t('fuel.stations')}
      isScrollable={false}
      headerAction={
        <IconButton
          icon={isListShown ? 'map-outline' : 'list'}
          label={t(isListShown ? 'station.showMap' : 'station.showList')}
          onPress={() => updateSettings({ isStationListPreferred: !isListShown })}
        />
      }>
      <View className="gap-1 px-5 pb-2">
        <PickerChip
          title={t('station.municipality')}
          options={[
            { value: WHOLE_COUNTRY, label: t('station.wholeCountry') },
            ...municipalityOptions,
          ]}
          value={municipalityCode ?? WHOLE_COUNTRY}
          onChange={selectMunicipality}
        />
        {query.data && (
          <>
            <SummaryStrip stations={stations} filter={filter} onChangeFilter={setFilter} />
            <OfflineNotice query={query} />
            {filteredStations.length === 0 && (
              <Notice
                tone="content-secondary"
                title={t('station.noneTitle')}
                message={t('station.noneMessage')}
              />
            )}
          </>
        )}
      </View>
      {renderStations()}
      <AppText variant="caption" className="px-5 py-1.5">
        © OpenStreetMap
      </AppText>
    </Screen>
  );
}
