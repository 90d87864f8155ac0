import { screen } from '@testing-library/react-native';
import { PAGO_MOVIL_PROFILE, SAMPLE_STORES } from '../../dev/sampleUserData';
import { createFakeLocation } from '../fakes/createFakeLocation';
import {
  expectLabel,
  expectNoText,
  expectText,
  fillField,
  pressControls,
  renderApp,
  restartApp,
  runFixture,
  setDeviceLocale,
  setUpApp,
} from '../support';

setUpApp();
beforeEach(() => runFixture('storeExampleRates'));

const LOCATIONS = {
  Cúcuta: { country: 'CO', fix: { lat: 7.89, lng: -72.5 } },
  Santiago: { country: 'CL', fix: { lat: -33.45, lng: -70.67 } },
  Caracas: {},
  denied: { permission: 'denied' },
};

async function renderAt(locationName: string, region = 've') {
  const services = await renderApp({
    settings: { region },
    services: { location: createFakeLocation(LOCATIONS[locationName]) },
  });
  await expectText('Euro');
  return services;
}

function describeHome() {
  return {
    firstRate: screen.getAllByText(/^(Dólar|Peso)/)[0].props.children,
    hasFuelTab: screen.queryByLabelText('Gasolina') !== null,
  };
}

it.each([
  ['Cúcuta', 've', 'Peso colombiano', true],
  ['Santiago', 've', 'Peso chileno', false],
  ['Caracas', 'intl', 'Dólar BCV', true],
  ['denied', 've', 'Dólar BCV', true],
  ['denied', 'border', 'Peso colombiano', true],
  ['denied', 'intl', 'Dólar BCV', false],
])(
  'adapts an es-US phone with location %s and region setting %s',
  async (locationName, region, firstRate, hasFuelTab) => {
    setDeviceLocale('US', 'America/Caracas');

    await renderAt(locationName, region);

    expect(describeHome()).toEqual({ firstRate, hasFuelTab });
  }
);

it('stops following the location when a region is chosen in Settings', async () => {
  await renderAt('Santiago');

  await pressControls('Menú', 'Ajustes', 'Región', 'Venezuela', 'Atrás', 'Atrás');

  expect(describeHome()).toEqual({ firstRate: 'Dólar BCV', hasFuelTab: true });
});

it('keeps the last located country when reverse geocoding fails', async () => {
  const { location } = await renderAt('Santiago');
  location.getCountry = () => Promise.reject(new Error('No geocoder'));

  await restartApp();

  expect(describeHome().firstRate).toBe('Peso chileno');
});

describe('abroad', () => {
  it.each(['/fuel', '/map', '/plate-schedule', '/station/1'])(
    'opens Home for the deep link %s',
    async (url) => {
      await renderApp({ url, settings: { region: 'intl' } });

      await expectText('Dólar BCV');
    }
  );

  it.each(['/payments', `/profile/${PAGO_MOVIL_PROFILE.id}`, '/profile/edit', '/charge'])(
    'hides Pago Móvil at %s',
    async (url) => {
      await renderApp({ url, settings: { region: 'intl' }, stores: SAMPLE_STORES });

      await expectNoText('Pago Móvil');
    }
  );

  it('shows the kept Pago Móvil profile when the setting is turned on', async () => {
    await renderApp({ url: '/settings', settings: { region: 'intl' }, stores: SAMPLE_STORES });

    await pressControls('Mostrar Pago Móvil', 'Atrás', 'Pagos');

    await expectText('Mi bodega');
  });
});

describe('at the border', () => {
  function renderAtBorder(url: string) {
    return renderApp({ url, settings: { region: 'border' }, stores: SAMPLE_STORES });
  }

  it('quotes pesos per P2P bolívar and per dollar', async () => {
    await renderAtBorder('/');

    expect(await screen.findByRole('button', { name: 'Peso colombiano' })).toHaveTextContent(
      /80,00por bolívar \(P2P\)4\.000por dólar/
    );
  });

  it('offers peso pairs and a 000 key', async () => {
    await renderAtBorder('/calculator');

    await pressControls('COP → USD', '8', '000');

    await expectLabel('Resultado: 2,00 USD');
  });

  it('totals fuel in pesos', async () => {
    await renderAtBorder('/fuel');

    await fillField('Litros', '20');

    await expectText('40.000 COP');
  });

  it('totals the shopping list in pesos', async () => {
    await renderAtBorder('/shopping');

    await expectText('121.200 COP');
  });
});
