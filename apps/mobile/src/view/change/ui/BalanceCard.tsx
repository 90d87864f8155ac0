import type { PaymentBalance } from '@morocota/core';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useFormatters, useTranslation } from '~/shared/i18n';
import { AmountText, AppText } from '~/shared/ui';

export function BalanceCard({
  balance: { status, amounts, splitChange },
}: {
  balance: PaymentBalance;
}): ReactNode {
  const { t } = useTranslation();
  const { formatMoney, formatDecimal } = useFormatters();
  const alternatives =
    status === 'settled'
      ? []
      : amounts.map(({ amount, currency }) => formatMoney(amount, currency));
  if (splitChange)
    alternatives.splice(
      1,
      0,
      `${formatDecimal(splitChange[0].amount)} USD + ${formatMoney(splitChange[1].amount, 'VES')}`
    );

  return (
    <View
      className={`gap-1 rounded-2xl p-4 ${status === 'remaining' ? 'bg-warning-muted' : 'bg-accent-muted'}`}
      accessible
      aria-live="polite">
      <AppText variant="heading">{t(`tools.change.statuses.${status}`)}</AppText>
      {alternatives.map((amount, index) => (
        <AmountText key={index} align="right" size={index === 0 ? 'result' : 'medium'}>
          {index === 0 ? amount : t('tools.change.or', { amount })}
        </AmountText>
      ))}
    </View>
  );
}
