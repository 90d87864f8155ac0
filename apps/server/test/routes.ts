import { STATION_POSITION } from './fixtures/stations';

const FIX = { ...STATION_POSITION, accuracyMeters: 10 };

export const STATION_EDIT = {
  name: 'E/S Dos',
  municipality: 'VE0101',
  ...STATION_POSITION,
  fuels: ['diesel'],
  status: 'active',
  validUntil: '2027-01-09T04:00:00.000Z',
};

export const BULLETIN = {
  areaCode: 'VE01',
  date: '2027-01-08',
  validUntil: '2027-01-08T22:00:00.000Z',
  text: 'Hoy surten 3 y 4',
  source: 'Mesa de combustible',
  plateDigits: [3, 4],
  stations: [{ id: '1', fuels: ['diesel'] }],
};

/** Every route, with input that is valid on 2027-01-08 for a database with station 1. */
export const ROUTES = [
  { method: 'get', path: '/health' },
  { method: 'get', path: '/rates' },
  { method: 'get', path: '/rates/history', query: { days: 7 } },
  { method: 'get', path: '/municipalities' },
  { method: 'get', path: '/config' },
  { method: 'get', path: '/inbox', query: { language: 'es' } },
  {
    method: 'get',
    path: '/plate-schedule',
    query: { date: '2027-01-08', municipality: 'VE0101', days: 1 },
  },
  { method: 'get', path: '/stations', query: { municipality: 'VE0101' } },
  { method: 'get', path: '/stations/:id' },
  { method: 'post', path: '/stations/:id/votes', body: { ...FIX, level: 'short' } },
  { method: 'post', path: '/stations/:id/closures', body: { ...FIX, reason: 'No hay luz' } },
  { method: 'delete', path: '/stations/:id/closures' },
  { method: 'post', path: '/auth/request', body: { email: 'ana@example.com', language: 'es' } },
  { method: 'post', path: '/auth/verify', body: { email: 'ana@example.com', code: '123456' } },
  { method: 'post', path: '/auth/sign-out' },
  { method: 'get', path: '/account' },
  { method: 'delete', path: '/account' },
  { method: 'get', path: '/operator/bulletins' },
  { method: 'get', path: '/operator/bulletins/latest', query: { areaCode: 'VE01' } },
  { method: 'post', path: '/operator/bulletins', body: BULLETIN },
  { method: 'delete', path: '/operator/bulletins/:id' },
  { method: 'post', path: '/operator/stations', body: STATION_EDIT },
  { method: 'put', path: '/operator/stations/:id', body: STATION_EDIT },
  { method: 'get', path: '/operator/closures' },
  { method: 'delete', path: '/operator/closures/:id' },
  { method: 'post', path: '/operator/closures/:id/suspension' },
  { method: 'get', path: '/operator/sources' },
  {
    method: 'post',
    path: '/operator/manual-rates',
    body: { valueDate: '2027-01-11', usdVes: '41', eurVes: '45' },
  },
  { method: 'delete', path: '/operator/manual-rates/:valueDate' },
];

export function fillPath(path: string, parameter = '1') {
  return path.replace(/:\w+/, parameter);
}
