import type { RateCode } from '@morocota/core';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useRates } from '~/entity/rate';
import { useRegionFeatures } from '~/shared/location';
import { useSetting } from '~/shared/settings';
import { RowGroup } from '~/shared/ui';
import { GapCard } from './GapCard';
import { NextRateRow } from './NextRateRow';
import { PesoCard } from './PesoCard';
import { RateCard } from './RateCard';
import { RateRow } from './RateRow';

export function RateBoard(): ReactNode {
  const rates = useRates();
  const isCompact = useSetting('homeView') === 'compact';
  const { rateCodes, hasPesoTools } = useRegionFeatures();
  const listedCodes = rateCodes.filter((code) => !hasPesoTools || code !== 'COP');
  // The gap follows the two dollars that it compares, or the whole compact list.
  const gapIndex = isCompact ? listedCodes.length : listedCodes.indexOf('USD_P2P') + 1;

  function renderRates(codes: RateCode[]): ReactNode {
    const availableRates = codes.flatMap((code) => rates[code] ?? []);
    if (availableRates.length === 0) return null;
    if (isCompact)
      return (
        <RowGroup>
          {availableRates.map((rate) => (
            <RateRow key={rate.code} rate={rate} />
          ))}
        </RowGroup>
      );
    return (
      <View className="flex-row flex-wrap gap-3">
        {availableRates.map((rate, index) => (
          <RateCard
            key={rate.code}
            rate={rate}
            isWide={index === 0 && availableRates.length % 2 === 1}
          />
        ))}
      </View>
    );
  }

  return (
    <>
      {hasPesoTools && rates.COP && <PesoCard pesoRate={rates.COP} rates={rates} />}
      {renderRates(listedCodes.slice(0, gapIndex))}
      {rates.USD_OFF?.next && <NextRateRow nextRate={rates.USD_OFF.next} />}
      {rates.USD_OFF && rates.USD_P2P && (
        <GapCard officialRate={rates.USD_OFF} p2pRate={rates.USD_P2P} />
      )}
      {renderRates(listedCodes.slice(gapIndex))}
    </>
  );
}
