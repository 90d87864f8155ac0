import fc from 'fast-check';
import { expect, it } from 'vitest';
import { runCli } from '../../../../test/fixtures/commands';
import { storeStation } from '../../../../test/fixtures/stations';
import { setUpOperatorClient } from '../../../../test/setUpOperatorClient';
import { InputError } from '../../../InputError';
import { parseBoundaries } from '../parseBoundaries';
import { parseOverpassExport } from '../parseOverpassExport';

const { context, sendRequest } = await setUpOperatorClient();

const TRIANGLE = [
  [-67, 10],
  [-66, 10],
  [-67, 11],
  [-67, 10],
];
const BOUNDARIES = {
  features: [
    {
      properties: { ADM2_PCODE: 'VE0101' },
      geometry: { type: 'Polygon', coordinates: [TRIANGLE] },
    },
  ],
};

function buildNode(tags = {}, fields = {}) {
  return {
    type: 'node',
    id: 7,
    lat: 10.506,
    lon: -66.915,
    tags: { amenity: 'fuel', name: 'E/S Uno', ...tags },
    ...fields,
  };
}

function importElements(elements, { remark, options = [] } = {}) {
  return runCli(
    context,
    ['import-osm-stations', 'export', '--boundaries', 'boundaries', ...options],
    {
      export: JSON.stringify({ elements, remark }),
      boundaries: JSON.stringify(BOUNDARIES),
    }
  );
}

async function listStations() {
  return (await sendRequest('get', '/stations')).body;
}

it('creates an unknown station in the municipality that contains it', async () => {
  await importElements([buildNode()]);

  expect(await listStations()).toMatchObject([
    { name: 'E/S Uno', municipality: 'VE0101', status: 'unknown' },
  ]);
});

it('imports a way by its center, apart from a node with the same id', async () => {
  await importElements([
    buildNode(),
    { type: 'way', id: 7, center: { lat: 10.2, lon: -66.8 }, tags: { amenity: 'fuel' } },
  ]);

  expect((await listStations())[1]).toMatchObject({
    name: 'Estación de servicio',
    lat: 10.2,
    lng: -66.8,
  });
});

it.each([
  ['fuel:octane_91', 'yes', ['gasoline']],
  ['fuel:octane_95', 'yes', ['gasoline']],
  ['fuel:octane_97', 'yes', ['super_premium']],
  ['fuel:diesel', 'yes', ['diesel']],
  ['fuel:diesel', 'no', []],
])('maps %s=%s to %j', async (tag, value, fuels) => {
  await importElements([buildNode({ [tag]: value })]);

  expect(await listStations()).toMatchObject([{ fuels }]);
});

it('counts and skips a station that is only in the bounding box', async () => {
  expect(await importElements([buildNode({}, { lat: 10.9, lon: -66.1 })])).toMatch(
    /0 created.*\n.*1 outside every boundary/
  );
});

it('changes nothing in a repeated import', async () => {
  await importElements([buildNode()]);

  expect(await importElements([buildNode()])).toContain('0 created, 0 updated, 1 unchanged');
});

it("updates a station and keeps the operator's changes", async () => {
  await importElements([buildNode()]);
  await sendRequest('put', '/operator/stations/1', {
    name: 'E/S Corregida',
    municipality: 'VE0101',
    lat: 10.506,
    lng: -66.915,
    status: 'out_of_service',
  });

  await importElements([buildNode({ name: 'E/S Nueva', 'fuel:diesel': 'yes' }, { lat: 10.3 })]);

  expect(await listStations()).toMatchObject([
    { name: 'E/S Corregida', status: 'out_of_service', lat: 10.3, fuels: ['diesel'] },
  ]);
});

it('does not duplicate a station that an operator added', async () => {
  await storeStation(context);

  await importElements([buildNode()]);

  expect(await listStations()).toMatchObject([{ id: '1', fuels: ['gasoline'], status: 'active' }]);
});

it('writes nothing in a dry run', async () => {
  await importElements([buildNode()], { options: ['--dry-run'] });

  expect(await listStations()).toEqual([]);
});

it('refuses an export with a remark', async () => {
  await expect(importElements([buildNode()], { remark: 'runtime error' })).rejects.toThrow(
    'The Overpass query failed'
  );
});

it.each([parseOverpassExport, parseBoundaries])(
  '%o refuses arbitrary text with an InputError',
  (parseText) => {
    fc.assert(
      fc.property(fc.oneof(fc.json(), fc.string()), (text) => {
        expect(() => parseText(text)).toThrow(InputError);
      })
    );
  }
);
