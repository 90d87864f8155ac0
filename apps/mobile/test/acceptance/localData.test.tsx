import AsyncStorage from '@react-native-async-storage/async-storage';
import { setStringAsync } from 'expo-clipboard';
import {
  expectText,
  failStorageWrites,
  fillField,
  network,
  pressControls,
  renderApp,
  restartApp,
  runFixture,
  runPollingIntervals,
  setUpApp,
} from '../support';

setUpApp();

async function addProfile() {
  await setStringAsync('Banesco 04141234567 V12345678 Titular: Eulalia');
  await pressControls('Agregar perfil', 'Pegar datos', 'Guardar');
}

async function addItem() {
  await pressControls('Agregar');
  await fillField('Producto', 'Cambures');
  await pressControls('Guardar');
}

describe.each([
  { key: 'payment-profiles', url: '/payments', addEntry: addProfile, entryText: 'Eulalia' },
  { key: 'shopping-list', url: '/shopping', addEntry: addItem, entryText: 'Cambures' },
])('$key', ({ key, url, addEntry, entryText }) => {
  beforeEach(async () => renderApp({ url, token: await runFixture('createUserToken') }));

  it('survives a restart', async () => {
    await addEntry();

    await restartApp(url);

    await expectText(entryText);
  });

  it('survives a sign-out', async () => {
    await addEntry();
    await restartApp('/settings');

    await pressControls('Cerrar sesión');
    await restartApp(url);

    await expectText(entryText);
  });

  it('is reported, and not overwritten, when it is corrupt', async () => {
    await AsyncStorage.setItem(key, '{"version":1,"val');
    await restartApp(url);

    await addEntry();

    await expectText(/No pudimos leer tus datos/);
    expect(await AsyncStorage.getItem(key)).toBe('{"version":1,"val');
  });

  it('survives a failed write, through the retry that the notice offers', async () => {
    const restoreWrites = failStorageWrites(key);
    await addEntry();
    restoreWrites();

    await pressControls('Reintentar');
    await restartApp(url);

    await expectText(entryText);
  });

  it('appears in no request', async () => {
    await addEntry();
    await runPollingIntervals();
    await restartApp('/settings');
    await expectText('ana@example.com');

    expect(JSON.stringify(network.requests)).not.toMatch(
      new RegExp(`${entryText}|12345678|1234567`)
    );
  });
});
