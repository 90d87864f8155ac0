import { expireStationDetail } from '@morocota/core';
import { router, useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { useAccountQuery } from '~/entity/account';
import { favoriteStationStore, toggleFavoriteStation, useStationQuery } from '~/entity/station';
import { useNow } from '~/shared/clock';
import { useTranslation } from '~/shared/i18n';
import {
  Button,
  IconButton,
  OfflineNotice,
  QueryFallback,
  Screen,
  StorageNotice,
} from '~/shared/ui';
import { ClosuresCard } from './ClosuresCard';
import { QueueCard } from './QueueCard';
import { SourcePostCard } from './SourcePostCard';
import { StationActions } from './StationActions';
import { StationHeading } from './StationHeading';

export function StationPage(): ReactNode {
  const { t } = useTranslation();
  const { id } = useLocalSearchParams<{ id: string }>();
  const query = useStationQuery(id);
  const now = useNow();
  const isOperator = useAccountQuery().data?.isOperator;
  const isFavorite = favoriteStationStore.useValue().includes(id);

  if (!query.data)
    return (
      <Screen title={t('station.title')}>
        <QueryFallback query={query} />
      </Screen>
    );

  const station = expireStationDetail(query.data, now);
  return (
    <Screen
      title={t('station.title')}
      headerAction={
        <IconButton
          icon={isFavorite ? 'star' : 'star-outline'}
          tone={isFavorite ? 'warning' : 'content'}
          label={t(isFavorite ? 'station.removeFavorite' : 'station.addFavorite')}
          onPress={() => toggleFavoriteStation(id)}
        />
      }
      footer={<StationActions station={station} />}
      onRefresh={query.refetch}>
      <OfflineNotice query={query} />
      <StorageNotice store={favoriteStationStore} />
      <StationHeading station={station} />
      {station.closures.length > 0 && <ClosuresCard closures={station.closures} />}
      <QueueCard queue={station.queue} />
      {station.sourcePost && <SourcePostCard post={station.sourcePost} />}
      {isOperator && (
        <Button
          variant="secondary"
          icon="create-outline"
          label={t('operator.editStation')}
          onPress={() => router.navigate(`/operator/station?id=${id}`)}
        />
      )}
    </Screen>
  );
}
