import { describe, expect, it } from 'vitest';
import { getClosedUntil } from '../closures';
import { findProximityProblem } from '../proximity';
import { summarizeQueue } from '../queue';
import { stationListSchema } from '../schemas';
import { filterStations } from '../stationFilters';
import { expireStation } from '../stationState';
import { isInVenezuela } from '../venezuelaOutline';

const NOW = new Date('2027-01-08T14:00:00Z');
const EARLIER = '2027-01-08T13:00:00Z';
const LATER = '2027-01-08T15:00:00Z';

function buildStation(fields) {
  return {
    id: '1',
    name: 'E/S Uno',
    municipality: 'VE2023',
    lat: 7.77,
    lng: -72.22,
    fuels: [],
    status: 'active',
    baseStatus: 'active',
    validUntil: null,
    closedUntil: null,
    updatedAt: EARLIER,
    queue: { level: 'unknown', votes: 0, lastVoteAt: null },
    ...fields,
  };
}

it.each([
  [[], 'unknown'],
  [['none', 'long'], 'long'],
  [['short', 'long', 'short'], 'short'],
])('summarises the votes %j as %s', (levels, expected) => {
  expect(summarizeQueue(levels.map((level) => ({ level, createdAt: NOW }))).level).toBe(expected);
});

it.each([
  [500, 100, null],
  [501, 10, 'too_far'],
  [0, 101, 'low_accuracy'],
  [600, 300, 'low_accuracy'],
  [2000, 300, 'too_far'],
])(
  'gives a fix %i m away with %i m accuracy the problem %s',
  (distanceMeters, accuracyMeters, expected) => {
    const fix = { lat: distanceMeters / 111_250, lng: 0, accuracyMeters };

    expect(findProximityProblem(fix, { lat: 0, lng: 0 })).toBe(expected);
  }
);

it.each([
  [[LATER], null],
  [[LATER, EARLIER], EARLIER],
])('derives from the report expiries %j closedUntil %s', (expiries, expected) => {
  expect(getClosedUntil(expiries)).toBe(expected);
});

describe('expireStation', () => {
  it.each([
    [{ validUntil: null }, 'active'],
    [{ validUntil: LATER }, 'active'],
    [{ validUntil: EARLIER }, 'unknown'],
    [{ validUntil: EARLIER, closedUntil: LATER }, 'closed_temp'],
    [{ status: 'closed_temp', closedUntil: EARLIER }, 'active'],
    [{ status: 'closed_temp', baseStatus: 'unknown', closedUntil: EARLIER }, 'unknown'],
    [{ baseStatus: 'out_of_service', validUntil: EARLIER, closedUntil: LATER }, 'out_of_service'],
  ])('gives %j the status %s', (fields, expected) => {
    expect(expireStation(buildStation(fields), NOW).status).toBe(expected);
  });

  it('drops a queue whose last vote is 60 minutes old', () => {
    const station = buildStation({ queue: { level: 'long', votes: 3, lastVoteAt: EARLIER } });

    expect(expireStation(station, NOW).queue).toMatchObject({ level: 'unknown', votes: 0 });
  });
});

it('counts a diesel station unless it is out of service', () => {
  const stations = ['active', 'closed_temp', 'unknown', 'out_of_service'].map((status) =>
    buildStation({ status, fuels: ['diesel'] })
  );

  expect(filterStations(stations, 'diesel')).toHaveLength(3);
});

it('keeps a station that has an unknown status or fuel', () => {
  const stations = stationListSchema.parse([
    buildStation({ baseStatus: 'rationed', fuels: ['lpg', 'diesel'] }),
  ]);

  expect(stations).toMatchObject([{ baseStatus: 'unknown', fuels: ['diesel'] }]);
});

it.each([
  ['Caracas', true, 10.5, -66.9],
  ['San Antonio del Táchira', true, 7.815, -72.443],
  ['Ureña', true, 7.918, -72.447],
  ['Los Roques', true, 11.95, -66.67],
  ['Santa Elena de Uairén', true, 4.6, -61.11],
  ['Cúcuta', false, 7.89, -72.5],
  ['Maicao', false, 11.38, -72.24],
  ['Willemstad', false, 12.11, -68.93],
  ['Port of Spain', false, 10.66, -61.51],
])('locates %s in Venezuela: %s', (_name, expected, lat, lng) => {
  expect(isInVenezuela({ lat, lng })).toBe(expected);
});
