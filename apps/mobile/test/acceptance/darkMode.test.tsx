import { act, screen } from '@testing-library/react-native';
import { router } from 'expo-router';
import { layOutMap, pressControls, renderApp, runFixture, setUpApp } from '../support';

setUpApp();

async function openInDarkTheme(url: string) {
  await runFixture('storeExampleRates');
  await runFixture('storeStation');
  await renderApp({
    url: '/settings',
    settings: { theme: 'light' },
    token: await runFixture('createOperatorToken'),
  });
  await screen.findByText('operator@example.com');
  await pressControls('Tema', 'Oscuro', 'Atrás');
  await act(async () => router.navigate(url));
}

it('styles a screen light in the light theme', async () => {
  await renderApp({ settings: { theme: 'light' } });

  expect(screen.getByTestId('screen')).toHaveStyle({ backgroundColor: '#ffffff' });
});

it.each([
  '/',
  '/calculator',
  '/gap',
  '/settings',
  '/fuel',
  '/plate-schedule',
  '/map',
  '/station/1',
  '/station/1/report',
  '/sign-in',
  '/payments',
  '/profile/edit',
  '/profile/1',
  '/charge',
  '/shopping',
  '/item',
  '/budget',
  '/scanner',
  '/menu',
  '/inbox/coupon',
  '/support',
  '/share',
  '/privacy',
  '/how-to-pay',
  '/change',
  '/remittance',
  '/custom-rates',
  '/custom-rates/edit',
  '/operator',
  '/operator/bulletin',
  '/operator/station',
  '/operator/closures',
  '/operator/sources',
])('styles %s dark after the dark theme is chosen', async (url) => {
  await openInDarkTheme(url);

  expect(screen.getByTestId('screen')).toHaveStyle({ backgroundColor: '#111214' });
  expect(screen.getAllByRole('heading')[0]).toHaveStyle({ color: '#f3f5f6' });
});

it('styles the map dark after the dark theme is chosen', async () => {
  await openInDarkTheme('/map');

  await layOutMap();

  expect(screen.getByTestId('grid-map')).toHaveStyle({ backgroundColor: '#1E2023' });
});

it('styles a bottom sheet dark after the dark theme is chosen', async () => {
  await openInDarkTheme('/sheet/rate?code=EUR');

  expect(screen.getByTestId('sheet')).toHaveStyle({ backgroundColor: '#1e2023' });
});
