import type { ReactNode } from 'react';
import { ActivityIndicator } from 'react-native';
import { getErrorMessage, useTranslation } from '../i18n';
import { usePalette } from '../theme';
import { EmptyState } from './EmptyState';

interface QueryFallbackProps {
  query: { error: Error | null; isFetching: boolean; refetch(): unknown };
  errorTitle?: string;
}

/** The loading and error states of a query that has no data. */
export function QueryFallback({ query, errorTitle }: QueryFallbackProps): ReactNode {
  const { t } = useTranslation();
  const colors = usePalette();
  if (!query.error || query.isFetching) {
    return (
      <ActivityIndicator
        className="grow py-10"
        size="large"
        color={colors.accent}
        aria-label={t('common.loading')}
      />
    );
  }
  return (
    <EmptyState
      icon="cloud-offline-outline"
      title={errorTitle ?? t('common.loadFailed')}
      message={getErrorMessage(query.error)}
      action={{ label: t('common.retry'), onPress: query.refetch }}
    />
  );
}
