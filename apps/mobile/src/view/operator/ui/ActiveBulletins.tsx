import type { Bulletin } from '@morocota/core';
import type { ReactNode } from 'react';
import { useAreaOptions } from '~/entity/municipality';
import {
  deleteBulletin,
  getBulletins,
  useOperatorMutation,
  useOperatorQuery,
} from '~/entity/operator';
import { useToday } from '~/shared/clock';
import { useFormatters, useTranslation } from '~/shared/i18n';
import {
  AppText,
  Card,
  ErrorNotice,
  QueryFallback,
  TextButton,
  useConfirmDialog,
} from '~/shared/ui';

export function ActiveBulletins(): ReactNode {
  const { t } = useTranslation();
  const { formatDate, formatInstant } = useFormatters();
  const today = useToday();
  const areaOptions = useAreaOptions();
  const query = useOperatorQuery(['bulletins'], getBulletins);
  const withdrawal = useOperatorMutation(deleteBulletin);
  const { dialog, openDialog } = useConfirmDialog();

  function renderBulletin({ id, areaCode, date, validUntil, stations, text }: Bulletin): ReactNode {
    const area = areaOptions.find(({ value }) => value === areaCode)?.label ?? areaCode;
    const confirmation = {
      title: t('operator.withdrawTitle', { area }),
      message: t('operator.withdrawMessage'),
      confirmLabel: t('operator.withdraw'),
      onConfirm: () => withdrawal.mutate(id),
    };
    return (
      <Card key={id} className="gap-1">
        <AppText variant="label">{area}</AppText>
        <AppText variant="caption">
          {formatDate(date, today)} · {t('operator.stationCount', { count: stations.length })}
        </AppText>
        <AppText numberOfLines={2}>{text}</AppText>
        <AppText variant="caption">
          {t('station.validUntil', { time: formatInstant(validUntil, today) })}
        </AppText>
        <TextButton
          tone="danger"
          label={t('operator.withdraw')}
          onPress={() => openDialog(confirmation)}
        />
      </Card>
    );
  }

  if (!query.data) return <QueryFallback query={query} />;
  return (
    <>
      <ErrorNotice error={withdrawal.error} />
      {query.data.length === 0 && <AppText tone="content-secondary">{t('common.empty')}</AppText>}
      {query.data.map(renderBulletin)}
      {dialog}
    </>
  );
}
