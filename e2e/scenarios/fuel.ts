import { fillField, pressControl, type Scenario, type Step } from '../scenario';

const settings = { plateDigit: 4 };
const pressVote = pressControl('Votar la cola|Vote queue');

// A new address each time, because an address gets one code a minute.
const fillNewEmail: Step = (page, environment) =>
  fillField('Correo|Email', `ana${Math.floor(Math.random() * 1e6)}@morocota.test`)(
    page,
    environment
  );

export const FUEL_SCENARIOS: Scenario[] = [
  { name: 'fuel', path: '/fuel', settings, steps: [fillField('Litr', '40')] },
  {
    name: 'fuel-no-location',
    path: '/fuel?permission=denied',
    stores: { 'favorite-stations': ['5'] },
  },
  { name: 'plate-schedule', path: '/plate-schedule', settings },
  {
    name: 'plate-schedule-estimate',
    path: '/plate-schedule',
    settings: { plateDigit: 0, municipalityCode: 'VE0101' },
  },
  { name: 'map', path: '/map' },
  { name: 'map-list', path: '/map', settings: { isStationListPreferred: true } },
  {
    name: 'map-search',
    path: '/map',
    steps: [pressControl('.*: San Cristóbal.*'), fillField('Buscar|Search', 'libertador')],
  },
  { name: 'map-offline', path: '/map', isOffline: true },
  { name: 'station', path: '/station/1' },
  { name: 'station-closed-too-far', path: '/station/4', account: 'driver', steps: [pressVote] },
  { name: 'station-vote', path: '/station/1', account: 'driver', steps: [pressVote] },
  { name: 'station-report', path: '/station/1/report', account: 'driver' },
  { name: 'sign-in-email', path: '/sign-in' },
  {
    name: 'sign-in-code',
    path: '/sign-in',
    steps: [
      fillNewEmail,
      pressControl('Enviar código|Send code'),
      fillField('Código|6-digit', '12'),
    ],
  },
];
