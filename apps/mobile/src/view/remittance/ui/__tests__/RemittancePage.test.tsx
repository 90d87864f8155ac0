import { SAMPLE_STORES } from '../../../../../dev/sampleUserData';
import {
  expectLabel,
  expectText,
  fillField,
  pressControls,
  renderApp,
  runFixture,
  setUpApp,
} from '../../../../../test/support';

setUpApp();
beforeEach(() => runFixture('storeExampleRates'));

async function renderWithPesos() {
  const services = await renderApp({
    url: '/remittance',
    settings: { region: 'border' },
    stores: SAMPLE_STORES,
  });
  await fillField('Monto en COP', '100.000');
  return services;
}

it("shows what to send for 100 official dollars at an agent's rate", async () => {
  await renderWithPesos();

  await pressControls('Deben llegar', 'Moneda: Bs', 'USD BCV');
  await fillField('Monto', '100');
  await fillField('Tasa del agente', '0,012');

  await expectLabel('Pagas: 333.334 COP');
  await expectLabel('Margen del agente: 4,0 %');
});

it('accepts a rate in pesos per bolívar', async () => {
  await renderWithPesos();

  await pressControls(/^Sentido/, 'COP/Bs');
  await fillField('Tasa del agente', '100');

  await expectLabel('Llegan: 1.000,00 Bs');
});

it("shares the market estimate with a saved recipient's details", async () => {
  const { sharing } = await renderWithPesos();

  await pressControls(/^Destinatario/, 'Mi bodega', 'Compartir');

  expect(sharing.shareText.mock.lastCall[0]).toMatch(
    /^Envío 100.000 COP y llegan 1.250,00 Bs.\n\nPago Móvil\nBanco: 0134/
  );
});

it('explains a missing P2P rate', async () => {
  await runFixture('deleteP2pSamples');

  await renderWithPesos();

  await expectText(/No tenemos la tasa P2P/);
});
