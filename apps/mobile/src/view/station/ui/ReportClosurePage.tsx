import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { useStationQuery } from '~/entity/station';
import { useTranslation } from '~/shared/i18n';
import { QueryFallback, Screen } from '~/shared/ui';
import { ReportClosureForm } from './ReportClosureForm';

export function ReportClosurePage(): ReactNode {
  const { t } = useTranslation();
  const query = useStationQuery(useLocalSearchParams<{ id: string }>().id);
  if (query.data) return <ReportClosureForm station={query.data} />;
  return (
    <Screen title={t('contribution.report')}>
      <QueryFallback query={query} />
    </Screen>
  );
}
