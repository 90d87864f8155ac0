import { Decimal, type ShopTerms } from '@morocota/core';
import type { ReactNode } from 'react';
import { useFormatters, useTranslation } from '~/shared/i18n';
import { AppText } from '~/shared/ui';

export function ShopTermsText({ terms }: { terms: ShopTerms }): ReactNode {
  const { t } = useTranslation();
  const { formatShortRate, formatPercent } = useFormatters();
  const markup = Decimal(terms.markupPct ?? 0);
  const sentences: string[] = [t('tools.pay.shopRate', { rate: formatShortRate(terms.vesPerUsd) })];
  if (!markup.eq(0))
    sentences.push(
      t(markup.gt(0) ? 'tools.pay.markup' : 'tools.pay.markdown', {
        percent: formatPercent(markup.abs().toFixed(1)),
      })
    );
  return <AppText variant="caption">{sentences.join(' ')}</AppText>;
}
