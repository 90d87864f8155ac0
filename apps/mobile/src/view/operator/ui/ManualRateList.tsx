import type { ManualRate } from '@morocota/core';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { deleteManualRate, useOperatorMutation } from '~/entity/operator';
import { useToday } from '~/shared/clock';
import { useFormatters, useTranslation } from '~/shared/i18n';
import { ErrorNotice, RowLabel, TextButton, useConfirmDialog } from '~/shared/ui';

export function ManualRateList({ manualRates }: { manualRates: ManualRate[] }): ReactNode {
  const { t } = useTranslation();
  const { formatDate, formatRate } = useFormatters();
  const today = useToday();
  const removal = useOperatorMutation(deleteManualRate);
  const { dialog, openDialog } = useConfirmDialog();

  return (
    <>
      {manualRates.map(({ valueDate, usdVes }) => {
        const text = `${formatDate(valueDate, today)} · ${formatRate(usdVes)} Bs`;
        const confirmation = {
          title: t('operator.removeRateTitle'),
          message: text,
          confirmLabel: t('operator.withdraw'),
          onConfirm: () => removal.mutate(valueDate),
        };
        return (
          <View key={valueDate} className="flex-row items-center gap-3">
            <RowLabel label={text} />
            <TextButton
              tone="danger"
              label={t('operator.withdraw')}
              onPress={() => openDialog(confirmation)}
            />
          </View>
        );
      })}
      <ErrorNotice error={removal.error} />
      {dialog}
    </>
  );
}
