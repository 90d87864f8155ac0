import request from 'supertest';
import { describe, expect, it } from 'vitest';
import { createUserToken } from '../../../test/fixtures/accounts';
import { createOperatorToken, runCli } from '../../../test/fixtures/commands';
import { storeClosure, storeStation } from '../../../test/fixtures/stations';
import { fillPath, ROUTES } from '../../../test/routes';
import { setUpTestContext } from '../../../test/setUpTestContext';
import { createApp } from '../../createApp';

const context = await setUpTestContext();
const app = createApp(context);
const OPERATOR_ROUTES = ROUTES.filter((route) => route.path.startsWith('/operator'));

describe.each(OPERATOR_ROUTES)('$method $path', ({ method, path }) => {
  it('answers 401 without a token', async () => {
    expect((await request(app)[method](fillPath(path))).status).toBe(401);
  });

  it('answers 403 to a user without the role', async () => {
    const token = await createUserToken(context);

    expect(
      (await request(app)[method](fillPath(path)).auth(token, { type: 'bearer' })).status
    ).toBe(403);
  });
});

it('applies a revocation to an existing session at once', async () => {
  const token = await createOperatorToken(context);
  await request(app).get('/operator/sources').auth(token, { type: 'bearer' }).expect(200);

  await runCli(context, ['revoke-operator', 'Operator@example.com']);

  expect((await request(app).get('/operator/sources').auth(token, { type: 'bearer' })).status).toBe(
    403
  );
});

it('records every write in the audit table', async () => {
  context.clock.setNow('2027-01-08T14:00:00Z');
  const token = await createOperatorToken(context);
  await storeStation(context);
  await storeClosure(context, 'ana@example.com');
  await storeClosure(context, 'luis@example.com');
  const parameters = {
    '/operator/closures/:id/suspension': '2',
    '/operator/manual-rates/:valueDate': '2027-01-11',
  };

  for (const { method, path, body } of OPERATOR_ROUTES) {
    await request(app)
      [method](fillPath(path, parameters[path]))
      .auth(token, { type: 'bearer' })
      .send(body);
  }

  const { rows } = await context.pool.query(
    "SELECT action FROM audit_entries WHERE actor = 'operator@example.com' ORDER BY id"
  );
  expect(rows.map((row) => row.action)).toEqual([
    'publish-bulletin',
    'withdraw-bulletin',
    'add-station',
    'edit-station',
    'dismiss-closure',
    'suspend-author',
    'enter-manual-rate',
    'remove-manual-rate',
  ]);
});
