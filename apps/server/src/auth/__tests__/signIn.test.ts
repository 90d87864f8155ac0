import { DAY_MS, MINUTE_MS } from '@morocota/core';
import request from 'supertest';
import { beforeEach, describe, expect, it } from 'vitest';
import { createUserToken, getLastSignInCode } from '../../../test/fixtures/accounts';
import { countRows } from '../../../test/fixtures/context';
import { storeClosure, storeStation, storeVote } from '../../../test/fixtures/stations';
import { setUpTestContext } from '../../../test/setUpTestContext';
import { createApp } from '../../createApp';

const context = await setUpTestContext();
const app = createApp(context);
const EMAIL = 'ana@example.com';

function requestCode(body = {}) {
  return request(app)
    .post('/auth/request')
    .send({ email: EMAIL, ...body });
}

function verifyCode(code = getLastSignInCode(context)) {
  return request(app).post('/auth/verify').send({ email: EMAIL, code });
}

function getWrongCode() {
  return getLastSignInCode(context) === '000000' ? '000001' : '000000';
}

function getAccount(token) {
  return request(app).get('/account').auth(token, { type: 'bearer' });
}

beforeEach(() => context.clock.setNow('2027-01-08T14:00:00Z'));

describe('requesting a code', () => {
  it.each([
    [undefined, /es tu código de Morocota/],
    ['en', /is your Morocota code/],
  ])('writes the email in language %s', async (language, expectedSubject) => {
    await requestCode({ language });

    expect(context.sentMessages[0].subject).toMatch(expectedSubject);
  });

  it('rejects an address that contains a mail header', async () => {
    expect((await requestCode({ email: `${EMAIL}\r\nBcc: luis@example.com` })).status).toBe(400);
  });

  it('allows one code a minute', async () => {
    await requestCode();
    context.clock.advanceTime(20_000);

    expect(await requestCode()).toMatchObject({ status: 429, body: { retryAfterSeconds: 40 } });
  });

  it('allows five codes an hour', async () => {
    for (let index = 0; index < 5; index++) {
      await requestCode().expect(204);
      context.clock.advanceTime(MINUTE_MS);
    }

    expect(await requestCode()).toMatchObject({ status: 429, body: { retryAfterSeconds: 3300 } });
  });

  it('allows 300 codes an hour from one address', async () => {
    await requestCode();
    await context.pool.query(
      `INSERT INTO sign_in_codes (email_hmac, address_hmac, code_hmac, created_at)
       SELECT email_hmac, address_hmac, code_hmac, created_at FROM sign_in_codes, generate_series(1, 298)`
    );

    const responses = [
      await requestCode({ email: 'luis@example.com' }),
      await requestCode({ email: 'eva@example.com' }),
    ];

    expect(responses.map((response) => response.status)).toEqual([204, 429]);
  });

  it('sends one email for 20 simultaneous requests', async () => {
    await Promise.all(Array.from({ length: 20 }, () => requestCode()));

    expect(context.sentMessages).toHaveLength(1);
  });
});

describe('verifying a code', () => {
  beforeEach(async () => {
    await requestCode({ email: ' Ana@Example.COM ' });
  });

  it('starts a session for the trimmed, lower-case email', async () => {
    const { body } = await verifyCode();

    expect((await getAccount(body.token)).body).toEqual({
      email: EMAIL,
      isOperator: false,
      closureReports: [],
    });
  });

  it('accepts a code once, also under simultaneous requests', async () => {
    const responses = await Promise.all([verifyCode(), verifyCode(), verifyCode()]);

    expect(responses.map((response) => response.status).sort()).toEqual([200, 401, 401]);
  });

  it('rejects a code after 10 minutes', async () => {
    context.clock.advanceTime(10 * MINUTE_MS);

    expect((await verifyCode()).body.code).toBe('expired_code');
  });

  it('compares five of 50 simultaneous wrong codes', async () => {
    const responses = await Promise.all(
      Array.from({ length: 50 }, () => verifyCode(getWrongCode()))
    );

    expect(responses.filter((response) => response.body.code === 'wrong_code')).toHaveLength(5);
  });

  it.each([
    [4, 200],
    [5, 401],
  ])('after %i wrong codes, answers the right code with %i', async (wrongCount, status) => {
    for (let index = 0; index < wrongCount; index++) await verifyCode(getWrongCode());

    expect((await verifyCode()).status).toBe(status);
  });

  it('logs no email, code or token', async () => {
    const { token } = (await verifyCode()).body;
    await getAccount(token);

    expect(context.logLines).toHaveLength(3);
    expect(context.logLines.join()).not.toMatch(
      new RegExp(`example|\\b${getLastSignInCode(context)}\\b|${token}`, 'i')
    );
  });
});

describe('a session', () => {
  it('expires after 90 days', async () => {
    const token = await createUserToken(context);
    context.clock.advanceTime(90 * DAY_MS);

    expect((await getAccount(token)).status).toBe(401);
  });

  it('is revoked at sign-out', async () => {
    const token = await createUserToken(context);

    await request(app).post('/auth/sign-out').auth(token, { type: 'bearer' });

    expect((await getAccount(token)).status).toBe(401);
  });

  it('gets responses that no cache stores', async () => {
    expect((await getAccount(await createUserToken(context))).headers['cache-control']).toBe(
      'no-store'
    );
  });
});

it.each(['users', 'sessions', 'queue_votes', 'closure_reports'])(
  'deleting an account empties %s',
  async (tableName) => {
    await storeStation(context);
    await storeVote(context, EMAIL, 'long');
    await storeClosure(context, EMAIL);

    await request(app)
      .delete('/account')
      .auth(await createUserToken(context), { type: 'bearer' });

    expect(await countRows(context, tableName)).toBe(0);
  }
);
