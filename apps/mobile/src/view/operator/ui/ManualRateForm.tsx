import { addDays, listDates } from '@morocota/core';
import { useState, type ReactNode } from 'react';
import { View } from 'react-native';
import { postManualRate, useOperatorMutation } from '~/entity/operator';
import { useToday } from '~/shared/clock';
import { useFormatters, useTranslation } from '~/shared/i18n';
import {
  AmountField,
  AppText,
  Button,
  ErrorNotice,
  SectionTitle,
  SelectField,
  showToast,
  useAmountInput,
  useConfirmDialog,
} from '~/shared/ui';

export function ManualRateForm(): ReactNode {
  const { t } = useTranslation();
  const { formatDate, formatRate } = useFormatters();
  const today = useToday();
  const [valueDate, setValueDate] = useState(today);
  const usdInput = useAmountInput();
  const eurInput = useAmountInput();
  const entry = useOperatorMutation(postManualRate, () => showToast(t('common.saved')));
  const { dialog, openDialog } = useConfirmDialog();

  function confirmEntry(usdVes: string): void {
    openDialog({
      title: t('operator.confirmRate', { rate: formatRate(usdVes) }),
      message: t('operator.confirmRateMessage', { date: formatDate(valueDate, today) }),
      confirmLabel: t('operator.publish'),
      onConfirm: () => entry.mutate({ valueDate, usdVes, eurVes: eurInput.amount ?? undefined }),
    });
  }

  return (
    <>
      <SectionTitle title={t('operator.manualRate')} />
      <AppText variant="caption">{t('operator.manualHelp')}</AppText>
      <SelectField
        label={t('rates.valueDate')}
        options={listDates(addDays(today, -3), 10).map((value) => ({
          value,
          label: formatDate(value, today),
        }))}
        value={valueDate}
        onChange={setValueDate}
      />
      <View className="flex-row gap-3">
        <AmountField className="flex-1" label={t('operator.usdRate')} {...usdInput.fieldProps} />
        <AmountField
          className="flex-1"
          label={t('operator.eurRate')}
          hint={t('payments.optional')}
          {...eurInput.fieldProps}
        />
      </View>
      <ErrorNotice error={entry.error} />
      <Button
        label={t('operator.publish')}
        isDisabled={!usdInput.amount || eurInput.isInvalid}
        isLoading={entry.isPending}
        onPress={() => usdInput.amount && confirmEntry(usdInput.amount)}
      />
      {dialog}
    </>
  );
}
