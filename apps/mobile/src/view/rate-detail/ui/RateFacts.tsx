import {
  applyExchangeRate,
  Decimal,
  getChangePercent,
  getMarketRate,
  HISTORY_FIELDS,
  type DatedRate,
  type ResolvedRate,
} from '@morocota/core';
import type { ReactNode } from 'react';
import { RATE_PAIRS, useDailyHistory, useRateSnapshot } from '~/entity/rate';
import { useToday } from '~/shared/clock';
import { useFormatters, useTranslation } from '~/shared/i18n';
import { ValueRow } from '~/shared/ui';

/** An official rate is compared with its previous value date, and a P2P rate with yesterday's last sample. */
function useEarlierRate(rate: ResolvedRate): DatedRate | undefined {
  const yesterday = useDailyHistory(7).points.at(-2);
  if (rate.valueDate) return rate.previous;
  const vesPerUnit = yesterday?.[HISTORY_FIELDS[rate.code]];
  return vesPerUnit ? { valueDate: yesterday.date, vesPerUnit } : undefined;
}

export function RateFacts({ rate }: { rate: ResolvedRate }): ReactNode {
  const { t } = useTranslation();
  const { formatRate, formatDate, formatInstant, formatPercent } = useFormatters();
  const today = useToday();
  const earlierRate = useEarlierRate(rate);
  const p2pRate = getMarketRate(
    RATE_PAIRS[rate.code].currency,
    'VES',
    'p2p',
    useRateSnapshot().rates
  );

  function renderChange({ valueDate, vesPerUnit }: DatedRate): ReactNode {
    const percent = getChangePercent(vesPerUnit, rate.vesPerUnit, 2);
    return (
      <ValueRow
        label={t('rates.change', { date: formatDate(valueDate, today) })}
        value={(Decimal(percent).gt(0) ? '+' : '') + formatPercent(percent)}
      />
    );
  }

  function renderAdjacentRate(direction: 'previous' | 'next'): ReactNode {
    const entry = rate[direction];
    return (
      entry && (
        <ValueRow
          label={t(`rates.${direction}`, { date: formatDate(entry.valueDate, today) })}
          value={`${formatRate(entry.vesPerUnit)} Bs`}
        />
      )
    );
  }

  return (
    <>
      <ValueRow label={t('rates.source')} value={rate.source} />
      {rate.valueDate !== undefined && (
        <ValueRow label={t('rates.valueDate')} value={formatDate(rate.valueDate, today)} />
      )}
      <ValueRow label={t('rates.updated')} value={formatInstant(rate.fetchedAt, today)} />
      {earlierRate && renderChange(earlierRate)}
      {renderAdjacentRate('previous')}
      {renderAdjacentRate('next')}
      {rate.ask !== undefined && (
        <ValueRow label={t('rates.ask')} value={`${formatRate(rate.ask)} Bs`} />
      )}
      {rate.bid !== undefined && (
        <ValueRow label={t('rates.bid')} value={`${formatRate(rate.bid)} Bs`} />
      )}
      {p2pRate?.isEstimate && (
        <ValueRow
          label={t('rates.estimate')}
          value={`${formatRate(applyExchangeRate('1', p2pRate), 4)} Bs`}
        />
      )}
    </>
  );
}
