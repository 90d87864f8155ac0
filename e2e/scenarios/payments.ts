import { PAGO_MOVIL_PROFILE, SAMPLE_STORES as stores } from '../../apps/mobile/dev/sampleUserData';
import { fillField, pressControl, type Scenario } from '../scenario';

export const PAYMENT_SCENARIOS: Scenario[] = [
  { name: 'payments', path: '/payments', stores },
  { name: 'payments-unreadable', path: '/payments', stores: { 'payment-profiles': 'corrupt' } },
  {
    name: 'profile',
    path: `/profile/${PAGO_MOVIL_PROFILE.id}`,
    stores,
    steps: [fillField('Monto|Amount', '1000'), pressControl('Us.* Pago Móvil.*')],
  },
  { name: 'profile-form', path: '/profile/edit', steps: [fillField('Teléfono|Phone', '0414')] },
  {
    name: 'profile-form-discard',
    path: '/payments',
    steps: [
      pressControl('Agregar perfil|Add profile'),
      pressControl('Transfer.*'),
      pressControl('Atrás|Back'),
    ],
  },
  { name: 'charge', path: '/charge?amount=12.5&currency=USD', stores },
  {
    name: 'charge-new-rate',
    path: '/charge?amount=12.5&currency=USD',
    stores: {
      ...stores,
      rates: [
        {
          code: 'USD_OFF',
          vesPerUnit: '900',
          source: 'BCV',
          fetchedAt: '2027-01-04T20:00:00Z',
          valueDate: '2027-01-04',
        },
      ],
    },
  },
  { name: 'shopping', path: '/shopping', stores },
  { name: 'shopping-empty', path: '/shopping' },
  {
    name: 'shopping-item',
    path: '/shopping',
    stores,
    steps: [pressControl('Edit.* Queso llanero')],
  },
  { name: 'shopping-budget', path: '/budget', stores },
  { name: 'scanner', path: '/scanner' },
  {
    name: 'scanner-new-item',
    path: '/scanner',
    steps: [pressControl('Cámara|Camera'), pressControl('7590000000013')],
  },
];
