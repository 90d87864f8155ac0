import { Decimal, getShopTerms, rankPaymentMethods, type ShopQuote } from '@morocota/core';
import { useState, type ReactNode } from 'react';
import { RateChip, StaleBadge, useRateSnapshot } from '~/entity/rate';
import { useRemoteConfig } from '~/entity/remote-config';
import { useFormatters, useTranslation } from '~/shared/i18n';
import { useRegionFeatures } from '~/shared/location';
import {
  AmountField,
  Notice,
  Screen,
  SegmentedControl,
  SwitchRow,
  useAmountInput,
} from '~/shared/ui';
import { useShopRate } from '../model/useShopRate';
import { MethodRanking } from './MethodRanking';
import { ShopTermsText } from './ShopTermsText';

const QUOTE_KINDS = ['rate', 'total'] as const;

export function HowToPayPage(): ReactNode {
  const { t } = useTranslation();
  const { formatPercent } = useFormatters();
  const { hasPesoTools } = useRegionFeatures();
  const { igtfPct } = useRemoteConfig().taxes;
  const { rates, staleCodes } = useRateSnapshot();
  const { amount: usdPrice, fieldProps: priceFieldProps } = useAmountInput();
  const [quoteKind, setQuoteKind] = useState<ShopQuote['kind']>('rate');
  const vesRate = useShopRate('VES');
  const copRate = useShopRate('COP');
  const vesTotal = useAmountInput();
  const discount = useAmountInput(null, { isMeasurement: true, isZeroAllowed: true });
  const [hasIgtf, setHasIgtf] = useState(false);

  const quoteInput = quoteKind === 'rate' ? vesRate.input : vesTotal;
  const discountPct = discount.amount ?? '0';
  const isDiscountValid = !discount.isInvalid && Decimal(discountPct).lt(100);
  const terms =
    usdPrice && quoteInput.amount
      ? getShopTerms(usdPrice, { kind: quoteKind, value: quoteInput.amount }, rates)
      : null;
  const methods =
    usdPrice && terms && isDiscountValid
      ? rankPaymentMethods(
          {
            usdPrice,
            vesTotal: terms.vesTotal,
            copPerUsd: hasPesoTools ? copRate.input.amount : null,
            discountPct,
            igtfPct: hasIgtf ? igtfPct : '0',
          },
          rates
        )
      : null;

  return (
    <Screen title={t('tools.pay.title')}>
      <AmountField autoFocus label={t('tools.pay.usdPrice')} {...priceFieldProps} />
      <SegmentedControl
        label={t('tools.pay.quote')}
        options={QUOTE_KINDS.map((value) => ({ value, label: t(`tools.pay.quotes.${value}`) }))}
        value={quoteKind}
        onChange={setQuoteKind}
      />
      <AmountField
        label={t(`tools.pay.quoteFields.${quoteKind}`)}
        accessory={quoteKind === 'rate' && <RateChip {...vesRate.chipProps} />}
        {...quoteInput.fieldProps}
      />
      {hasPesoTools && (
        <AmountField
          label={t('tools.pay.pesoRate')}
          accessory={<RateChip title={t('rates.names.COP')} {...copRate.chipProps} />}
          {...copRate.input.fieldProps}
        />
      )}
      {terms && <ShopTermsText terms={terms} />}
      {staleCodes.length > 0 && <StaleBadge />}
      {!rates.USD_P2P && <Notice message={t('tools.pay.missingP2p')} />}
      {methods && <MethodRanking methods={methods} />}
      <AmountField
        label={t('tools.pay.discount')}
        error={isDiscountValid ? undefined : t('tools.pay.invalidDiscount')}
        {...discount.fieldProps}
      />
      <SwitchRow
        label={t('tools.pay.igtf', { percent: formatPercent(igtfPct) })}
        description={t('tools.pay.igtfHelp')}
        value={hasIgtf}
        onChange={setHasIgtf}
      />
    </Screen>
  );
}
