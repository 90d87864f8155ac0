import type { SourceHealth } from '@morocota/core';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { getSourceHealth, useOperatorQuery } from '~/entity/operator';
import { useNow } from '~/shared/clock';
import { useFormatters, useTranslation } from '~/shared/i18n';
import { Badge, QueryFallback, RowGroup, RowLabel, Screen } from '~/shared/ui';
import { ManualRateForm } from './ManualRateForm';
import { ManualRateList } from './ManualRateList';

const HEALTH_TONES = { working: 'accent', failing: 'danger', unused: 'content-secondary' } as const;

function getHealth({
  lastSuccessAt,
  lastFailureAt,
}: SourceHealth['sources'][number]): keyof typeof HEALTH_TONES {
  if ((lastFailureAt ?? '') > (lastSuccessAt ?? '')) return 'failing';
  return lastSuccessAt ? 'working' : 'unused';
}

export function SourcesPage(): ReactNode {
  const { t } = useTranslation();
  const { formatAge } = useFormatters();
  const now = useNow();
  const query = useOperatorQuery(['sources'], getSourceHealth);

  if (!query.data)
    return (
      <Screen title={t('operator.sources')}>
        <QueryFallback query={query} />
      </Screen>
    );
  return (
    <Screen title={t('operator.sources')} onRefresh={query.refetch}>
      <RowGroup>
        {query.data.sources.map((status) => {
          const health = getHealth(status);
          const lines = [
            status.lastSuccessAt &&
              t('operator.lastSuccess', { age: formatAge(status.lastSuccessAt, now) }),
            health === 'failing' && status.lastError,
          ];
          return (
            <View key={status.source} className="flex-row items-start gap-3 py-2.5" accessible>
              <RowLabel label={status.source} description={lines.filter(Boolean).join('\n')} />
              <Badge tone={HEALTH_TONES[health]} label={t(`operator.health.${health}`)} />
            </View>
          );
        })}
      </RowGroup>
      <ManualRateForm />
      <ManualRateList manualRates={query.data.manualRates} />
    </Screen>
  );
}
