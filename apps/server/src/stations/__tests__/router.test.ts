import { HOUR_MS, MINUTE_MS } from '@morocota/core';
import request from 'supertest';
import { beforeEach, describe, expect, it } from 'vitest';
import { createUserToken } from '../../../test/fixtures/accounts';
import { countRows } from '../../../test/fixtures/context';
import {
  STATION_POSITION,
  storeClosure,
  storeStation,
  storeVote,
} from '../../../test/fixtures/stations';
import { setUpTestContext } from '../../../test/setUpTestContext';
import { createApp } from '../../createApp';
import { deleteExpiredRows } from '../../jobs/cleanup';

const context = await setUpTestContext();
const app = createApp(context);

async function postContribution(path, fields = {}) {
  const body = {
    ...STATION_POSITION,
    accuracyMeters: 10,
    level: 'short',
    reason: 'No hay luz',
    ...fields,
  };
  return request(app)
    .post(`/stations/${path}`)
    .auth(await createUserToken(context), { type: 'bearer' })
    .send(body);
}

async function getStation() {
  return (await request(app).get('/stations/1')).body;
}

beforeEach(async () => {
  context.clock.setNow('2027-01-08T14:00:00Z');
  await storeStation(context);
});

describe('GET /stations', () => {
  it('lists a station with its queue, and without a source post or user data', async () => {
    await storeVote(context, 'luis@example.com', 'long');

    expect((await request(app).get('/stations')).body).toEqual([
      {
        id: '1',
        name: 'E/S Uno',
        municipality: 'VE0101',
        lat: 10.506,
        lng: -66.915,
        fuels: ['gasoline'],
        status: 'active',
        baseStatus: 'active',
        validUntil: null,
        closedUntil: null,
        updatedAt: '2027-01-08T14:00:00.000Z',
        queue: { level: 'long', votes: 1, lastVoteAt: '2027-01-08T14:00:00.000Z' },
      },
    ]);
  });

  it.each([
    ['VE2023', ['2']],
    ['', ['1', '2']],
  ])('filters by municipality=%s', async (municipality, expectedIds) => {
    await storeStation(context, { municipality: 'VE2023' });

    const { body } = await request(app).get('/stations').query({ municipality });

    expect(body.map((station) => station.id)).toEqual(expectedIds);
  });

  describe.each(['/stations', '/stations?municipality=VE0101', '/stations/1'])('%s', (path) => {
    it('answers 304 a minute later when nothing changed', async () => {
      await storeVote(context, 'luis@example.com', 'long');
      const { etag } = (await request(app).get(path)).headers;
      context.clock.advanceTime(MINUTE_MS);

      expect((await request(app).get(path).set('If-None-Match', etag)).status).toBe(304);
    });

    it('answers 200 directly after a vote', async () => {
      const { etag } = (await request(app).get(path)).headers;
      await postContribution('1/votes');

      expect((await request(app).get(path).set('If-None-Match', etag)).status).toBe(200);
    });
  });
});

describe.each(['votes', 'closures'])('POST /stations/:id/%s', (resource) => {
  it('answers 401 without a token', async () => {
    expect((await request(app).post(`/stations/1/${resource}`)).status).toBe(401);
  });

  it('answers 404 for an unknown station', async () => {
    expect((await postContribution(`9/${resource}`)).status).toBe(404);
  });

  it.each([
    [{ lat: 10.524 }, 'too_far'],
    [{ accuracyMeters: 101 }, 'low_accuracy'],
  ])('answers 422 to %j', async (fields, code) => {
    expect(await postContribution(`1/${resource}`, fields)).toMatchObject({
      status: 422,
      body: { code },
    });
  });
});

describe('votes', () => {
  it('answers a second vote after 5 minutes with the time remaining', async () => {
    await postContribution('1/votes');
    context.clock.advanceTime(5 * MINUTE_MS);

    expect(await postContribution('1/votes')).toMatchObject({
      status: 409,
      body: { retryAfterSeconds: 600 },
    });
  });

  it("counts only a user's latest vote", async () => {
    await postContribution('1/votes', { level: 'long' });
    context.clock.advanceTime(15 * MINUTE_MS);

    expect((await postContribution('1/votes', { level: 'none' })).body).toMatchObject({
      level: 'none',
      votes: 1,
    });
  });

  it('stops counting a vote after 60 minutes', async () => {
    await postContribution('1/votes');
    context.clock.advanceTime(HOUR_MS);

    expect((await getStation()).queue.level).toBe('unknown');
  });
});

describe('closure reports', () => {
  it('leaves a station active after one report', async () => {
    await postContribution('1/closures');

    expect((await getStation()).status).toBe('active');
  });

  it('shows a report as typed, and without its author', async () => {
    await postContribution('1/closures', { reason: "¡Cerró!'); -- ⛽" });

    expect((await getStation()).closures).toEqual([
      {
        id: '1',
        reason: "¡Cerró!'); -- ⛽",
        createdAt: '2027-01-08T14:00:00.000Z',
        expiresAt: '2027-01-08T20:00:00.000Z',
      },
    ]);
  });

  it.each([
    [140, 201],
    [141, 400],
  ])('answers a reason of %i characters with %i', async (length, status) => {
    expect((await postContribution('1/closures', { reason: 'ñ'.repeat(length) })).status).toBe(
      status
    );
  });

  describe('by two users', () => {
    beforeEach(async () => {
      await storeClosure(context, 'luis@example.com');
      context.clock.advanceTime(HOUR_MS);
      await postContribution('1/closures');
    });

    it('close the station until the first one expires', async () => {
      expect(await getStation()).toMatchObject({
        status: 'closed_temp',
        closedUntil: '2027-01-08T20:00:00.000Z',
      });
    });

    it('stop closing the station after 6 hours', async () => {
      context.clock.advanceTime(5 * HOUR_MS);

      expect((await getStation()).status).toBe('active');
    });

    it('stop closing the station when one is withdrawn', async () => {
      await request(app)
        .delete('/stations/1/closures')
        .auth(await createUserToken(context), { type: 'bearer' });

      expect(await getStation()).toMatchObject({ status: 'active', closures: [{ id: '1' }] });
    });
  });
});

it.each([
  [23, 1],
  [24, 0],
])('after %i hours, the cleanup leaves %i vote and report', async (hourCount, expectedCount) => {
  await postContribution('1/votes');
  await postContribution('1/closures');
  context.clock.advanceTime(hourCount * HOUR_MS);

  await deleteExpiredRows(context.pool, context.clock.getNow());

  expect([
    await countRows(context, 'queue_votes'),
    await countRows(context, 'closure_reports'),
  ]).toEqual([expectedCount, expectedCount]);
});
