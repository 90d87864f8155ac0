import { MINUTE_MS } from '@morocota/core';
import { screen, within } from '@testing-library/react-native';
import {
  advanceTime,
  disconnectNetwork,
  expectLabel,
  expectText,
  pressControls,
  pressKeys,
  renderApp,
  restartApp,
  runFixture,
  setUpApp,
} from '../support';

setUpApp();
beforeEach(() => runFixture('storeExampleRates'));

it('converts 10 USD to 400.00 VES at the official rate on a fresh install', async () => {
  await renderApp({ settings: null });
  await pressControls('Continuar', 'Continuar', 'Continuar', 'Ahora no', 'Calcular');

  await pressKeys('10');

  await expectLabel('Resultado: 400,00 Bs');
});

it('shows a gap of 25.0% in the Gap Monitor', async () => {
  await renderApp({ settings: { language: 'en' } });

  await pressControls('Gap');

  await expectText('The P2P dollar costs 10.00 Bs more than the official one');
  await expectText('25.0%');
});

it('shows 40-minute-old cached rates with a stale badge while offline', async () => {
  await renderApp();
  await expectText('40,00');
  await advanceTime(40 * MINUTE_MS);
  disconnectNetwork();

  await restartApp();

  const card = within(screen.getByRole('button', { name: 'Dólar BCV' }));
  expect(card.getByText('40,00')).toBeOnTheScreen();
  expect(card.getByText('Bs · hace 40 min')).toBeOnTheScreen();
  expect(screen.getAllByText('Desactualizada')).toHaveLength(6);
});
