import type { ReactNode } from 'react';
import { useTranslation } from '../i18n';
import { Notice } from './Notice';

/** Appears above cached data while its query fails. Unlike NetInfo, a failed request is never wrong. */
export function OfflineNotice({
  query,
}: {
  query: { failureCount: number; isError: boolean };
}): ReactNode {
  const { t } = useTranslation();
  if (!query.isError && query.failureCount === 0) return null;
  return (
    <Notice tone="content-secondary" icon="cloud-offline-outline" message={t('common.offline')} />
  );
}
