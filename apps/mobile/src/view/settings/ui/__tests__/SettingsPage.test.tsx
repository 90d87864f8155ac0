import { impactAsync } from 'expo-haptics';
import {
  expectText,
  pressControls,
  renderApp,
  restartApp,
  setUpApp,
} from '../../../../../test/support';

setUpApp();

it('keeps the answers of the setup assistant after a restart', async () => {
  await renderApp({ settings: null });
  await pressControls('English', 'Continue', 'Border', 'Continue', 'Dark', 'Continue', 'Not now');

  await restartApp('/settings');

  await expectText('Automatic (Border)');
  await expectText('Dark');
});

it.each([
  ['Permitir ubicación', 'precise'],
  ['Ahora no', 'undetermined'],
])('leaves the location permission after "%s" as %s', async (buttonLabel, expectedPermission) => {
  const { location } = await renderApp({ settings: null });

  await pressControls('Continuar', 'Continuar', 'Continuar', buttonLabel);

  expect(await location.getPermission()).toBe(expectedPermission);
});

it('opens a deep link after the setup assistant', async () => {
  await renderApp({ url: '/settings', settings: null });

  await pressControls('Continuar', 'Continuar', 'Continuar', 'Ahora no');

  await expectText('Vista de inicio');
});

it('changes the language at once', async () => {
  await renderApp({ url: '/settings' });

  await pressControls('Idioma', 'English');

  await expectText('Home view');
});

it.each([
  [true, [['light']]],
  [false, []],
])('with haptics=%s, a press gives the impacts %j', async (haptics, expectedCalls) => {
  await renderApp({ url: '/settings', settings: { haptics } });

  await pressControls('Tema');

  expect(jest.mocked(impactAsync).mock.calls).toEqual(expectedCalls);
});
