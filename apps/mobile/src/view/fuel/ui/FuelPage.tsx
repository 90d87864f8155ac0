import { useQueryClient } from '@tanstack/react-query';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useHomeMunicipalityCode, useMunicipality } from '~/entity/municipality';
import { PlateBanner, usePlateScheduleQuery } from '~/entity/plate-schedule';
import { useTranslation } from '~/shared/i18n';
import { IconButton, OfflineNotice, Screen, Touchable } from '~/shared/ui';
import { FuelCalculator } from '~/widget/fuel-calculator';
import { NearbyStations } from '~/widget/nearby-stations';

export function FuelPage(): ReactNode {
  const { t } = useTranslation();
  const queryClient = useQueryClient();
  const municipalityCode = useHomeMunicipalityCode();
  const municipality = useMunicipality(municipalityCode);
  const scheduleQuery = usePlateScheduleQuery(municipalityCode);

  return (
    <Screen
      isTab
      title={t('common.tabs.fuel')}
      headerAction={
        <IconButton
          icon="map-outline"
          label={t('station.showMap')}
          onPress={() => router.navigate('/map')}
        />
      }
      onRefresh={() => queryClient.refetchQueries({ type: 'active' })}>
      <OfflineNotice query={scheduleQuery} />
      <Touchable
        accessibilityHint={t('plate.title')}
        onPress={() => router.navigate('/plate-schedule')}>
        <PlateBanner schedule={scheduleQuery.data} areaName={municipality?.name} />
      </Touchable>
      <FuelCalculator />
      <NearbyStations municipality={municipality} />
    </Screen>
  );
}
