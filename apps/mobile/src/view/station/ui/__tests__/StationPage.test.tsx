import { HOUR_MS } from '@morocota/core';
import { act, screen } from '@testing-library/react-native';
import { router } from 'expo-router';
import { createFakeLocation } from '../../../../../test/fakes/createFakeLocation';
import {
  advanceTime,
  disconnectNetwork,
  expectNoText,
  expectText,
  fillField,
  listPollingIntervals,
  pressControls,
  renderApp,
  restartApp,
  restoreNetwork,
  runFixture,
  runPollingIntervals,
  setAppState,
  setUpApp,
} from '../../../../../test/support';

setUpApp();
beforeEach(() =>
  runFixture('storeStation', {
    sourcePost: { text: 'Abre a las 6', source: 'Radio', postedAt: '2027-01-08T09:40:00Z' },
  })
);

async function renderSignedIn(location = createFakeLocation()) {
  await renderApp({
    url: '/station/1',
    token: await runFixture('createUserToken'),
    services: { location },
  });
  await expectText('E/S Uno');
}

it('shows the source post with its name and Caracas time', async () => {
  await renderSignedIn();

  await expectText('Radio · hoy, 5:40 a. m.');
});

it("shows another user's vote after a poll", async () => {
  await renderSignedIn();
  await runFixture('storeVote', 'luis@example.com', 'long');

  await runPollingIntervals();

  await expectText('Cola larga');
});

it('polls every 10 seconds only while it is visible', async () => {
  await renderSignedIn();
  expect(listPollingIntervals()).toEqual([10_000, 60_000]);

  await act(async () => router.navigate('/settings'));

  expect(listPollingIntervals()).toEqual([60_000]);
});

it('opens offline without expired votes and closures', async () => {
  await runFixture('storeVote', 'luis@example.com', 'long');
  await runFixture('storeClosure', 'luis@example.com');
  await runFixture('storeClosure', 'eva@example.com');
  await renderSignedIn();
  await advanceTime(6 * HOUR_MS + 1000);
  disconnectNetwork();

  await restartApp('/station/1');

  await expectText('Activa');
  await expectText('Cola sin datos');
});

it.each([
  [{ permission: 'denied' }, /Necesitamos tu ubicación/],
  [{ permission: 'approximate' }, /Activa la ubicación precisa/],
  [{ fix: { accuracyMeters: 150 } }, /señal del GPS está débil/],
  [{ fix: { isMocked: true } }, /ubicación simulada/],
])('names the cause when the location is %j', async (options, expectedMessage) => {
  await renderSignedIn(createFakeLocation(options));

  await pressControls('Votar la cola');

  await expectText(expectedMessage);
});

it('times out when a fix never arrives', async () => {
  await renderSignedIn({
    ...createFakeLocation(),
    getPreciseFix: () => new Promise(() => undefined),
  });

  await pressControls('Votar la cola');

  expect(
    await screen.findByText(/No pudimos ubicarte/, {}, { timeout: 40_000, interval: 500 })
  ).toBeOnTheScreen();
});

it("shows the server's 422 when the cached station has moved", async () => {
  await renderSignedIn();
  await runFixture('storeStation', { id: '1', lat: 10.6 });

  await pressControls('Votar la cola', 'Corta');

  await expectText('Acércate a la estación para votar');
});

it('opens the sign-in after a 401, and then sends the vote', async () => {
  await renderSignedIn();
  await pressControls('Votar la cola');
  await expectText('¿Cómo está la cola?');
  await runFixture('deleteSessions');

  await pressControls('Media');
  await fillField('Correo', 'ana@example.com');
  await pressControls('Enviar código');
  await expectText('Escribe el código');
  await fillField('Código de 6 dígitos', await runFixture('getLastSignInCode'));

  await expectText('Cola media');
});

it('does not send a vote later when it failed without a connection', async () => {
  await renderSignedIn();
  disconnectNetwork();
  await pressControls('Votar la cola', 'Corta');
  await expectText('No hay conexión. Revisa tu señal e intenta de nuevo.');

  restoreNetwork();
  await setAppState('active');
  await runPollingIntervals();

  expect(await runFixture('countRows', 'queue_votes')).toBe(0);
});

it("withdraws the user's own report", async () => {
  await runFixture('storeClosure', 'ana@example.com');
  await renderSignedIn();
  await expectText('Un reporte, sin confirmar');

  await pressControls('Retirar mi reporte');

  await expectNoText('Un reporte, sin confirmar');
});

it('sends a typed closure reason', async () => {
  await renderSignedIn();
  await pressControls('Reportar cierre');

  await fillField('Otro motivo', 'Están asfaltando');
  await pressControls('Enviar reporte');

  await expectText('Están asfaltando · ahora');
});

it('asks before Back discards a typed reason', async () => {
  await renderSignedIn();
  await pressControls('Reportar cierre');
  await fillField('Otro motivo', 'Están asfaltando');

  await pressControls('Atrás');

  await expectText('¿Salir sin guardar?');
});

it('lists a favourite on the Fuel tab after a restart', async () => {
  await renderSignedIn();
  await pressControls('Agregar a favoritas');

  await restartApp('/fuel');

  await expectText('Favoritas');
});
