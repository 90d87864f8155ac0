import { screen } from '@testing-library/react-native';
import {
  disconnectNetwork,
  expectText,
  fillField,
  pressControls,
  renderApp,
  restartApp,
  runFixture,
  setUpApp,
} from '../../../../../test/support';

setUpApp();
beforeEach(() => runFixture('storeExampleRates'));

async function renderWithPrice(settings = {}) {
  await renderApp({ url: '/how-to-pay', settings });
  await fillField('Precio en dólares', '20');
}

it('ranks bolívares first at the official rate, also offline', async () => {
  await renderApp();
  await expectText('40,00');
  disconnectNetwork();
  await restartApp();

  await pressControls('¿Cómo pago?');
  await fillField('Precio en dólares', '20');

  expect(screen.getAllByTestId('payment-method')[0]).toHaveTextContent(
    /Te conviene.*800,00 Bs.*16,00 USD.*Ahorras 20,0 %/
  );
});

it("derives the shop's rate from its total", async () => {
  await renderWithPrice();

  await pressControls('El total en Bs');
  await fillField('Total en bolívares', '900');

  await expectText('La tienda cobra a 45,00 Bs. Es 12,5 % más que la oficial.');
});

it('applies the discount and the IGTF to cash', async () => {
  await renderWithPrice();

  await fillField(/Descuento/, '25');
  await pressControls('Cobra IGTF (3 %)');

  await expectText('15,45 USD');
});

it('includes pesos at the border', async () => {
  await renderWithPrice({ region: 'border' });

  await expectText('80.000 COP');
});

it('explains a missing P2P rate', async () => {
  await runFixture('deleteP2pSamples');

  await renderWithPrice();

  await expectText('La tienda cobra a 40,00 Bs.');
  await expectText(/Sin la tasa P2P/);
});
