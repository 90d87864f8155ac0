import { screen } from '@testing-library/react-native';
import { setStringAsync } from 'expo-clipboard';
import { SAMPLE_STORES } from '../../../../../dev/sampleUserData';
import {
  expectNoText,
  expectText,
  fillField,
  pressControls,
  renderApp,
  setUpApp,
} from '../../../../../test/support';

setUpApp();

async function openNewForm() {
  await renderApp({ url: '/payments' });
  await pressControls('Agregar perfil');
}

it('saves a profile from a pasted chat message', async () => {
  await setStringAsync('*Pago móvil* Banesco C.I. 12.345.678 Telf 0414-123.45.67');
  await openNewForm();

  await pressControls('Pegar datos', 'Guardar');

  await expectText('0134 Banesco · 0414-1234567');
});

it('rejects a mistyped account', async () => {
  await openNewForm();
  await pressControls('Transferencia', 'Banco', '0134 Banesco');

  await fillField('Cuenta', '0134-0001-63-0000000010');

  await expectText(/Revisa la cuenta/);
});

it('clears the error of a pasted field when it is corrected', async () => {
  await setStringAsync('Banesco 04141234567 J-12345678-5');
  await openNewForm();
  await pressControls('Pegar datos');
  await expectText(/Revisa la cédula o el RIF/);

  await fillField('Cédula o RIF', 'J-12345678-4');

  await expectNoText(/Revisa la cédula o el RIF/);
});

it('accepts an unlisted bank code with a notice', async () => {
  await openNewForm();
  await pressControls('Banco');
  await fillField('Buscar', 'otro');
  await pressControls('Otro banco');

  await fillField('Código o nombre del banco', '0199');

  await expectText(/No conocemos ese código/);
  expect(screen.queryByRole('alert')).toBeNull();
});

it('removes the International tag of an existing profile', async () => {
  await renderApp({ url: '/payments', stores: SAMPLE_STORES });

  await pressControls('Zelle de Ana', 'Editar', 'Internacional', 'Guardar');

  await expectText('Datos de pago');
  await expectNoText('Internacional');
});
