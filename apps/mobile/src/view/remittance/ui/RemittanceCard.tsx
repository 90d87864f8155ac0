import { Decimal, type CurrencyPair, type Remittance } from '@morocota/core';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { StaleBadge } from '~/entity/rate';
import { useFormatters, useTranslation } from '~/shared/i18n';
import { AmountText, AppText, Card, ValueRow } from '~/shared/ui';

interface RemittanceCardProps {
  remittance: Remittance;
  pair: CurrencyPair;
  isStale: boolean;
}

function AmountRow({ label, text }: { label: string; text: string }): ReactNode {
  return (
    <View className="flex-row items-center gap-3" accessible aria-label={`${label}: ${text}`}>
      <AppText variant="label">{label}</AppText>
      <AmountText className="flex-1" size="large" align="right">
        {text}
      </AmountText>
    </View>
  );
}

export function RemittanceCard({ remittance, pair, isStale }: RemittanceCardProps): ReactNode {
  const { t } = useTranslation();
  const { formatMoney, formatPercent } = useFormatters();
  const { totalAmount, sentAmount, receivedAmount, receivedOfficialUsd, marginPct } = remittance;
  const fee = Decimal(totalAmount).minus(sentAmount);

  return (
    <Card className="gap-1.5">
      <AmountRow
        label={t('tools.remit.total')}
        text={formatMoney(totalAmount, pair.sourceCurrency)}
      />
      <AmountRow
        label={t('tools.remit.received')}
        text={formatMoney(receivedAmount, pair.targetCurrency)}
      />
      {fee.gt(0) && (
        <ValueRow
          label={t('tools.remit.fee')}
          value={formatMoney(fee.toFixed(), pair.sourceCurrency)}
        />
      )}
      {receivedOfficialUsd !== null && (
        <ValueRow label={t('tools.remit.worth')} value={formatMoney(receivedOfficialUsd, 'USD')} />
      )}
      {marginPct !== null && (
        <ValueRow label={t('tools.remit.margin')} value={formatPercent(marginPct)} />
      )}
      {isStale && <StaleBadge />}
    </Card>
  );
}
