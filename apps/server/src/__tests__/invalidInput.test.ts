import request from 'supertest';
import { beforeEach, describe, expect, it } from 'vitest';
import { createOperatorToken } from '../../test/fixtures/commands';
import { storeStation } from '../../test/fixtures/stations';
import { fillPath, ROUTES } from '../../test/routes';
import { setUpTestContext } from '../../test/setUpTestContext';
import { createApp } from '../createApp';

const context = await setUpTestContext();
const app = createApp(context);
let token;

const INVALID_VALUES = ['a\u0000b', '\ud800', 'x'.repeat(6000), true, { a: 1 }, [[]], -1e30];
const INVALID_URL_VALUES = [
  '%00',
  '%E0%A4%A',
  'abc',
  '-1',
  '9'.repeat(30),
  '2027-02-30',
  '0000-01-01',
];

function sendRequest(method, url) {
  return request(app)[method](url).auth(token, { type: 'bearer' }).type('json');
}

function countRoutes(router) {
  return router.stack.reduce(
    (count, layer) =>
      count + (layer.handle.stack ? countRoutes(layer.handle) : Number(Boolean(layer.route))),
    0
  );
}

beforeEach(async () => {
  context.clock.setNow('2027-01-08T14:00:00Z');
  token = await createOperatorToken(context);
  await storeStation(context);
});

it('covers every route of the app', () => {
  expect(countRoutes(app.router)).toBe(ROUTES.length);
});

describe.each(ROUTES.filter((route) => route.method !== 'get'))(
  '$method $path',
  ({ method, path }) => {
    it('answers 400 to malformed JSON', async () => {
      expect((await sendRequest(method, fillPath(path)).send('{"a":')).status).toBe(400);
    });

    it('answers 413 to an oversized body', async () => {
      expect(
        (await sendRequest(method, fillPath(path)).send({ text: 'x'.repeat(110_000) })).status
      ).toBe(413);
    });
  }
);

describe.each(ROUTES.filter((route) => route.body))('$method $path', ({ method, path, body }) => {
  it('answers 400 without a body', async () => {
    expect((await sendRequest(method, fillPath(path))).status).toBe(400);
  });

  it.each(Object.keys(body))('answers 400 to each invalid %s', async (field) => {
    const dates = /date|until/i.test(field)
      ? ['2027-02-30', '0000-01-01', '0000-01-01T00:00:00Z']
      : [];
    for (const value of [...INVALID_VALUES, ...dates]) {
      const { status } = await sendRequest(method, fillPath(path)).send({
        ...body,
        [field]: value,
      });
      expect(status, JSON.stringify(value)).toBe(400);
    }
  });
});

it.each(ROUTES.filter((route) => route.path.includes(':')))(
  '$method $path answers 400 to an invalid parameter',
  async ({ method, path, body }) => {
    for (const value of INVALID_URL_VALUES) {
      expect((await sendRequest(method, fillPath(path, value)).send(body)).status, value).toBe(400);
    }
  }
);

it.each(ROUTES.flatMap(({ path, query = {} }) => Object.keys(query).map((name) => [path, name])))(
  'get %s answers 400 to an invalid %s',
  async (path, name) => {
    for (const value of [...INVALID_URL_VALUES, `1&${name}=2`]) {
      expect((await sendRequest('get', `${path}?${name}=${value}`)).status, value).toBe(400);
    }
  }
);
