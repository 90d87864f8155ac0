import { screen } from '@testing-library/react-native';
import {
  confirmDialog,
  expectNoText,
  expectText,
  fillField,
  pressControls,
  renderApp,
  restartApp,
  runFixture,
  setUpApp,
} from '../../../../../test/support';

setUpApp();
beforeEach(() => runFixture('storeStation'));

async function renderAsOperator(url: string) {
  await renderApp({
    url,
    settings: { bulletinAreaCode: 'VE0101' },
    token: await runFixture('createOperatorToken'),
  });
}

it('hides the operator screens from other users', async () => {
  await renderApp({ url: '/operator/bulletin', token: await runFixture('createUserToken') });

  await expectText('Esto es solo para operadores.');
});

describe('after a bulletin is published', () => {
  beforeEach(async () => {
    await renderAsOperator('/operator');
    await pressControls('Publicar boletín');
    await fillField('Texto de la publicación', 'Abren hoy');
    await fillField('Fuente', 'Radio');
    await pressControls('Elegir estaciones', 'E/S Uno', 'Diésel', 'Publicar');
    await expectText('Abren hoy');
  });

  it("publishes tomorrow's from its stations and source", async () => {
    await pressControls('Publicar boletín', 'Mañana');
    await fillField('Texto de la publicación', 'Abren mañana');
    await screen.findByDisplayValue('Radio');
    await pressControls('Elegir estaciones');
    await expectText('E/S Uno');

    await pressControls('Como el anterior', 'Publicar');

    await expectText('sábado 9 · 1 estación abierta');
  });

  it('withdraws it', async () => {
    await pressControls('Retirar');

    await confirmDialog('Retirar');

    await expectNoText('Abren hoy');
  });
});

it('marks a station out of service from its detail', async () => {
  await renderAsOperator('/station/1');

  await pressControls('Editar estación', 'Estado de la estación', 'Fuera de servicio', 'Guardar');

  await expectText('Votar la cola');
  await expectText('Fuera de servicio');
});

describe('a new station', () => {
  async function submitStation(coordinates: string) {
    await renderAsOperator('/operator');
    await pressControls('Agregar estación');
    await fillField('Nombre', 'E/S Nueva');
    await fillField('Latitud y longitud', coordinates);
    await pressControls('Municipio', 'Libertador, Distrito Capital', 'Guardar');
  }

  it('is saved', async () => {
    await submitStation('10,5, -66,9');
    await expectText('Fuentes de tasas');

    await restartApp('/station/2');

    await expectText('E/S Nueva');
  });

  it.each([
    ['10.5, 66.9', /fuera de Venezuela/],
    ['norte', /Escríbelas así/],
  ])('is refused at %s', async (coordinates, expectedMessage) => {
    await submitStation(coordinates);

    await expectText(expectedMessage);
  });
});

describe('a closure report', () => {
  beforeEach(async () => {
    await runFixture('storeClosure', 'luis@example.com');
    await renderAsOperator('/operator/closures');
  });

  it('is dismissed', async () => {
    await pressControls('Descartar');

    await expectText('Nada por aquí todavía');
  });

  it('has its author suspended after confirmation', async () => {
    await pressControls('Suspender al autor');

    await confirmDialog('Continuar');

    await expectText('Nada por aquí todavía');
    expect(await runFixture('countRows', 'suspensions')).toBe(1);
  });
});

it.each([
  ['/calculator', '1 USD = 41,50 Bs · Manual, viernes 8'],
  ['/', 'Manual'],
])('labels a manual rate at %s', async (url, expectedText) => {
  await renderAsOperator('/operator/sources');
  await fillField('Bs por dólar', '41,5');
  await pressControls('Publicar');
  await confirmDialog('Publicar');
  await expectText('viernes 8 · 41,50 Bs');

  await restartApp(url);

  await expectText(expectedText);
});
