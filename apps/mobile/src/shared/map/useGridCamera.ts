import { useState } from 'react';
import { Gesture, type ComposedGesture } from 'react-native-gesture-handler';
import { clampZoom, unprojectOffset } from './projection';
import type { MapCamera } from './types';

/** Returns the camera of a `GridMap`, and the pan and pinch gesture that moves it. */
export function useGridCamera(
  requestedCamera: MapCamera,
  onCameraChange: (camera: MapCamera) => void
): { camera: MapCamera; gesture: ComposedGesture } {
  const [camera, setCamera] = useState(requestedCamera);
  const [appliedRequest, setAppliedRequest] = useState(requestedCamera);
  if (requestedCamera !== appliedRequest) {
    setAppliedRequest(requestedCamera);
    setCamera(requestedCamera);
  }

  const panGesture = Gesture.Pan()
    .runOnJS(true)
    .withTestId('grid-pan')
    .onChange(({ changeX, changeY }) =>
      setCamera((current) => ({ ...current, ...unprojectOffset(-changeX, -changeY, current) }))
    )
    .onEnd(() => onCameraChange(camera));
  const pinchGesture = Gesture.Pinch()
    .runOnJS(true)
    .withTestId('grid-pinch')
    .onChange(({ scaleChange }) =>
      setCamera((current) => ({
        ...current,
        zoom: clampZoom(current.zoom + Math.log2(scaleChange)),
      }))
    )
    .onEnd(() => onCameraChange(camera));

  return { camera, gesture: Gesture.Simultaneous(panGesture, pinchGesture) };
}
