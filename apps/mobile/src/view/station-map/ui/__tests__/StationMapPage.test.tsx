import { screen } from '@testing-library/react-native';
import { createFakeLocation } from '../../../../../test/fakes/createFakeLocation';
import {
  expectLabel,
  fillField,
  layOutMap,
  listPollingIntervals,
  pressControls,
  renderApp,
  runFixture,
  setUpApp,
} from '../../../../../test/support';

setUpApp();

beforeEach(async () => {
  await runFixture('storeStation', { name: 'E/S Lejos', lat: 10.52, fuels: ['diesel'] });
  await runFixture('storeStation', { name: 'E/S Cerca' });
});

async function listStationNames() {
  return (await screen.findAllByText(/^E\/S/)).map((text) => text.props.children);
}

it('opens a cluster when it is pressed', async () => {
  await renderApp({ url: '/map' });
  await layOutMap();

  await pressControls('Estaciones: 2');

  await expectLabel('E/S Cerca, Activa');
});

it('centres on a municipality that is found by its town', async () => {
  const MapView = jest.fn(() => null);
  await renderApp({ url: '/map', services: { MapView } });
  await expectLabel('Activas: 2');

  await pressControls(/^Municipio/);
  await fillField('Buscar', 'CARÁCAS');
  await pressControls('Libertador, Distrito Capital');
  await layOutMap();

  expect(MapView.mock.lastCall[0].camera).toEqual({ lat: 10.506, lng: -66.915, zoom: 13 });
});

it('sorts the list by distance', async () => {
  await renderApp({
    url: '/map',
    settings: { municipalityCode: 'VE0101' },
    services: { location: createFakeLocation() },
  });

  await pressControls('Ver como lista');

  expect(await listStationNames()).toEqual(['E/S Cerca', 'E/S Lejos']);
});

it('filters by a count of the summary', async () => {
  await renderApp({ url: '/map', settings: { isStationListPreferred: true } });

  await pressControls('Diésel: 1');

  expect(await listStationNames()).toEqual(['E/S Lejos']);
});

it.each([
  ['VE0101', [60_000, 60_000]],
  [null, [60_000]],
])('with municipality %s, polls at %j including the rates', async (municipalityCode, expected) => {
  await renderApp({ url: '/map', settings: { municipalityCode } });
  await expectLabel('Activas: 2');

  expect(listPollingIntervals()).toEqual(expected);
});

it('falls back to the grid when the native map does not load within 10 seconds', async () => {
  await renderApp({ url: '/map', services: { MapView: () => null } });
  await layOutMap();

  expect(
    await screen.findByTestId('grid-map', {}, { timeout: 30_000, interval: 500 })
  ).toBeOnTheScreen();
});

it('updates the country-wide summary from a station that was opened', async () => {
  await renderApp({ url: '/map', settings: { isStationListPreferred: true } });
  await expectLabel('Activas: 2');
  await runFixture('storeStation', { id: '2', status: 'out_of_service' });

  await pressControls('E/S Cerca');
  await screen.findByText('Votar la cola');
  await pressControls('Atrás');

  await expectLabel('Activas: 1');
});
