import { HOUR_MS } from '@morocota/core';
import AsyncStorage from '@react-native-async-storage/async-storage';
import { setStringAsync } from 'expo-clipboard';
import { createFakeLocation } from '../fakes/createFakeLocation';
import {
  advanceTime,
  expectText,
  fillField,
  pressControls,
  renderApp,
  runFixture,
  runPollingIntervals,
  setUpApp,
  stopApp,
} from '../support';

setUpApp();

const POST = 'Hoy abre Los Samanes para los terminales 7 y 8.';

function importStation() {
  const ring = [
    [-72.3, 7.7],
    [-72.1, 7.7],
    [-72.2, 7.9],
    [-72.3, 7.7],
  ];
  return runFixture('runCli', ['import-osm-stations', 'export', '--boundaries', 'boundaries'], {
    export: JSON.stringify({
      elements: [
        {
          type: 'node',
          id: 1,
          lat: 7.767,
          lon: -72.225,
          tags: { amenity: 'fuel', name: 'E/S Los Samanes' },
        },
      ],
    }),
    boundaries: JSON.stringify({
      features: [
        {
          properties: { ADM2_PCODE: 'VE2023' },
          geometry: { type: 'Polygon', coordinates: [ring] },
        },
      ],
    }),
  });
}

async function publishBulletinAsOperator() {
  await setStringAsync(POST);
  await renderApp({ token: await runFixture('createOperatorToken') });
  await pressControls('Menú', 'Operador', 'Publicar boletín', 'Pegar', 'Terminal 7', 'Terminal 8');
  await fillField('Fuente', 'Mesa de combustible');
  await pressControls('Estado o municipio');
  await fillField('Buscar', 'tachira');
  await pressControls('Táchira (todo el estado)', 'Elegir estaciones');
  await expectText('E/S Los Samanes');
  await pressControls('Las del texto', 'Publicar');
  await expectText('viernes 8 · 1 estación abierta');
}

it("takes a station from an import, through a bulletin, to a driver's screen until it expires", async () => {
  await importStation();
  await publishBulletinAsOperator();
  stopApp();
  await AsyncStorage.clear();

  await renderApp({
    url: '/fuel',
    settings: { plateDigit: 7 },
    services: { location: createFakeLocation({ fix: { lat: 7.77, lng: -72.22 } }) },
  });
  await expectText('Hoy te toca surtir');
  await pressControls('E/S Los Samanes');
  await expectText(POST);
  await expectText('Activa');

  await advanceTime(14 * HOUR_MS);
  await runPollingIntervals();
  await expectText('Sin confirmar');
});
