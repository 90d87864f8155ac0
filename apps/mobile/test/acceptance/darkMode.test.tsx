import { act, screen } from '@testing-library/react-native';
import { router } from 'expo-router';
import { pressControls, renderApp, runFixture, setUpApp } from '../support';

setUpApp();

async function openInDarkTheme(url: string) {
  await runFixture('storeExampleRates');
  await renderApp({ url: '/settings', settings: { theme: 'light' } });
  await pressControls('Tema', 'Oscuro', 'Atrás');
  await act(async () => router.navigate(url));
}

it('styles a screen light in the light theme', async () => {
  await renderApp({ settings: { theme: 'light' } });

  expect(screen.getByTestId('screen')).toHaveStyle({ backgroundColor: '#ffffff' });
});

it.each(['/', '/calculator', '/gap', '/settings'])(
  'styles %s dark after the dark theme is chosen',
  async (url) => {
    await openInDarkTheme(url);

    expect(screen.getByTestId('screen')).toHaveStyle({ backgroundColor: '#111214' });
    expect(screen.getAllByRole('heading')[0]).toHaveStyle({ color: '#f3f5f6' });
  }
);

it('styles a bottom sheet dark after the dark theme is chosen', async () => {
  await openInDarkTheme('/sheet/rate?code=EUR');

  expect(screen.getByTestId('sheet')).toHaveStyle({ backgroundColor: '#1e2023' });
});
