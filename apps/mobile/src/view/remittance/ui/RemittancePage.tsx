import { getCurrencySymbol, getRemittance, type CurrencyPair } from '@morocota/core';
import { useState, type ReactNode } from 'react';
import { View } from 'react-native';
import { useTranslation } from '~/shared/i18n';
import { useRegionFeatures } from '~/shared/location';
import {
  AmountField,
  Notice,
  PickerChip,
  Screen,
  SegmentedControl,
  useAmountInput,
} from '~/shared/ui';
import { useAgentRate } from '../model/useAgentRate';
import { AgentRateFields } from './AgentRateFields';
import { PairSelector } from './PairSelector';
import { RemittanceCard } from './RemittanceCard';
import { ShareRemittanceButton } from './ShareRemittanceButton';

const KNOWN_SIDES = ['sent', 'received'] as const;

export function RemittancePage(): ReactNode {
  const { t } = useTranslation();
  const { defaultSourceCurrency } = useRegionFeatures();
  const [pair, setPair] = useState<CurrencyPair>({
    sourceCurrency: defaultSourceCurrency,
    targetCurrency: 'VES',
  });
  const [knownSide, setKnownSide] = useState<(typeof KNOWN_SIDES)[number]>('sent');
  const [receivedKind, setReceivedKind] = useState<'received' | 'received_official_usd'>(
    'received'
  );
  const { amount, fieldProps } = useAmountInput();
  const agentRate = useAgentRate(pair);
  const feePct = useAmountInput(null, { isMeasurement: true, isZeroAllowed: true });
  const feeFixed = useAmountInput(null, { isZeroAllowed: true });

  const { rates, staleCodes } = agentRate.selection;
  const amountKind = knownSide === 'sent' ? knownSide : receivedKind;
  const hasInvalidField = [agentRate.input, feePct, feeFixed].some(({ isInvalid }) => isInvalid);
  const remittance =
    amount && !hasInvalidField
      ? getRemittance(
          {
            ...pair,
            amount,
            amountKind,
            agentRate: agentRate.rate,
            feePct: feePct.amount ?? '0',
            feeFixed: feeFixed.amount ?? '0',
          },
          rates
        )
      : null;

  // The agent's rate and fixed fee belong to one pair.
  function selectPair(nextPair: CurrencyPair): void {
    setPair(nextPair);
    agentRate.input.resetText();
    feeFixed.resetText();
  }

  return (
    <Screen
      title={t('tools.remit.title')}
      footer={remittance && <ShareRemittanceButton remittance={remittance} pair={pair} />}>
      <PairSelector pair={pair} onChange={selectPair} />
      <SegmentedControl
        label={t('tools.remit.amountKind')}
        options={KNOWN_SIDES.map((value) => ({ value, label: t(`tools.remit.kinds.${value}`) }))}
        value={knownSide}
        onChange={setKnownSide}
      />
      <AmountField
        label={
          knownSide === 'sent'
            ? t('fuel.amountIn', { currency: getCurrencySymbol(pair.sourceCurrency) })
            : t('payments.amount')
        }
        accessory={
          knownSide === 'received' && (
            <PickerChip
              title={t('payments.currency')}
              options={[
                { value: 'received', label: getCurrencySymbol(pair.targetCurrency) },
                { value: 'received_official_usd', label: t('tools.remit.officialUsd') },
              ]}
              value={receivedKind}
              onChange={setReceivedKind}
            />
          )
        }
        {...fieldProps}
      />
      {amountKind === 'received_official_usd' && !rates.USD_OFF && (
        <Notice message={t('rates.missingRate')} />
      )}
      {remittance && (
        <RemittanceCard remittance={remittance} pair={pair} isStale={staleCodes.length > 0} />
      )}
      <AgentRateFields agentRate={agentRate} pair={pair} />
      <View className="flex-row gap-3">
        <AmountField className="flex-1" label={t('payments.fee.feePct')} {...feePct.fieldProps} />
        <AmountField
          className="flex-1"
          label={t('payments.fee.feeFixed')}
          hint={getCurrencySymbol(pair.sourceCurrency)}
          {...feeFixed.fieldProps}
        />
      </View>
    </Screen>
  );
}
