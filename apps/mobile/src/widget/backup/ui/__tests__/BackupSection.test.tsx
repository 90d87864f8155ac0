import AsyncStorage from '@react-native-async-storage/async-storage';
import { buildCustomRate, SAMPLE_STORES } from '../../../../../dev/sampleUserData';
import {
  expectText,
  failStorageWrites,
  pressControls,
  renderApp,
  restartApp,
  setUpApp,
} from '../../../../../test/support';
import { readUserData } from '../../model/userData';

setUpApp();

/** Exports the sample data, and restarts the app as an empty phone whose picker returns that file. */
async function moveToNewPhone() {
  const { sharing } = await renderApp({
    url: '/settings',
    stores: { ...SAMPLE_STORES, 'custom-rates': [buildCustomRate(1)] },
  });
  await pressControls('Exportar mis datos');
  const exportedData = readUserData();
  sharing.pickTextFile.mockResolvedValue({
    status: 'picked',
    text: sharing.shareJsonFile.mock.lastCall[1],
  });
  await AsyncStorage.multiRemove(['payment-profiles', 'shopping-list', 'custom-rates']);
  await restartApp('/settings');
  return exportedData;
}

it('restores the data on another phone, without duplicates after a second import', async () => {
  const exportedData = await moveToNewPhone();

  await pressControls('Importar datos', 'Importar datos');
  await restartApp();

  expect(readUserData()).toEqual(exportedData);
});

it('changes nothing when one of the writes fails', async () => {
  await moveToNewPhone();
  const emptyData = readUserData();
  const restoreWrites = failStorageWrites('shopping-list');

  await pressControls('Importar datos');
  await expectText(/No cambiamos nada/);
  restoreWrites();
  await restartApp();

  expect(readUserData()).toEqual(emptyData);
});

it.each([
  [{ status: 'too_large' }, 'El archivo pasa de 2 MB.'],
  [{ status: 'picked', text: '{}' }, 'Ese archivo no es un respaldo de Morocota.'],
])('explains why the file %j is refused', async (file, expectedMessage) => {
  const { sharing } = await renderApp({ url: '/settings' });
  sharing.pickTextFile.mockResolvedValue(file);

  await pressControls('Importar datos');

  await expectText(expectedMessage);
});
