import {
  filterBySearchText,
  findMentionedStations,
  isInArea,
  type Fuel,
  type Station,
} from '@morocota/core';
import { useState, type ReactNode } from 'react';
import { FlatList, View } from 'react-native';
import { postBulletin, useOperatorMutation } from '~/entity/operator';
import { useStationsQuery } from '~/entity/station';
import { useTranslation } from '~/shared/i18n';
import { useHardwareBack } from '~/shared/lib/useHardwareBack';
import {
  Button,
  Chip,
  ChipRow,
  EmptyState,
  ErrorNotice,
  QueryFallback,
  ScreenFrame,
  ScreenHeader,
  TextField,
} from '~/shared/ui';
import type { BulletinDraft } from '../model/useBulletinDraft';
import { BulletinStationRow } from './BulletinStationRow';

interface StationsStepProps {
  draft: BulletinDraft;
  onBack(): void;
  onPublished(): void;
}

function getDefaultFuels({ fuels }: Pick<Station, 'fuels'>): Fuel[] {
  return fuels.length > 0 ? fuels : ['gasoline'];
}

export function StationsStep({ draft, onBack, onPublished }: StationsStepProps): ReactNode {
  const { t } = useTranslation();
  const query = useStationsQuery(null, { staleTime: 0 });
  const publication = useOperatorMutation(postBulletin, onPublished);
  const [searchText, setSearchText] = useState('');
  const { request, previousBulletin, updateFields } = draft;
  const { fuelsByStationId } = draft.fields;
  const stations = (query.data ?? []).filter(({ municipality }) =>
    isInArea(municipality, request.areaCode)
  );
  const selectableIds = new Set(
    stations.filter(({ status }) => status !== 'out_of_service').map(({ id }) => id)
  );
  useHardwareBack(onBack);

  function replaceSelection(entries: Pick<Station, 'id' | 'fuels'>[]): void {
    updateFields({
      fuelsByStationId: new Map(
        entries
          .filter(({ id }) => selectableIds.has(id))
          .map((entry) => [entry.id, getDefaultFuels(entry)])
      ),
    });
  }

  function toggleStation(station: Station): void {
    const nextSelection = new Map(fuelsByStationId);
    if (!nextSelection.delete(station.id)) nextSelection.set(station.id, getDefaultFuels(station));
    updateFields({ fuelsByStationId: nextSelection });
  }

  return (
    <ScreenFrame
      isScrollable={false}
      header={
        <ScreenHeader
          title={t('operator.stationCount', { count: fuelsByStationId.size })}
          onBack={onBack}
        />
      }
      footer={
        <>
          <ErrorNotice error={publication.error} />
          <Button
            label={t('operator.publish')}
            isDisabled={!query.data}
            isLoading={publication.isPending}
            onPress={() => publication.mutate(request)}
          />
        </>
      }>
      <View className="px-5">
        <TextField
          label={t('common.search')}
          value={searchText}
          onChangeText={setSearchText}
          autoCorrect={false}
        />
        <ChipRow>
          <Chip
            label={t('operator.useMentioned')}
            onPress={() => replaceSelection(findMentionedStations(stations, request.text))}
          />
          {previousBulletin && (
            <Chip
              label={t('operator.usePrevious')}
              onPress={() => replaceSelection(previousBulletin.stations)}
            />
          )}
          <Chip label={t('operator.clear')} onPress={() => replaceSelection([])} />
        </ChipRow>
      </View>
      <FlatList
        contentContainerClassName="grow px-5"
        keyboardShouldPersistTaps="handled"
        keyboardDismissMode="on-drag"
        data={filterBySearchText(stations, searchText, ({ name }) => name)}
        renderItem={({ item }) => (
          <BulletinStationRow
            station={item}
            fuels={fuelsByStationId.get(item.id)}
            onToggle={() => toggleStation(item)}
            onChangeFuels={(fuels) =>
              updateFields({ fuelsByStationId: new Map(fuelsByStationId).set(item.id, fuels) })
            }
          />
        )}
        ListEmptyComponent={
          query.data ? (
            <EmptyState icon="car-outline" title={t('station.noneTitle')} />
          ) : (
            <QueryFallback query={query} />
          )
        }
      />
    </ScreenFrame>
  );
}
