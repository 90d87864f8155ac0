import { act, waitFor } from '@testing-library/react-native';
import { runBackgroundTask } from '~/runBackgroundTask';
import { createFakePush } from '../../../../../test/fakes/createFakePush';
import {
  expectNoText,
  expectText,
  fillField,
  network,
  pressControls,
  pullToRefresh,
  renderApp,
  restartApp,
  runFixture,
  setUpApp,
  stopApp,
} from '../../../../../test/support';

setUpApp();
beforeEach(() => runFixture('storeExampleRates'));

async function renderHome(settings) {
  const services = await renderApp({ settings });
  await expectText('25,0 %');
  return services;
}

async function raiseGapTo30() {
  await runFixture('storeP2pSample', { ask: '52' });
  await pullToRefresh();
  await expectText('30,0 %');
}

describe('the gap alert', () => {
  it('uses the threshold from Settings', async () => {
    const { push } = await renderApp({
      url: '/settings',
      services: { push: createFakePush('undetermined') },
    });
    await pressControls('Alerta de brecha');
    await fillField(/Avisarme/, '27,5');
    await pressControls('Atrás');
    await expectText('25,0 %');

    await raiseGapTo30();

    await waitFor(() =>
      expect(push.notifications).toMatchObject([
        { title: 'La brecha subió a 30,0 %', body: 'Llegó a tu límite de 27,5 %.', url: '/gap' },
      ])
    );
  });

  it('is listed once in Notifications, also after a restart', async () => {
    await renderHome({ gapAlertPct: '28' });
    await raiseGapTo30();
    await restartApp();

    await pressControls('Notificaciones, 1 sin leer');

    await expectText('La brecha subió a 30,0 %');
  });

  it('fires from the background task while the app is closed', async () => {
    const services = await renderHome({ gapAlertPct: '28' });
    stopApp();
    await runFixture('storeP2pSample', { ask: '52' });

    await runBackgroundTask(services);

    expect(services.push.notifications).toHaveLength(1);
  });

  it('opens the Gap Monitor when it is tapped', async () => {
    const { push } = await renderHome({});

    act(() => push.emitGapAlert());

    await expectText(/El dólar P2P cuesta/);
  });

  it('opens the Gap Monitor when its tap launches the app', async () => {
    const push = createFakePush();
    push.emitGapAlert();

    await renderApp({ services: { push } });

    await expectText(/El dólar P2P cuesta/);
  });
});

it.each([
  [{}, false],
  [{ gapAlertPct: '28' }, true],
])('with the settings %j, enables the background task: %s', async (settings, expected) => {
  const { backgroundTask } = await renderHome(settings);

  expect(backgroundTask.setEnabled).toHaveBeenLastCalledWith(expected);
});

it('sends no request from the background task with alerts off', async () => {
  const services = await renderHome({});
  stopApp();

  await runBackgroundTask(services);

  expect(network.requests.filter(({ url }) => /^\/rates$|plate/.test(url))).toHaveLength(1);
});

it('announces a new BCV rate', async () => {
  const { push } = await renderHome({ isNewRateAlertEnabled: true });
  await runFixture('storeOfficialRates', '2027-01-11', { USD_OFF: '42' });

  await pullToRefresh();

  await waitFor(() =>
    expect(push.notifications).toMatchObject([{ body: '42,00 Bs por dólar para el lunes 11.' }])
  );
});

describe('plate reminders', () => {
  const settings = { isPlateReminderEnabled: true, plateDigit: 3 };

  it('are scheduled for 6:00 in Caracas on future plate days', async () => {
    const { push } = await renderHome(settings);

    await waitFor(() =>
      expect(push.notifications.map(({ deliverAt }) => deliverAt.toISOString())).toEqual([
        '2027-01-13T10:00:00.000Z',
        '2027-01-18T10:00:00.000Z',
      ])
    );
  });

  it('are cancelled when the setting is turned off', async () => {
    const { push } = await renderApp({ url: '/settings', settings });
    await waitFor(() => expect(push.notifications).toHaveLength(2));

    await pressControls('Mi día de surtir');

    await waitFor(() => expect(push.notifications).toEqual([]));
  });
});

it('replaces the alert settings with a link to the system settings when permission is denied', async () => {
  await renderApp({ url: '/settings', services: { push: createFakePush('denied') } });

  await expectText('Abrir ajustes del teléfono');
  await expectNoText('Alerta de brecha');
});
