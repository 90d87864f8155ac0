import { pressControl, pressKeys, pressText, type Scenario, type Step } from '../scenario';

const pressContinue = pressControl('Continuar|Continue');

const reloadOfflineAfterOneHour: Step = async (page, { apiUrl }) => {
  await page.getByText('USDT').waitFor();
  await page.route(`${apiUrl}/**`, (route) => route.abort());
  await page.clock.setSystemTime(Date.now() + 3_600_000);
  await page.reload();
  await page.getByText('USDT').waitFor();
};

export const RATE_SCENARIOS: Scenario[] = [
  ...['language', 'region', 'theme', 'location'].map((step, index) => ({
    name: `setup-${step}`,
    path: '/',
    settings: { onboarded: false },
    steps: Array<Step>(index).fill(pressContinue),
  })),
  { name: 'home', path: '/' },
  { name: 'home-compact', path: '/', settings: { homeView: 'compact' } },
  { name: 'home-border', path: '/', settings: { region: 'border' } },
  { name: 'home-stale', path: '/', steps: [reloadOfflineAfterOneHour] },
  { name: 'home-first-launch-offline', path: '/', isOffline: true },
  { name: 'rate-detail', path: '/', steps: [pressText('Euro')] },
  { name: 'calculator', path: '/calculator', steps: pressKeys('125') },
  {
    name: 'calculator-border',
    path: '/calculator',
    settings: { region: 'border' },
    steps: [
      ...pressKeys('999999999999'),
      pressControl('USD → COP'),
      pressControl('(Anterior|Previous).*'),
    ],
  },
  {
    name: 'calculator-cross-rates',
    path: '/calculator',
    steps: [...pressKeys('20'), pressControl('Ver todas las monedas|Show all currencies')],
  },
  { name: 'calculator-picker', path: '/calculator', steps: [pressControl('.*: USD')] },
  { name: 'gap', path: '/gap' },
  { name: 'gap-90-days', path: '/gap', steps: [pressControl('90 .*')] },
  { name: 'settings', path: '/settings' },
  { name: 'not-found', path: '/missing' },
];
