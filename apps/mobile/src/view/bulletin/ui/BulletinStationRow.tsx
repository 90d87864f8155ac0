import type { Fuel, Station } from '@morocota/core';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useMunicipality } from '~/entity/municipality';
import { FuelChips, StatusBadge } from '~/entity/station';
import { OptionRow, RowLabel } from '~/shared/ui';

interface BulletinStationRowProps {
  station: Station;
  /** Undefined while the station is not ticked. */
  fuels: Fuel[] | undefined;
  onToggle(): void;
  onChangeFuels(fuels: Fuel[]): void;
}

export function BulletinStationRow({
  station,
  fuels,
  onToggle,
  onChangeFuels,
}: BulletinStationRowProps): ReactNode {
  const municipalityName = useMunicipality(station.municipality)?.name;
  if (station.status === 'out_of_service') {
    return (
      <View className="flex-row items-center gap-3 border-b border-border py-2.5" accessible>
        <RowLabel label={station.name} description={municipalityName} tone="content-secondary" />
        <StatusBadge status={station.status} />
      </View>
    );
  }
  return (
    <View className="border-b border-border">
      <OptionRow
        role="checkbox"
        label={station.name}
        description={municipalityName}
        isChecked={fuels !== undefined}
        onPress={onToggle}
      />
      {fuels && <FuelChips fuels={fuels} onChange={onChangeFuels} />}
    </View>
  );
}
