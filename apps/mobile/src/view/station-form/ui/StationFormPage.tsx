import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { useStationQuery } from '~/entity/station';
import { useTranslation } from '~/shared/i18n';
import { QueryFallback, Screen } from '~/shared/ui';
import { StationForm } from './StationForm';

function ExistingStationForm({ stationId }: { stationId: string }): ReactNode {
  const { t } = useTranslation();
  const query = useStationQuery(stationId);
  return query.data ? (
    <StationForm station={query.data} />
  ) : (
    <Screen title={t('operator.editStation')}>
      <QueryFallback query={query} />
    </Screen>
  );
}

export function StationFormPage(): ReactNode {
  const { id } = useLocalSearchParams<{ id?: string }>();
  return id ? <ExistingStationForm stationId={id} /> : <StationForm />;
}
