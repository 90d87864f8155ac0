import { getDistanceMeters, type Station } from '@morocota/core';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { formatMunicipality, useMunicipality } from '~/entity/municipality';
import { StatusBadge } from '~/entity/station';
import { useNow, useToday } from '~/shared/clock';
import { useFormatters, useTranslation } from '~/shared/i18n';
import { usePosition } from '~/shared/location';
import { AppText, Badge } from '~/shared/ui';

export function StationHeading({ station }: { station: Station }): ReactNode {
  const { t } = useTranslation();
  const { formatDistance, formatAge, formatInstant } = useFormatters();
  const now = useNow();
  const today = useToday();
  const position = usePosition();
  const municipality = useMunicipality(station.municipality);
  const locationParts = [
    municipality && formatMunicipality(municipality),
    position &&
      t('station.distance', { distance: formatDistance(getDistanceMeters(position, station)) }),
  ];

  return (
    <View className="gap-1">
      <AppText variant="title" role="heading">
        {station.name}
      </AppText>
      <AppText variant="caption">{locationParts.filter(Boolean).join(' · ')}</AppText>
      <View className="flex-row flex-wrap gap-1.5 py-1">
        <StatusBadge status={station.status} />
        {station.fuels.map((fuel) => (
          <Badge key={fuel} label={t(`fuel.names.${fuel}`)} />
        ))}
      </View>
      <AppText variant="caption">
        {t('station.statusAge', { age: formatAge(station.updatedAt, now) })}
      </AppText>
      {station.status === 'active' && station.validUntil !== null && (
        <AppText variant="caption">
          {t('station.validUntil', { time: formatInstant(station.validUntil, today) })}
        </AppText>
      )}
    </View>
  );
}
