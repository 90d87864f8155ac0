import { buildCustomRate, SAMPLE_STORES } from '../../apps/mobile/dev/sampleUserData';
import { fillField, pressControl, type Scenario } from '../scenario';

const stores = {
  ...SAMPLE_STORES,
  'custom-rates': [
    buildCustomRate(1, { quotePerBase: '1000' }),
    buildCustomRate(2, { name: 'La Parada', quoteCurrency: 'COP', quotePerBase: '3900' }),
  ],
};

export const TOOL_SCENARIOS: Scenario[] = [
  { name: 'how-to-pay', path: '/how-to-pay', steps: [fillField('Precio|Price', '20')] },
  {
    name: 'change',
    path: '/change',
    steps: [fillField('Precio|Price', '23.40'), fillField('.* USD$', '50')],
  },
  {
    name: 'remittance',
    path: '/remittance',
    stores,
    settings: { region: 'border' },
    steps: [
      fillField('Monto|Amount', '400000'),
      fillField('Tasa del|Agent', '0.31'),
      fillField('Comisión %|Fee %', '2'),
    ],
  },
  { name: 'custom-rates', path: '/custom-rates', stores },
  { name: 'custom-rate-form', path: '/custom-rates', stores, steps: [pressControl('La Parada')] },
  {
    name: 'calculator-past-date',
    path: '/calculator',
    stores,
    steps: [pressControl('Otra fecha|Other date')],
  },
];
