import { getEffectiveBasis, type CurrencyPair } from '@morocota/core';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useTranslation } from '~/shared/i18n';
import { AppText, Notice } from '~/shared/ui';
import type { RateSelection } from '../model/rateSelection';
import { useRateDescription } from '../model/useRateDescription';
import { StaleBadge } from './StaleBadge';

/** Names the rate behind a result, or explains why there is no result. */
export function RateCaption({
  selection,
  isCentered = false,
  ...pair
}: CurrencyPair & { selection: RateSelection; isCentered?: boolean }): ReactNode {
  const { t } = useTranslation();
  const description = useRateDescription(selection, pair);

  if (!description) {
    const { rates, basis } = selection;
    const isOnlyP2pMissing =
      rates.USD_OFF &&
      !rates.USD_P2P &&
      getEffectiveBasis(pair.sourceCurrency, pair.targetCurrency, basis) === 'p2p';
    return <Notice message={t(isOnlyP2pMissing ? 'rates.missingP2p' : 'rates.missingRate')} />;
  }
  return (
    <View
      className={`flex-row flex-wrap items-center gap-x-2 gap-y-1 ${isCentered ? 'justify-center' : ''}`}>
      {description.isStale && <StaleBadge />}
      <AppText variant="caption" className="shrink">
        {description.text}
      </AppText>
    </View>
  );
}
