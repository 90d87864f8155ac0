import { screen } from '@testing-library/react-native';
import { createFakeLocation } from '../../../../../test/fakes/createFakeLocation';
import {
  advanceTime,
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

it("fills the price of the chosen fuel from the server's configuration", async () => {
  await runFixture('runCli', ['set-config', 'fuelPrices.super_premium', '1.25']);
  await renderApp({ url: '/fuel' });

  await pressControls('Súper');

  expect(await screen.findByDisplayValue('1,25')).toBeOnTheScreen();
});

it('derives the litres from an amount', async () => {
  await renderApp({ url: '/fuel' });

  await pressControls('Calcular por: Litros', 'Monto en Bs');
  await fillField('Monto en Bs', '1.000');

  await expectText('50,00 L');
});

it('refuses more than 200 litres', async () => {
  await renderApp({ url: '/fuel' });

  await fillField('Litros', '201');

  await expectText('Deben ser entre 0,1 y 200 litros');
});

it('says that the schedule of Táchira is not published, instead of estimating it', async () => {
  await renderApp({ url: '/fuel', settings: { municipalityCode: 'VE2023', plateDigit: 1 } });

  await expectText('Cronograma aún no publicado');
});

it('names the next day of plate digit 0', async () => {
  await renderApp({ url: '/plate-schedule', settings: { plateDigit: 0 } });

  await expectText('Tu próximo día: lunes 11');
});

it("shows the nearest stations and the next day's schedule offline", async () => {
  await runFixture('storeStation');
  await renderApp({
    url: '/fuel',
    settings: { plateDigit: 5 },
    services: { location: createFakeLocation() },
  });
  await expectText('E/S Uno');
  await expectText('Estimado · Libertador');
  await advanceTime(86_400_000);
  disconnectNetwork();

  await restartApp('/fuel');

  await expectText('E/S Uno');
  await expectText('Hoy te toca surtir');
});
