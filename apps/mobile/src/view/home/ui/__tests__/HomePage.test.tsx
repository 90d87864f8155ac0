import { HOUR_MS, MINUTE_MS } from '@morocota/core';
import { addEventListener as addNetInfoListener } from '@react-native-community/netinfo';
import { act, screen } from '@testing-library/react-native';
import {
  advanceTime,
  countRequests,
  disconnectNetwork,
  expectClipboard,
  expectLabel,
  expectNoText,
  expectText,
  listPollingIntervals,
  network,
  pressControls,
  pressKeys,
  pullToRefresh,
  renderApp,
  restartApp,
  restoreNetwork,
  runFixture,
  runPollingIntervals,
  setAppState,
  setUpApp,
  shiftDeviceClock,
} from '../../../../../test/support';

setUpApp();
beforeEach(() => runFixture('storeExampleRates'));

async function renderHome(options = {}) {
  await renderApp(options);
  await expectText('40,00');
}

it('explains a first launch without a connection, and recovers on retry', async () => {
  disconnectNetwork();
  await renderApp();
  await expectText('Necesitas internet para bajar las tasas la primera vez');

  restoreNetwork();
  await pressControls('Reintentar');

  await expectText('40,00');
});

it('shows cached rates before any response arrives', async () => {
  await renderHome();
  network.fault = () => undefined;

  await restartApp();

  expect(screen.getByText('40,00')).toBeOnTheScreen();
});

it('lists six rates in the compact view', async () => {
  await renderHome({ settings: { homeView: 'compact' } });

  expect(screen.getAllByTestId('compact-rate')).toHaveLength(6);
});

describe('refreshing', () => {
  it.each([
    ['a pull', pullToRefresh],
    ['a poll', runPollingIntervals],
  ])('shows a new rate after %s', async (_title, refreshRates) => {
    await renderHome();
    await runFixture('storeOfficialRates', '2027-01-08', { USD_OFF: '41' });

    await refreshRates();

    await expectText('41,00');
  });

  it('has one poll, every 60 seconds', async () => {
    await renderHome();

    expect(listPollingIntervals()).toEqual([60_000]);
  });

  it('does not poll in the background', async () => {
    await renderHome();
    await setAppState('background');

    await runPollingIntervals();
    await advanceTime(MINUTE_MS);

    expect(countRequests('/rates')).toBe(1);
  });

  it('sends the request although NetInfo reports no connection', async () => {
    await renderHome();
    await runFixture('storeOfficialRates', '2027-01-08', { USD_OFF: '41' });
    act(() => jest.mocked(addNetInfoListener).mock.lastCall[0]({ isConnected: false }));

    await pullToRefresh();

    await expectText('41,00');
  });

  it('drops cached P2P rates that the server no longer sends', async () => {
    await renderHome();
    await runFixture('deleteP2pSamples');

    await pullToRefresh();

    await expectNoText('Dólar P2P');
  });

  it.each([
    ["a captive portal's page", 200, '<html>Inicia sesión en la red</html>'],
    ['a 500', 500, '{"code":"internal_error","message":"Internal server error"}'],
    [
      'only unknown rate codes',
      200,
      '[{"code":"BRL","vesPerUnit":"1","source":"BCV","fetchedAt":"2027-01-08T14:00:00Z"}]',
    ],
  ])('keeps the cache after receiving %s', async (_title, status, body) => {
    await renderHome();
    network.fault = (_request, response) => response.writeHead(status).end(body);

    await restartApp();

    await expectText(/Sin conexión/);
    await expectText('40,00');
  });

  it('keeps the cache when a reply exceeds the 10 s timeout', async () => {
    await renderHome();
    network.fault = () => undefined;

    await restartApp();

    expect(
      await screen.findByText(/Sin conexión/, {}, { timeout: 30_000, interval: 500 })
    ).toBeOnTheScreen();
    await expectText('40,00');
  });
});

it("does not mark fresh rates stale when the phone's clock is an hour fast", async () => {
  shiftDeviceClock(HOUR_MS);

  await renderHome();

  expect(screen.queryAllByText('Desactualizada')).toHaveLength(0);
});

describe("with Monday's rate published", () => {
  beforeEach(() => runFixture('storeOfficialRates', '2027-01-11', { USD_OFF: '42' }));

  it('shows it as the next rate', async () => {
    await renderHome();

    await expectText('Próxima tasa BCV · lunes 11');
  });

  it('switches to it at midnight while offline', async () => {
    await renderHome();
    disconnectNetwork();

    await advanceTime(14 * HOUR_MS + MINUTE_MS);
    await setAppState('active');

    expect(screen.getByRole('button', { name: 'Dólar BCV' })).toHaveTextContent(/42,00/);
  });
});

describe('the rate detail sheet', () => {
  it('shows the change since the previous value date', async () => {
    await runFixture('storeOfficialRates', '2027-01-07', { EUR: '40' });
    await renderHome();

    await pressControls('Euro');

    await expectLabel('Cambio desde el jueves 7: +10,00 %');
  });

  it('shows the P2P estimate of the euro', async () => {
    await renderHome();

    await pressControls('Euro');

    await expectLabel('P2P estimado: 55,00 Bs');
  });

  it('shows the ask and the bid of the P2P dollar', async () => {
    await runFixture('storeP2pSample', { ask: '51', bid: '49' });
    await renderHome();

    await pressControls('Dólar P2P');

    await expectLabel('Si compras USDT: 51,00 Bs');
    await expectLabel('Si vendes USDT: 49,00 Bs');
  });

  it('copies the rate at full precision', async () => {
    await runFixture('storeOfficialRates', '2027-01-08', { EUR: '1006.03263992' });
    await renderHome();

    await pressControls('Euro', 'Copiar');

    await expectClipboard('1006,03263992');
  });

  it('opens the calculator with its currency and basis', async () => {
    await renderHome();

    await pressControls('Dólar P2P', 'Convertir');
    await pressKeys('10');

    await expectLabel('Resultado: 500,00 Bs');
  });
});

it('does not take the time from a response that an HTTP cache replays', async () => {
  await renderHome();
  // The server's clock is fixed, so its next response repeats the Date header.
  shiftDeviceClock(HOUR_MS);
  await runFixture('storeOfficialRates', '2027-01-08', { EUR: '45' });

  await restartApp();

  await expectText('45,00');
  expect(screen.getAllByText('Desactualizada')).toHaveLength(6);
});
