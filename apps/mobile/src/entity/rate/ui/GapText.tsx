import { Decimal } from '@morocota/core';
import type { ReactNode } from 'react';
import { useFormatters } from '~/shared/i18n';
import { AmountText } from '~/shared/ui';

export function GapText({
  gapPercent,
  size,
}: {
  gapPercent: string;
  size: 'large' | 'hero';
}): ReactNode {
  const { formatPercent } = useFormatters();
  return (
    <AmountText size={size} tone={Decimal(gapPercent).lt(0) ? 'info' : 'content'}>
      {formatPercent(gapPercent)}
    </AmountText>
  );
}
