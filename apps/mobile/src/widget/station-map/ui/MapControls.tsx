import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useTranslation } from '~/shared/i18n';
import { useLocationRequest, usePosition } from '~/shared/location';
import { clampZoom, type MapCamera } from '~/shared/map';
import { IconButton } from '~/shared/ui';

const STREET_ZOOM = 14;

export function MapControls({
  camera,
  onMoveCamera,
}: {
  camera: MapCamera;
  onMoveCamera(camera: MapCamera): void;
}): ReactNode {
  const { t } = useTranslation();
  const position = usePosition();
  const requestLocation = useLocationRequest();

  return (
    <View className="absolute bottom-3 right-3 rounded-2xl border border-border bg-canvas">
      <IconButton
        icon="add"
        label={t('station.zoomIn')}
        onPress={() => onMoveCamera({ ...camera, zoom: clampZoom(camera.zoom + 1) })}
      />
      <IconButton
        icon="remove"
        label={t('station.zoomOut')}
        onPress={() => onMoveCamera({ ...camera, zoom: clampZoom(camera.zoom - 1) })}
      />
      <IconButton
        icon="locate"
        tone="info"
        label={t('station.locate')}
        onPress={() =>
          position ? onMoveCamera({ ...position, zoom: STREET_ZOOM }) : requestLocation()
        }
      />
    </View>
  );
}
