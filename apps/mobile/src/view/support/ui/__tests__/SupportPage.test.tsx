import { createFakeBilling } from '../../../../../dev/createFakeBilling';
import {
  expectClipboard,
  expectNoText,
  expectText,
  network,
  pressControls,
  renderApp,
  setUpApp,
} from '../../../../../test/support';

setUpApp();

it('says that sponsorship is not available without a Billing service', async () => {
  await renderApp({ url: '/support' });

  await expectText('El patrocinio aún no está disponible.');
});

it.each([
  ['purchased', /Se renueva el 7 feb 2027/],
  ['cancelled', 'Cancelaste la compra'],
  ['failed', /La tienda no pudo completar/],
])('reports a purchase that ends as %s', async (outcome, expectedText) => {
  await renderApp({ url: '/support', services: { billing: createFakeBilling([outcome]) } });

  await pressControls('Locha');

  await expectText(expectedText);
});

it('reports that there is nothing to restore', async () => {
  await renderApp({ url: '/support', services: { billing: createFakeBilling() } });

  await pressControls('Restaurar compra');

  await expectText('No encontramos un patrocinio activo');
});

it('offers a retry when the tiers fail to load', async () => {
  await renderApp({
    url: '/support',
    services: {
      billing: { ...createFakeBilling(), getProducts: () => Promise.reject(new Error('failure')) },
    },
  });

  await expectText('Reintentar');
});

describe('with a subscription', () => {
  async function renderAfter(simulation: string) {
    const billing = createFakeBilling([]);
    await billing.purchase('sponsor.small');
    billing[simulation]();
    await renderApp({ url: '/support', services: { billing } });
  }

  it.each([
    ['simulateRenewal', /Se renueva el 9 mar 2027/],
    ['simulateCancellation', /no se renueva/],
  ])('shows the state after %s', async (simulation, expectedText) => {
    await renderAfter(simulation);

    await expectText(expectedText);
  });

  it('restores it after a reinstall', async () => {
    await renderAfter('simulateReinstall');

    await pressControls('Restaurar compra');

    await expectText('¡Gracias por patrocinar!');
  });
});

it('has no donation section without configured addresses', async () => {
  await renderApp({ url: '/support' });

  await expectNoText('Donar en cripto');
});

it('copies a donation address', async () => {
  const config = {
    apiUrl: network.url,
    donationAddresses: [{ currency: 'BTC', network: 'Bitcoin', address: 'test-address' }],
  };
  await renderApp({ url: '/support', services: { config } });

  await pressControls('Copiar Dirección');

  await expectClipboard('test-address');
});
