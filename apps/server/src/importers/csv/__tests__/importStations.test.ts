import fc from 'fast-check';
import Papa from 'papaparse';
import { describe, expect, it } from 'vitest';
import { runCli } from '../../../../test/fixtures/commands';
import { setUpTestContext } from '../../../../test/setUpTestContext';
import { selectStations } from '../../../stations/queries/stations';
import { parseTable } from '../parseTable';

const context = await setUpTestContext();
const HEADER = 'name,municipality,lat,lng,fuels,status';
const ROW = 'E/S Uno,VE2023,7.767,-72.225,gasoline|diesel,active';

function importCsv(content, ...options) {
  return runCli(context, ['import-stations', 'stations.csv', ...options], {
    'stations.csv': content,
  });
}

function listStations() {
  return selectStations(context.pool, {});
}

it.each([
  [
    'scientific notation and a period after a keyword',
    `${HEADER}\nE/S Uno,VE2023,7.767E+00,-7.2225E+01,gasoline|diesel,Activa.`,
  ],
  ['a plain file', `${HEADER}\n${ROW}`],
  ['a BOM, CRLF and empty rows', `\ufeff${HEADER}\r\n,,,,,\r\n\r\n${ROW}\r\n`],
  [
    'a title row and semicolons with decimal commas',
    'Estaciones, enero, 2027\nname;municipality;lat;lng;fuels;status\nE/S Uno;VE2023;7,767;-72,225;gasoline, diesel;active',
  ],
  [
    'Spanish headers and values in another order',
    'ESTATUS;Longitud;Latitud;Municipio;Combustibles;Nombre\nActiva;-72,225;7,767;san cristobal;Diésel y Gasolina; E/S  Uno ',
  ],
  ['statuses under the header Estado', `nombre,municipio,lat,lng,combustibles,Estado\n${ROW}`],
])('reads %s', async (_title, content) => {
  await importCsv(content);

  expect(await listStations()).toMatchObject([
    {
      name: 'E/S Uno',
      municipality: 'VE2023',
      lat: 7.767,
      lng: -72.225,
      fuels: ['gasoline', 'diesel'],
      status: 'active',
    },
  ]);
});

it('gives a station without a status the status unknown', async () => {
  await importCsv(`${HEADER}\nE/S Uno,VE2023,7.767,-72.225`);

  expect(await listStations()).toMatchObject([{ status: 'unknown' }]);
});

it('resolves a shared municipality name by the state column', async () => {
  await importCsv('name,municipio,estado,lat,lng\nE/S Uno,Libertador,Distrito Capital,10.5,-66.9');

  expect(await listStations()).toMatchObject([{ municipality: 'VE0101' }]);
});

it('names an ignored column in the summary', async () => {
  expect(await importCsv(`${HEADER},notas\n${ROW},x`)).toContain(
    'Ignored the unknown column "notas"'
  );
});

it('writes nothing in a dry run', async () => {
  await importCsv(`${HEADER}\n${ROW}`, '--dry-run');

  expect(await listStations()).toEqual([]);
});

describe('with an existing station', () => {
  it.each([
    ['e/s uno', '7.7687', '0 created, 1 updated'],
    ['E/S Uno', '7.7689', '1 created, 0 updated'],
    ['E/S Dos', '7.767', '1 created, 0 updated'],
  ])('reports %s at latitude %s as %s', async (name, lat, expected) => {
    await importCsv(`${HEADER}\n${ROW}`);

    expect(await importCsv(`${HEADER}\n${name},VE2023,${lat},-72.225`)).toContain(expected);
  });

  it('keeps the values of empty cells', async () => {
    await importCsv(`${HEADER}\n${ROW}`);

    await importCsv(`${HEADER}\nE/S Uno,VE2023,7.768,-72.225,,`);

    expect(await listStations()).toMatchObject([
      { lat: 7.768, fuels: ['gasoline', 'diesel'], status: 'active' },
    ]);
  });
});

describe('an invalid file', () => {
  it('is reported with the row and column of every error', async () => {
    const { message } = await importCsv(
      `Title\n${HEADER}\n\n,VE2023,norte,-72.2,gas,active\nE/S Dos,Libertador,7.89,-72.5,,quizás`
    ).catch((error) => error);

    expect(message.match(/^Row .*?(?=:)/gm)).toEqual([
      'Row 4, column name',
      'Row 4, column lat',
      'Row 4, column fuels',
      'Row 5, column municipality',
      'Row 5, column status',
      'Row 5, columns lat and lng',
    ]);
  });

  it('does not import its valid rows', async () => {
    await Promise.allSettled([importCsv(`${HEADER}\n${ROW}\nE/S Dos,VE2023,-72.2,7.7`)]);

    expect(await listStations()).toEqual([]);
  });

  it.each([
    ['Latin-1 text', Buffer.from(`${HEADER}\nEstación`, 'latin1'), 'not valid for encoding utf-8'],
    ['more than 10 MB', Buffer.alloc(10_000_001), 'the limit is 10 MB'],
    ['a missing column', 'name,lat,lng', 'lacks the columns: municipality'],
    ['an unterminated quote', `${HEADER}\n"${ROW}`, 'Row 2: Quoted field unterminated'],
    [
      'unquoted decimal commas',
      'name,municipality,lat,lng\nE/S Uno,VE2023,7,767,-72,225',
      'Row 2: more cells than the header',
    ],
    ['a NUL character', `${HEADER}\nE\0${ROW}`, 'Row 2, column name'],
  ])('is refused for %s', async (_title, content, expectedMessage) => {
    await expect(importCsv(content)).rejects.toThrow(expectedMessage);
  });
});

it('reads back any cell with any delimiter', () => {
  fc.assert(
    fc.property(
      fc.stringMatching(/^a[a-z ,;|"\t\nñ]{0,20}z$/),
      fc.constantFrom(',', ';', '\t'),
      (name, delimiter) => {
        const text = Papa.unparse([{ name, municipality: 'VE2023', lat: '7,7', lng: '-72,2' }], {
          delimiter,
        });
        expect(parseTable(text).rows[0].cells).toMatchObject({ name, lng: '-72,2' });
      }
    )
  );
});
