import { Decimal, type PaymentMethod } from '@morocota/core';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useFormatters, useTranslation } from '~/shared/i18n';
import { AmountText, AppText } from '~/shared/ui';

function MethodCard({
  method,
  isCheapest,
}: {
  method: PaymentMethod;
  isCheapest: boolean;
}): ReactNode {
  const { t } = useTranslation();
  const { formatMoney, formatPercent } = useFormatters();
  const saving = Decimal(method.savingPct);

  return (
    <View
      className={`rounded-2xl px-4 py-2.5 ${isCheapest ? 'bg-accent-muted' : 'bg-card'}`}
      accessible
      testID="payment-method">
      {isCheapest && (
        <AppText variant="strongCaption" tone="accent">
          {t('tools.pay.cheapest')}
        </AppText>
      )}
      <View className="flex-row items-center gap-2">
        <AppText variant="label" className="max-w-[50%]">
          {t(`tools.pay.methods.${method.currency}`)}
        </AppText>
        <AmountText className="flex-1" align="right">
          {formatMoney(method.amount, method.currency)}
        </AmountText>
      </View>
      <AppText variant="caption">
        {t('tools.pay.cost', { amount: formatMoney(method.costUsd, 'USD') })}
      </AppText>
      {!saving.eq(0) && (
        <AppText variant="caption">
          {t(saving.gt(0) ? 'tools.pay.saves' : 'tools.pay.loses', {
            percent: formatPercent(saving.abs().toFixed(1)),
          })}
        </AppText>
      )}
    </View>
  );
}

export function MethodRanking({ methods }: { methods: PaymentMethod[] }): ReactNode {
  const { t } = useTranslation();
  return (
    <View className="gap-2">
      {methods.map((method) => (
        <MethodCard
          key={method.currency}
          method={method}
          isCheapest={method.costUsd === methods[0]?.costUsd}
        />
      ))}
      <AppText variant="caption">{t('tools.pay.costHelp')}</AppText>
    </View>
  );
}
