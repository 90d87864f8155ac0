import {
  applyExchangeRate,
  Decimal,
  getCalculatorRate,
  getCurrencySymbol,
  invertRate,
  isCustomRateApplicable,
  MANUAL_SOURCE,
  type Currency,
  type CurrencyPair,
  type ExchangeRate,
} from '@morocota/core';
import { useNow, useToday } from '~/shared/clock';
import { useFormatters, useTranslation } from '~/shared/i18n';
import { RATE_PAIRS } from './ratePairs';
import type { RateSelection } from './rateSelection';

/** Returns a line such as "1 USD = 950,7704 Bs · BCV, viernes 8", or null when the rate is missing. */
export function useRateDescription(
  selection: RateSelection,
  pair: CurrencyPair
): { text: string; isStale: boolean } | null {
  const { t } = useTranslation();
  const { formatRate, formatDate, formatAge } = useFormatters();
  const now = useNow();
  const today = useToday();
  const { customRate, valueDate, staleCodes } = selection;
  const { sourceCurrency, targetCurrency } = pair;

  function formatQuote(
    baseCurrency: Currency,
    quotePerBase: string,
    quoteCurrency: Currency
  ): string {
    return `1 ${getCurrencySymbol(baseCurrency)} = ${formatRate(quotePerBase)} ${getCurrencySymbol(quoteCurrency)}`;
  }

  function describeQuote(rate: ExchangeRate): string {
    if (customRate && isCustomRateApplicable(customRate, [sourceCurrency, targetCurrency])) {
      return formatQuote(
        customRate.baseCurrency,
        customRate.quotePerBase,
        customRate.quoteCurrency
      );
    }
    // People quote a pair in the direction in which the number is at least 1.
    const isInverted =
      sourceCurrency !== targetCurrency && Decimal(rate.numerator).lt(rate.denominator);
    const unitRate = Decimal(applyExchangeRate('1', isInverted ? invertRate(rate) : rate)).toFixed(
      4
    );
    return isInverted
      ? formatQuote(targetCurrency, unitRate, sourceCurrency)
      : formatQuote(sourceCurrency, unitRate, targetCurrency);
  }

  function listSources({ rateCodes, isEstimate }: ExchangeRate): string[] {
    if (customRate) return [`${customRate.name}, ${formatAge(customRate.updatedAt, now)}`];
    if (isEstimate) return [t('rates.estimate')];
    const bases = new Set(rateCodes.map((code) => RATE_PAIRS[code].basis));
    return [...bases].map((basis) =>
      basis === 'official' && valueDate
        ? `${selection.isManual ? MANUAL_SOURCE : 'BCV'}, ${formatDate(valueDate, today)}`
        : t(`rates.bases.${basis}`)
    );
  }

  const rate = getCalculatorRate({ ...selection, ...pair });
  return (
    rate && {
      text: [describeQuote(rate), ...listSources(rate)].join(' · '),
      isStale: rate.rateCodes.some((code) => staleCodes.includes(code)),
    }
  );
}
