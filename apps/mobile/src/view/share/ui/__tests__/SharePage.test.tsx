import {
  expectText,
  network,
  pressControls,
  renderApp,
  runFixture,
  setUpApp,
} from '../../../../../test/support';

setUpApp();

it('shares the app link', async () => {
  const config = {
    apiUrl: network.url,
    appLink: 'https://morocota.example',
    donationAddresses: [],
  };
  const { sharing } = await renderApp({ services: { config } });

  await pressControls('Menú', 'Compartir la app', 'Compartir enlace');

  expect(sharing.shareText).toHaveBeenCalledWith(
    'Tasas, gasolina y pagos en Morocota: https://morocota.example'
  );
});

it.each([
  ['/station/1', 'Votar la cola'],
  ['/inbox/coupon', 'Cupones'],
  ['/calculator', 'Pegar'],
  ['/missing/page', 'Esta pantalla no existe'],
])('opens the deep link morocota:/%s', async (url, expectedText) => {
  await runFixture('storeStation');

  await renderApp({ url });

  await expectText(expectedText);
});
