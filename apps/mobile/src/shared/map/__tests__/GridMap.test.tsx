import { act, render, screen } from '@testing-library/react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { getByGestureTestId } from 'react-native-gesture-handler/jest-utils';
import { GridMap } from '../GridMap';

const CAMERA = { lat: 10, lng: -66, zoom: 12 };

function renderMap() {
  const onCameraChange = jest.fn();
  const markers = [{ id: '1', lat: 10, lng: -66, title: 'E/S Uno', symbol: { status: 'active' } }];
  render(
    <GridMap
      camera={CAMERA}
      size={{ width: 200, height: 200 }}
      markers={markers}
      userPosition={null}
      colorScheme="light"
      onLoad={jest.fn()}
      onCameraChange={onCameraChange}
    />,
    { wrapper: GestureHandlerRootView }
  );
  return { onCameraChange };
}

async function performGesture(testId: string, change: object) {
  await act(async () => getByGestureTestId(testId).handlers.onChange(change));
  await act(() => new Promise(setImmediate));
  await act(async () => getByGestureTestId(testId).handlers.onEnd());
}

it('moves the markers with a pan', async () => {
  renderMap();

  await performGesture('grid-pan', { changeX: 30, changeY: 0 });

  expect(screen.getByLabelText('E/S Uno')).toHaveStyle({ left: expect.closeTo(106), top: 76 });
});

it('reports one more zoom level after a pinch to twice the size', async () => {
  const { onCameraChange } = renderMap();

  await performGesture('grid-pinch', { scaleChange: 2 });

  expect(onCameraChange).toHaveBeenCalledWith({ ...CAMERA, zoom: 13 });
});
