import { DAY_MS, sortByDistance, type Municipality } from '@morocota/core';
import { router } from 'expo-router';
import { useMemo, type ReactNode } from 'react';
import { View } from 'react-native';
import {
  favoriteStationStore,
  StationRow,
  useFreshStations,
  useStationsQuery,
} from '~/entity/station';
import { useTranslation } from '~/shared/i18n';
import { isLocationAllowed, useLocationRequest, useLocationStore } from '~/shared/location';
import { AppText, Notice, QueryFallback, SectionTitle } from '~/shared/ui';

const NEAREST_STATION_COUNT = 5;

export function NearbyStations({
  municipality,
}: {
  municipality: Municipality | undefined;
}): ReactNode {
  const { t } = useTranslation();
  const { position, permission } = useLocationStore();
  const requestLocation = useLocationRequest();
  const favoriteIds = favoriteStationStore.useValue();
  const origin = position ?? municipality;
  // The country-wide list only selects the stations here, so a day-old copy is enough.
  const query = useStationsQuery(null, {
    staleTime: DAY_MS,
    isEnabled: origin !== undefined || favoriteIds.length > 0,
  });

  const sortedStations = useMemo(
    () => (origin ? sortByDistance(query.data ?? [], origin) : (query.data ?? [])),
    [query.data, origin]
  );
  const favorites = useFreshStations(
    sortedStations.filter(({ id }) => favoriteIds.includes(id)),
    query.dataUpdatedAt
  );
  const nearest = useFreshStations(
    origin
      ? sortedStations.filter(({ id }) => !favoriteIds.includes(id)).slice(0, NEAREST_STATION_COUNT)
      : [],
    query.dataUpdatedAt
  );

  return (
    <View>
      {favorites.length > 0 && <SectionTitle title={t('fuel.favorites')} />}
      {favorites.map((station) => (
        <StationRow key={station.id} station={station} />
      ))}
      <SectionTitle
        title={t(position ? 'fuel.nearby' : 'fuel.stations')}
        action={{ label: t('fuel.openMap'), onPress: () => router.navigate('/map') }}
      />
      {!isLocationAllowed(permission) && (
        <Notice
          tone="accent"
          icon="location-outline"
          message={t('fuel.locationHelp')}
          action={{ label: t('fuel.useLocation'), onPress: requestLocation }}
        />
      )}
      {origin && !query.data && <QueryFallback query={query} />}
      {query.data?.length === 0 && (
        <AppText tone="content-secondary">{t('station.noneTitle')}</AppText>
      )}
      {nearest.map((station) => (
        <StationRow key={station.id} station={station} />
      ))}
    </View>
  );
}
