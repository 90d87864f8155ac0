import type { ModeratedClosure } from '@morocota/core';
import type { ReactElement, ReactNode } from 'react';
import { FlatList, View } from 'react-native';
import {
  deleteModeratedClosure,
  getModeratedClosures,
  postSuspension,
  useOperatorMutation,
  useOperatorQuery,
} from '~/entity/operator';
import { useNow } from '~/shared/clock';
import { useFormatters, useTranslation } from '~/shared/i18n';
import {
  AppText,
  Card,
  EmptyState,
  ErrorNotice,
  QueryFallback,
  Screen,
  TextButton,
  useConfirmDialog,
  useRefreshControl,
} from '~/shared/ui';

export function ClosuresPage(): ReactNode {
  const { t } = useTranslation();
  const { formatAge } = useFormatters();
  const now = useNow();
  const query = useOperatorQuery(['closures'], getModeratedClosures);
  const dismissal = useOperatorMutation(deleteModeratedClosure);
  const suspension = useOperatorMutation(postSuspension);
  const { dialog, openDialog } = useConfirmDialog();

  function renderReport({ item }: { item: ModeratedClosure }): ReactElement {
    const confirmation = {
      title: t('operator.suspend'),
      message: t('operator.suspendMessage'),
      confirmLabel: t('common.continue'),
      onConfirm: () => suspension.mutate(item.id),
    };
    return (
      <Card className="gap-1">
        <AppText variant="label">{item.stationName}</AppText>
        <AppText variant="caption">
          {item.municipalityName} · {formatAge(item.createdAt, now)}
        </AppText>
        <AppText>{item.reason}</AppText>
        <AppText variant="caption">
          {t('operator.authorReports', { reportCount: item.authorReportCount })}
        </AppText>
        <View className="flex-row flex-wrap justify-between gap-x-3">
          <TextButton
            label={t('operator.dismiss')}
            onPress={() => !dismissal.isPending && dismissal.mutate(item.id)}
          />
          <TextButton
            tone="danger"
            label={t('operator.suspend')}
            onPress={() => openDialog(confirmation)}
          />
        </View>
      </Card>
    );
  }

  return (
    <Screen title={t('operator.closures')} isScrollable={false}>
      <View className="px-5">
        <ErrorNotice error={dismissal.error ?? suspension.error} />
      </View>
      <FlatList
        contentContainerClassName="grow gap-3 px-5 py-1"
        data={query.data}
        renderItem={renderReport}
        refreshControl={useRefreshControl(query.refetch)}
        ListEmptyComponent={
          query.data ? (
            <EmptyState icon="flag-outline" title={t('common.empty')} />
          ) : (
            <QueryFallback query={query} />
          )
        }
      />
      {dialog}
    </Screen>
  );
}
