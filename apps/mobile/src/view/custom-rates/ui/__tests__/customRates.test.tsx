import { screen } from '@testing-library/react-native';
import { buildCustomRate, SAMPLE_STORES } from '../../../../../dev/sampleUserData';
import {
  confirmDialog,
  disconnectNetwork,
  expectLabel,
  expectText,
  fillField,
  pressControls,
  pressKeys,
  renderApp,
  runFixture,
  setUpApp,
} from '../../../../../test/support';

setUpApp();
beforeEach(() => runFixture('storeExampleRates'));

const stores = { ...SAMPLE_STORES, 'custom-rates': [buildCustomRate(1)] };

it('lets the calculator work without any cached rate', async () => {
  disconnectNetwork();
  await renderApp({ settings: { region: 'border' } });
  await pressControls('Tasas propias', 'Agregar tasa');
  await fillField('Nombre', 'La Parada');
  await fillField('Tasa', '3.900');

  await pressControls('Guardar');
  await expectText('3.900,00 COP/USD · ahora');
  await pressControls('Atrás', 'Calcular', 'USD → COP', 'Propia');
  await pressKeys('10');

  await expectLabel('Resultado: 39.000 COP');
});

it.each(['/fuel', '/shopping', '/charge'])(
  'is offered beside the basis at %s, with its age',
  async (url) => {
    await renderApp({ url, stores });

    await pressControls('Tasa: Oficial', 'Bodega');

    await expectText('1 USD = 45,00 Bs · Bodega, hace 2 días');
  }
);

it('is not offered for another pair', async () => {
  await renderApp({ url: '/calculator', stores });

  await pressControls('Moneda de origen: USD', 'EUR');

  expect(screen.queryByText('Propia')).toBeNull();
});

it('is replaced by the official rate when it is deleted while selected', async () => {
  await renderApp({ url: '/calculator', stores });
  await pressControls('Propia', 'Inicio', 'Tasas propias', 'Bodega', 'Eliminar');

  await confirmDialog('Eliminar');
  await pressControls('Atrás', 'Calcular');

  await expectText('1 USD = 40,00 Bs · BCV, viernes 8');
});

it('needs two different currencies', async () => {
  await renderApp({ url: '/custom-rates', stores });

  await pressControls('Bodega', 'Por cada', '1 VES', 'Guardar');

  await expectText('Elige dos monedas distintas');
});
