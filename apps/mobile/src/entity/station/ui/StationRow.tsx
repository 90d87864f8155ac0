import { getDistanceMeters, type Station } from '@morocota/core';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useFormatters, useTranslation } from '~/shared/i18n';
import { usePosition } from '~/shared/location';
import { AppText, Badge, RowLabel, Touchable } from '~/shared/ui';
import { StatusBadge } from './StatusBadge';

const QUEUE_TONES = { none: 'accent', short: 'accent', medium: 'info', long: 'warning' } as const;

export function StationRow({ station }: { station: Station }): ReactNode {
  const { t } = useTranslation();
  const { formatDistance } = useFormatters();
  const position = usePosition();
  const {
    id,
    name,
    fuels,
    status,
    queue: { level },
  } = station;
  const hasQueue = level !== 'unknown' && (status === 'active' || status === 'unknown');

  return (
    <Touchable
      className="flex-row gap-3 border-b border-border py-3"
      onPress={() => router.navigate(`/station/${id}`)}>
      <RowLabel
        label={name}
        description={
          fuels.map((fuel) => t(`fuel.names.${fuel}`)).join(' · ') || t('station.unknownFuels')
        }
      />
      <View className="max-w-[55%] items-end gap-1">
        {(status !== 'active' || !hasQueue) && <StatusBadge status={status} />}
        {hasQueue && <Badge label={t(`station.queues.${level}`)} tone={QUEUE_TONES[level]} />}
        {position && (
          <AppText variant="caption">
            {formatDistance(getDistanceMeters(position, station))}
          </AppText>
        )}
      </View>
    </Touchable>
  );
}
