import AsyncStorage from '@react-native-async-storage/async-storage';
import { act, fireEvent, screen } from '@testing-library/react-native';
import { getMockContext } from 'expo-router/testing-library';
import { BackHandler } from 'react-native';
import {
  expectText,
  fillField,
  layOutMap,
  pressControls,
  renderApp,
  runFixture,
  setUpApp,
} from '../support';

setUpApp();

async function doubleTap(name: string) {
  const button = await screen.findByRole('button', { name });
  await act(async () => {
    await fireEvent.press(button);
    await fireEvent.press(button);
  });
}

it('gives every route an error boundary', () => {
  const routes = getMockContext('./src/app');

  expect(routes.keys().filter((key) => !routes(key).ErrorBoundary)).toEqual([]);
});

it('recovers from a screen that throws', async () => {
  const consoleError = jest.spyOn(console, 'error').mockImplementation();
  await renderApp({
    url: '/map',
    services: {
      MapView: () => {
        throw new Error('Render failure');
      },
    },
  });
  await layOutMap();

  await pressControls('Ir al inicio');

  await expectText('Remesas');
  consoleError.mockRestore();
});

it('shows Home without reading the station cache', async () => {
  await runFixture('storeExampleRates');

  await renderApp();
  await expectText('40,00');

  expect(AsyncStorage.getItem).not.toHaveBeenCalledWith(expect.stringContaining('"stations"'));
});

it("returns to the previous setup step on Android's back button", async () => {
  const addEventListener = jest.spyOn(BackHandler, 'addEventListener');
  await renderApp({ settings: null });
  await pressControls('Continuar');

  act(() => void addEventListener.mock.lastCall[1]());

  await expectText('Paso 1 de 4');
});

describe('a double tap', () => {
  it('opens one screen', async () => {
    await renderApp({ url: '/menu' });

    await doubleTap('Ajustes');
    await pressControls('Atrás');

    await expectText('Cupones');
  });

  it('closes one screen', async () => {
    await renderApp({ url: '/menu' });
    await pressControls('Ajustes');

    await doubleTap('Atrás');

    await expectText('Cupones');
  });

  it('saves one item', async () => {
    await renderApp({ url: '/shopping' });
    await pressControls('Agregar');
    await fillField('Producto', 'Arroz');

    await doubleTap('Guardar');

    expect(await screen.findAllByRole('checkbox')).toHaveLength(1);
  });
});
