import type { ReactNode } from 'react';
import { rateStore, useRatesQuery } from '~/entity/rate';
import { useTranslation } from '~/shared/i18n';
import { settingsStore } from '~/shared/settings';
import { EmptyState, OfflineNotice, QueryFallback, ScreenFrame, StorageNotice } from '~/shared/ui';
import { RateBoard } from '~/widget/rate-board';
import { HomeHeader } from './HomeHeader';
import { ToolLinks } from './ToolLinks';

export function HomePage(): ReactNode {
  const { t } = useTranslation();
  const query = useRatesQuery();
  const hasRates = rateStore.useValue().length > 0;

  function renderRates(): ReactNode {
    if (hasRates)
      return (
        <>
          <OfflineNotice query={query} />
          <RateBoard />
        </>
      );
    if (!query.isSuccess)
      return <QueryFallback query={query} errorTitle={t('rates.firstLoadFailed')} />;
    return (
      <EmptyState
        icon="time-outline"
        title={t('rates.noneTitle')}
        message={t('rates.noneMessage')}
        action={{ label: t('common.retry'), onPress: query.refetch }}
      />
    );
  }

  return (
    <ScreenFrame isTab header={<HomeHeader />} onRefresh={query.refetch}>
      <StorageNotice store={settingsStore} />
      {renderRates()}
      <ToolLinks />
    </ScreenFrame>
  );
}
