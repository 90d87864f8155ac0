import { fillField, pressControl, type Scenario } from '../scenario';

const postSteps = [
  fillField('Texto|Text', 'Hoy surten Los Samanes y El Trapiche, terminales 3 y 4.'),
  fillField('Fuente|Source', 'Boletín de ejemplo'),
  pressControl('(Terminal|Digit) 3'),
];

export const OPERATOR_SCENARIOS = [
  { name: 'operator', path: '/operator' },
  { name: 'operator-bulletin', path: '/operator/bulletin', steps: postSteps },
  {
    name: 'operator-bulletin-stations',
    path: '/operator/bulletin',
    steps: [
      ...postSteps,
      pressControl('Elegir estaciones|Choose stations'),
      pressControl('E/S Los Samanes'),
    ],
  },
  { name: 'operator-station', path: '/operator/station?id=1' },
  { name: 'operator-closures', path: '/operator/closures' },
  { name: 'operator-sources', path: '/operator/sources' },
].map((scenario): Scenario => ({
  ...scenario,
  account: 'operator',
  settings: { bulletinAreaCode: 'VE20' },
}));
