import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from '~/shared/i18n';
import { EmptyState } from '~/shared/ui';

export function NoProfiles(): ReactNode {
  const { t } = useTranslation();
  return (
    <EmptyState
      icon="wallet-outline"
      title={t('payments.noneTitle')}
      message={t('payments.noneMessage')}
      action={{ label: t('payments.add'), onPress: () => router.navigate('/profile/edit') }}
    />
  );
}
