import { HOUR_MS } from '@morocota/core';
import { beforeEach, expect, it } from 'vitest';
import { countRows } from '../../../test/fixtures/context';
import { storeStation } from '../../../test/fixtures/stations';
import { BULLETIN, STATION_EDIT } from '../../../test/routes';
import { setUpOperatorClient } from '../../../test/setUpOperatorClient';

const { context, sendRequest } = await setUpOperatorClient();

function publishBulletin(fields = {}) {
  return sendRequest('post', '/operator/bulletins', { ...BULLETIN, ...fields });
}

async function listStatuses() {
  return (await sendRequest('get', '/stations')).body.map((station) => station.status);
}

async function getPlateDay() {
  return (await sendRequest('get', '/plate-schedule?municipality=VE0101')).body[0];
}

beforeEach(async () => {
  await storeStation(context, { status: 'unknown' });
  await storeStation(context, { status: 'unknown' });
});

it('gives a listed station its fuels, validity and source post', async () => {
  await publishBulletin();

  expect((await sendRequest('get', '/stations/1')).body).toMatchObject({
    status: 'active',
    fuels: ['diesel'],
    validUntil: '2027-01-08T22:00:00.000Z',
    sourcePost: {
      text: 'Hoy surten 3 y 4',
      source: 'Mesa de combustible',
      postedAt: '2027-01-08T14:00:00.000Z',
    },
  });
});

it('publishes the plate digits', async () => {
  await publishBulletin({ plateDigits: [0, 9] });

  expect(await getPlateDay()).toEqual({
    date: '2027-01-08',
    municipality: 'VE0101',
    digits: [9, 0],
    status: 'published',
  });
});

it('makes an unlisted active station unknown only inside its area', async () => {
  await storeStation(context);
  await storeStation(context, { municipality: 'VE2023' });

  await publishBulletin();

  expect((await listStatuses()).slice(2)).toEqual(['unknown', 'active']);
});

it('replaces an earlier bulletin that covers the same stations', async () => {
  await publishBulletin();

  await publishBulletin({ areaCode: 'VE0101', stations: [{ id: '2', fuels: [] }] });

  expect(await listStatuses()).toEqual(['unknown', 'active']);
});

it.each([
  ['2027-01-08T23:59:00-04:00', ['active', 'unknown']],
  ['2027-01-09T00:00:00-04:00', ['unknown', 'active']],
])("with tomorrow's bulletin published, shows at %s the statuses %j", async (now, expected) => {
  await publishBulletin({ validUntil: '2027-01-09T04:00:00Z' });
  await publishBulletin({
    date: '2027-01-09',
    validUntil: '2027-01-10T04:00:00Z',
    stations: [{ id: '2', fuels: [] }],
  });

  context.clock.setNow(now);

  expect(await listStatuses()).toEqual(expected);
});

it('restores the earlier stations and digits when a bulletin is withdrawn', async () => {
  await publishBulletin({ plateDigits: [1] });
  const { body } = await publishBulletin({ plateDigits: [2], stations: [] });

  await sendRequest('delete', `/operator/bulletins/${body.id}`);

  expect([await listStatuses(), (await getPlateDay()).digits]).toEqual([
    ['active', 'unknown'],
    [1],
  ]);
});

it.each([
  ['unknown', 'unknown'],
  [undefined, 'active'],
])('after an edit with status=%s, a listed station is %s', async (status, expected) => {
  await publishBulletin();
  context.clock.advanceTime(HOUR_MS);

  await sendRequest('put', '/operator/stations/1', { ...STATION_EDIT, status });

  expect((await listStatuses())[0]).toBe(expected);
});

it.each([
  ['a station of another area', { areaCode: 'VE20' }],
  ['an unknown area', { areaCode: 'VE99', stations: [] }],
  ['a validity that has ended', { validUntil: '2027-01-08T13:00:00Z' }],
])('stores nothing for a bulletin with %s', async (_title, fields) => {
  const { status } = await publishBulletin(fields);

  expect([status, await countRows(context, 'bulletins')]).toEqual([400, 0]);
});

it("returns an area's latest bulletin after it has expired", async () => {
  await publishBulletin();
  context.clock.advanceTime(48 * HOUR_MS);

  expect((await sendRequest('get', '/operator/bulletins/latest?areaCode=VE01')).body).toEqual([
    { id: '1', ...BULLETIN },
  ]);
});
