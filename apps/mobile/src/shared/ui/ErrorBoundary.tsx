import { router, type ErrorBoundaryProps } from 'expo-router';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useTranslation } from '../i18n';
import { EmptyState } from './EmptyState';
import { TextButton } from './TextButton';

/** A route file exports this under the same name, and expo-router renders it when the route throws. */
export function ErrorBoundary({ retry }: ErrorBoundaryProps): ReactNode {
  const { t } = useTranslation();
  return (
    <View className="flex-1 items-center bg-canvas px-5 py-16">
      <EmptyState
        icon="warning-outline"
        title={t('common.crashTitle')}
        message={t('common.crashMessage')}
        action={{ label: t('common.retry'), onPress: retry }}
      />
      <TextButton label={t('common.goHome')} onPress={() => router.dismissTo('/')} />
    </View>
  );
}
