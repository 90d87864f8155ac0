import { useEffect, type ReactNode } from 'react';
import { useTranslation } from '~/shared/i18n';
import { updateSettings } from '~/shared/settings';
import { AmountField, useAmountInput } from '~/shared/ui';

export function ThresholdField({ thresholdPct }: { thresholdPct: string }): ReactNode {
  const { t } = useTranslation();
  const { amount, fieldProps } = useAmountInput(thresholdPct, { isMeasurement: true });

  useEffect(() => {
    if (amount) updateSettings({ gapAlertPct: amount });
  }, [amount]);

  return (
    <AmountField
      className="pb-2"
      label={t('alerts.threshold')}
      error={amount ? undefined : t('form.required')}
      {...fieldProps}
    />
  );
}
