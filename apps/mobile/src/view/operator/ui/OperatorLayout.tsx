import { router, Stack } from 'expo-router';
import type { ReactNode } from 'react';
import { useAccountQuery } from '~/entity/account';
import { useTranslation } from '~/shared/i18n';
import { EmptyState, QueryFallback, Screen } from '~/shared/ui';

/** This only hides the screens. The server checks the role on every request. */
export function OperatorLayout(): ReactNode {
  const { t } = useTranslation();
  const query = useAccountQuery();
  if (query.data?.isOperator) return <Stack screenOptions={{ headerShown: false }} />;
  return (
    <Screen title={t('operator.title')}>
      {query.isEnabled && !query.data ? (
        <QueryFallback query={query} />
      ) : (
        <EmptyState
          icon="lock-closed-outline"
          title={t('errors.forbidden')}
          action={{ label: t('account.signIn'), onPress: () => router.navigate('/sign-in') }}
        />
      )}
    </Screen>
  );
}
