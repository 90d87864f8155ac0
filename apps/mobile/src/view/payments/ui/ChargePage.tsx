import { convertAmount, CURRENCIES, getUnitRate, positiveDecimalSchema } from '@morocota/core';
import { useLocalSearchParams } from 'expo-router';
import { useState, type ReactNode } from 'react';
import { View } from 'react-native';
import { z } from 'zod';
import { ProfileActions, ProfileCard, profileStore, useProfiles } from '~/entity/payment-profile';
import { RateCaption, RateChip, useRateSelection } from '~/entity/rate';
import { useFormatters, useTranslation } from '~/shared/i18n';
import { useRegionFeatures } from '~/shared/location';
import {
  AmountField,
  AmountText,
  CurrencyChip,
  Notice,
  PickerChip,
  Screen,
  StorageNotice,
  useAmountInput,
} from '~/shared/ui';
import { useFixedRateSnapshot } from '../model/useFixedRateSnapshot';
import { NoProfiles } from './NoProfiles';

const parametersSchema = z.object({
  amount: positiveDecimalSchema.nullable().catch(null),
  currency: z.enum(CURRENCIES).nullable().catch(null),
  rate: z.string().catch('official'),
  valueDate: z.enum(['previous', 'current', 'next']).catch('current'),
});

export function ChargePage(): ReactNode {
  const { t } = useTranslation();
  const { formatMoney } = useFormatters();
  const { currencies, defaultSourceCurrency } = useRegionFeatures();
  const parameters = parametersSchema.parse(useLocalSearchParams());
  const profiles = useProfiles();
  const { amount, fieldProps } = useAmountInput(parameters.amount);
  const [sourceCurrency, setSourceCurrency] = useState(
    parameters.currency ?? defaultSourceCurrency
  );
  const [rateChoice, setRateChoice] = useState(parameters.rate);
  const [profileId, setProfileId] = useState<string | null>(null);

  const profile = profiles.find(({ id }) => id === profileId) ?? profiles[0];
  const targetCurrency = profile?.currency ?? 'VES';
  const pair = { sourceCurrency, targetCurrency };
  const { snapshot, liveRates, acceptLiveRates } = useFixedRateSnapshot(parameters.valueDate);
  const selection = useRateSelection(snapshot, rateChoice, [sourceCurrency, targetCurrency]);
  if (!profile)
    return (
      <Screen title={t('payments.charge')}>
        <NoProfiles />
      </Screen>
    );

  const amountDue = amount && (convertAmount({ ...selection, ...pair, amount })?.amount ?? null);
  const amountDueText = amountDue ? formatMoney(amountDue, targetCurrency) : '—';
  const isConverted = sourceCurrency !== targetCurrency;
  const liveRate = getUnitRate({ ...selection, ...pair, rates: liveRates });
  const hasNewRate = liveRate !== null && liveRate !== getUnitRate({ ...selection, ...pair });

  return (
    <Screen
      title={t('payments.charge')}
      footer={<ProfileActions profile={profile} amount={amountDue} />}>
      <StorageNotice store={profileStore} />
      <View className="gap-1">
        <AmountText
          size="hero"
          align="center"
          accessibilityLabel={t('payments.amountDue', { value: amountDueText })}>
          {amountDueText}
        </AmountText>
        {isConverted && <RateCaption isCentered selection={selection} {...pair} />}
      </View>
      {hasNewRate && (
        <Notice
          message={t('payments.rateChanged')}
          action={{ label: t('payments.useNewRate'), onPress: acceptLiveRates }}
        />
      )}
      <AmountField
        label={t('payments.chargeAmount')}
        autoFocus={!parameters.amount}
        accessory={
          <CurrencyChip
            title={t('payments.currency')}
            currencies={currencies}
            value={sourceCurrency}
            onChange={setSourceCurrency}
          />
        }
        {...fieldProps}
      />
      <View className="-my-1 flex-row gap-2">
        {isConverted && <RateChip selection={selection} pair={pair} onChange={setRateChoice} />}
        {profiles.length > 1 && (
          <PickerChip
            title={t('payments.profile')}
            options={profiles.map(({ id, label, type }) => ({
              value: id,
              label,
              description: t(`payments.types.${type}`),
            }))}
            value={profile.id}
            onChange={setProfileId}
          />
        )}
      </View>
      <ProfileCard profile={profile} amount={amountDue} />
    </Screen>
  );
}
