import { STATION_STATUSES } from '@morocota/core';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useTranslation } from '~/shared/i18n';
import { MarkerGlyph } from '~/shared/map';
import { AppText } from '~/shared/ui';

export function MapLegend(): ReactNode {
  const { t } = useTranslation();
  return (
    <View className="flex-row flex-wrap gap-x-4 gap-y-1 px-5 pt-2">
      {STATION_STATUSES.map((status) => (
        <View key={status} className="flex-row items-center gap-1.5">
          <MarkerGlyph status={status} size={18} />
          <AppText variant="caption" className="shrink">
            {t(`station.statuses.${status}`)}
          </AppText>
        </View>
      ))}
    </View>
  );
}
