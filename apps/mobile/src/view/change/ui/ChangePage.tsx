import { getCurrencySymbol, getPaymentBalance, type Currency } from '@morocota/core';
import { router } from 'expo-router';
import { useState, type ReactNode } from 'react';
import { View } from 'react-native';
import { getRateChoice, RateCaption, RateChip } from '~/entity/rate';
import { useTranslation } from '~/shared/i18n';
import { AmountField, Button, CurrencyChip, Screen, useAmountInput } from '~/shared/ui';
import { useTenderInput } from '../model/useTenderInput';
import { BalanceCard } from './BalanceCard';

const THIRD_CURRENCIES: Currency[] = ['COP', 'USDT', 'EUR', 'CLP'];

export function ChangePage(): ReactNode {
  const { t } = useTranslation();
  const price = useAmountInput();
  const [priceCurrency, setPriceCurrency] = useState<Currency>('USD');
  const [thirdCurrency, setThirdCurrency] = useState<Currency>('COP');
  const vesTender = useTenderInput('VES', priceCurrency);
  const tenders = [
    useTenderInput('USD', priceCurrency),
    vesTender,
    useTenderInput(thirdCurrency, priceCurrency),
  ];

  const balance =
    price.amount && !tenders.some(({ input }) => input.isInvalid)
      ? getPaymentBalance(price.amount, tenders)
      : null;
  // Bolívares have the finest rounding unit, so the charge starts from that amount when it is known.
  const remainder =
    balance?.status === 'remaining'
      ? (balance.amounts.find(({ currency }) => currency === 'VES') ?? balance.amounts[0])
      : undefined;

  function openCharge(): void {
    router.navigate({
      pathname: '/charge',
      params: { ...remainder, rate: getRateChoice(vesTender.selection) },
    });
  }

  return (
    <Screen
      title={t('tools.change.title')}
      footer={
        remainder && <Button label={t('tools.change.chargeRemainder')} onPress={openCharge} />
      }>
      <AmountField
        autoFocus
        label={t('tools.price')}
        accessory={
          <CurrencyChip
            title={t('payments.currency')}
            currencies={['USD', 'VES', ...THIRD_CURRENCIES]}
            value={priceCurrency}
            onChange={setPriceCurrency}
          />
        }
        {...price.fieldProps}
      />
      <View className="flex-row flex-wrap gap-3">
        {tenders.map(({ currency, input }) => (
          <AmountField
            key={currency}
            className="grow basis-2/5"
            label={t('tools.change.paidIn', { currency: getCurrencySymbol(currency) })}
            accessory={
              currency === thirdCurrency && (
                <CurrencyChip
                  title={t('tools.change.thirdCurrency')}
                  currencies={THIRD_CURRENCIES}
                  value={thirdCurrency}
                  onChange={setThirdCurrency}
                />
              )
            }
            {...input.fieldProps}
          />
        ))}
      </View>
      {balance && <BalanceCard balance={balance} />}
      {tenders
        .filter(({ currency }) => currency !== priceCurrency)
        .map(({ currency, selection, pair, setRateChoice }) => (
          <View key={currency} className="flex-row items-center gap-3">
            <View className="flex-1">
              <RateCaption selection={selection} {...pair} />
            </View>
            <View className="max-w-[45%]">
              <RateChip
                title={`${t('rates.rate')} ${getCurrencySymbol(currency)}`}
                selection={selection}
                pair={pair}
                onChange={setRateChoice}
              />
            </View>
          </View>
        ))}
    </Screen>
  );
}
