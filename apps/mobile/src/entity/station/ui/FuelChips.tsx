import { FUELS, type Fuel } from '@morocota/core';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useTranslation } from '~/shared/i18n';
import { toggleItem } from '~/shared/lib/toggleItem';
import { Chip } from '~/shared/ui';

export function FuelChips({
  fuels,
  onChange,
}: {
  fuels: Fuel[];
  onChange(fuels: Fuel[]): void;
}): ReactNode {
  const { t } = useTranslation();
  return (
    <View className="flex-row flex-wrap gap-x-2">
      {FUELS.map((fuel) => (
        <Chip
          key={fuel}
          label={t(`fuel.shortNames.${fuel}`)}
          isSelected={fuels.includes(fuel)}
          onPress={() => onChange(toggleItem(fuels, fuel))}
        />
      ))}
    </View>
  );
}
