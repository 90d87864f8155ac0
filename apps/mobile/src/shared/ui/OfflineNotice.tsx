import { useNetInfo } from '@react-native-community/netinfo';
import type { UseQueryResult } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import { useTranslation } from '../i18n';
import { Notice } from './Notice';

/** Appears above cached data while the phone is offline, or the query's last request failed. */
export function OfflineNotice({ query }: { query: UseQueryResult }): ReactNode {
  const { t } = useTranslation();
  const isDisconnected = useNetInfo().isConnected === false;
  const hasFailed = query.failureCount > 0 || query.errorUpdatedAt > query.dataUpdatedAt;
  return (
    (isDisconnected || hasFailed) && (
      <Notice tone="content-secondary" icon="cloud-offline-outline" message={t('common.offline')} />
    )
  );
}
