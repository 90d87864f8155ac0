import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from '~/shared/i18n';
import { EmptyState, ScreenFrame } from '~/shared/ui';

export function NotFoundPage(): ReactNode {
  const { t } = useTranslation();
  return (
    <ScreenFrame header={null}>
      <EmptyState
        icon="compass-outline"
        title={t('common.notFound')}
        action={{ label: t('common.goHome'), onPress: () => router.dismissTo('/') }}
      />
    </ScreenFrame>
  );
}
