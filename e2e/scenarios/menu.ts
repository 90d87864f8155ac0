import { scrollToText, type Scenario } from '../scenario';

export const MENU_SCENARIOS: Scenario[] = [
  { name: 'menu', path: '/menu', account: 'operator' },
  {
    name: 'settings-account',
    path: '/settings',
    account: 'driver',
    settings: { gapAlertPct: '20' },
    steps: [scrollToText('Eliminar cuenta|Delete account')],
  },
  ...['notification', 'coupon', 'release'].map((kind) => ({
    name: `inbox-${kind}`,
    path: `/inbox/${kind}`,
  })),
  ...['support', 'share', 'privacy'].map((name) => ({ name, path: `/${name}` })),
];
