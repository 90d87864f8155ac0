import { fireEvent, screen } from '@testing-library/react-native';
import {
  advanceTime,
  disconnectNetwork,
  expectText,
  pressControls,
  renderApp,
  restartApp,
  runFixture,
  setUpApp,
} from '../../../../../test/support';

setUpApp();
beforeEach(() => runFixture('storeExampleRates'));

async function storePastDay(date: string) {
  await runFixture('storeOfficialRates', date, { USD_OFF: '30' });
  await runFixture('storeP2pSample', { ask: '33', sampledAt: `${date}T12:00:00-04:00` });
}

it('reports not enough history with one day of data', async () => {
  await renderApp({ url: '/gap' });

  await expectText('No hay suficiente historial');
});

it('shows a negative gap in the info colour', async () => {
  await runFixture('storeP2pSample', { ask: '38' });

  await renderApp({ url: '/gap' });

  expect(await screen.findByText('-5,0 %')).toHaveStyle({ color: '#0a64ae' });
});

it('reads out the day that is touched', async () => {
  await storePastDay('2027-01-02');
  await renderApp({ url: '/gap' });
  const chart = await screen.findByLabelText('Dólar oficial y P2P por día');
  fireEvent(chart, 'layout', { nativeEvent: { layout: { width: 300, height: 200 } } });

  fireEvent(chart, 'responderGrant', { nativeEvent: { locationX: 0 } });

  await expectText('Brecha diaria · 10,0 %');
});

it('charts older days in the 30-day period', async () => {
  await storePastDay('2026-12-15');
  await renderApp({ url: '/gap' });

  await pressControls('30 días');

  await expectText('Brecha diaria · 25,0 %');
});

it('shows cached history while offline two days later', async () => {
  await storePastDay('2027-01-07');
  await renderApp({ url: '/gap' });
  await expectText(/Brecha diaria/);
  await advanceTime(2 * 86_400_000);
  disconnectNetwork();

  await restartApp('/gap');

  await expectText(/Brecha diaria/);
});
