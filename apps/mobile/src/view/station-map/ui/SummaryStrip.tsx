import { filterStations, STATION_FILTERS, type Station, type StationFilter } from '@morocota/core';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useTranslation } from '~/shared/i18n';
import { AppText, Touchable } from '~/shared/ui';

interface SummaryStripProps {
  stations: Station[];
  filter: StationFilter | null;
  onChangeFilter(filter: StationFilter | null): void;
}

export function SummaryStrip({
  stations,
  filter: selectedFilter,
  onChangeFilter,
}: SummaryStripProps): ReactNode {
  const { t } = useTranslation();
  return (
    <View className="flex-row gap-1.5">
      {STATION_FILTERS.map((filter) => {
        const isSelected = filter === selectedFilter;
        const stationCount = filterStations(stations, filter).length;
        const label = t(`station.filters.${filter}`);
        return (
          <Touchable
            key={filter}
            className={`flex-1 items-center rounded-xl py-1.5 ${isSelected ? 'bg-content' : 'bg-card'}`}
            aria-label={`${label}: ${stationCount}`}
            aria-selected={isSelected}
            onPress={() => onChangeFilter(isSelected ? null : filter)}>
            <AppText variant="heading" tone={isSelected ? 'canvas' : 'content'}>
              {stationCount}
            </AppText>
            <AppText
              variant="caption"
              tone={isSelected ? 'canvas' : 'content-secondary'}
              className="text-center"
              maxFontSizeMultiplier={1.1}>
              {label}
            </AppText>
          </Touchable>
        );
      })}
    </View>
  );
}
