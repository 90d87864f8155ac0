import { sortByDistance, type Coordinates, type Station } from '@morocota/core';
import { useMemo, type ReactNode } from 'react';
import { FlatList } from 'react-native';
import { StationRow } from '~/entity/station';
import { usePosition } from '~/shared/location';
import { useRefreshControl } from '~/shared/ui';

interface StationListProps {
  stations: Station[];
  /** Used for sorting when the user's position is unknown. */
  fallbackOrigin: Coordinates;
  onRefresh(): Promise<unknown>;
}

export function StationList({ stations, fallbackOrigin, onRefresh }: StationListProps): ReactNode {
  const origin = usePosition() ?? fallbackOrigin;
  const sortedStations = useMemo(() => sortByDistance(stations, origin), [stations, origin]);
  return (
    <FlatList
      contentContainerClassName="px-5"
      data={sortedStations}
      renderItem={({ item }) => <StationRow station={item} />}
      refreshControl={useRefreshControl(onRefresh)}
    />
  );
}
