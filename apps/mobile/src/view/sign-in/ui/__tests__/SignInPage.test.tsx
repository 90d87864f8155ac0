import { MINUTE_MS } from '@morocota/core';
import { waitFor } from '@testing-library/react-native';
import { setStringAsync } from 'expo-clipboard';
import {
  advanceTime,
  confirmDialog,
  expectText,
  fillField,
  pressControls,
  renderApp,
  runFixture,
  setUpApp,
} from '../../../../../test/support';

setUpApp();

async function requestCode(email = ' Ana@Example.com ') {
  await renderApp({ url: '/settings' });
  await pressControls('Iniciar sesión');
  await fillField('Correo', email);
  await pressControls('Enviar código');
}

function expectRowCount(tableName: string, rowCount: number) {
  return waitFor(async () => expect(await runFixture('countRows', tableName)).toBe(rowCount));
}

it('explains an invalid email', async () => {
  await requestCode('ana@');

  await expectText('Escribe un correo como ana@gmail.com');
});

it('signs in with a code pasted as part of a sentence', async () => {
  await requestCode();
  await expectText('Escribe el código');
  await setStringAsync(`Tu código de Morocota es ${await runFixture('getLastSignInCode')}.`);

  await pressControls('Pegar');

  await expectText('ana@example.com');
});

it('explains an expired code', async () => {
  await requestCode();
  await expectText('Escribe el código');
  await advanceTime(11 * MINUTE_MS);

  await fillField('Código de 6 dígitos', await runFixture('getLastSignInCode'));

  await expectText(/El código venció/);
});

it('resends the code after a minute', async () => {
  await requestCode();
  await expectText(/Puedes pedir otro en/);
  await advanceTime(MINUTE_MS);

  await pressControls('Reenviar código');

  await expectRowCount('sign_in_codes', 2);
});

it('asks for the pending code when a second request is too early', async () => {
  await requestCode();

  await pressControls('Cambiar correo', 'Enviar código');

  await expectText('Escribe el código');
});

it('revokes the session at sign-out', async () => {
  await renderApp({ url: '/settings', token: await runFixture('createUserToken') });

  await pressControls('Cerrar sesión');

  await expectRowCount('sessions', 0);
});

it('deletes the account after confirmation', async () => {
  await renderApp({ url: '/settings', token: await runFixture('createUserToken') });

  await pressControls('Eliminar cuenta');
  await confirmDialog('Eliminar');

  await expectRowCount('users', 0);
});
