import { setTimeout as sleep } from 'node:timers/promises';
import request from 'supertest';
import { beforeEach, describe, expect, it, onTestFinished } from 'vitest';
import { createUserToken } from '../../test/fixtures/accounts';
import { countRows } from '../../test/fixtures/context';
import { STATION_POSITION, storeStation } from '../../test/fixtures/stations';
import { serveOnLoopback } from '../../test/serveOnLoopback';
import { setUpTestContext } from '../../test/setUpTestContext';
import { startServerProcess } from '../../test/startServerProcess';
import { startTcpProxy } from '../../test/startTcpProxy';

const context = await setUpTestContext();
const POLL_OPTIONS = { timeout: 20_000 };

async function startServer(databaseUrl = context.config.databaseUrl) {
  const sourceRequests = [];
  const sourceOrigin = await serveOnLoopback((sourceRequest, response) => {
    sourceRequests.push(sourceRequest.url);
    response.writeHead(403).end();
  });
  const server = await startServerProcess(databaseUrl, sourceOrigin);
  onTestFinished(() => server.stop('SIGKILL'));
  return { ...server, sourceRequests };
}

/** Resolves to the status, or to the error code when no response arrives. */
function postContribution(server, token, resource = 'votes') {
  return request(server.url)
    .post(`/stations/1/${resource}`)
    .auth(token, { type: 'bearer' })
    .send({ ...STATION_POSITION, accuracyMeters: 5, level: 'long', reason: 'No hay luz' })
    .then(
      (response) => response.status,
      (error) => error.code
    );
}

/** Sends 200 votes of distinct users over 20 connections, and calls `injectFault` after the 50th. */
async function voteDuringFault(server, injectFault) {
  const pendingUsers = [];
  for (let index = 0; index < 200; index++) {
    const email = `user${index}@example.com`;
    pendingUsers.push({ email, token: await createUserToken(context, email) });
  }
  const results = [];

  async function sendVotes() {
    for (let user = pendingUsers.pop(); user; user = pendingUsers.pop()) {
      const status = await postContribution(server, user.token);
      if (results.push({ email: user.email, status }) === 50) await injectFault();
    }
  }

  await Promise.all(Array.from({ length: 20 }, sendVotes));
  return results;
}

beforeEach(() => storeStation(context).then(() => undefined));

describe('two processes', () => {
  it.each([
    ['votes', 'queue_votes'],
    ['closures', 'closure_reports'],
  ])("store one of a user's 50 simultaneous %s", async (resource, tableName) => {
    const servers = await Promise.all([startServer(), startServer()]);
    const token = await createUserToken(context);

    const statuses = await Promise.all(
      Array.from({ length: 50 }, (_, index) =>
        postContribution(servers[index % 2], token, resource)
      )
    );

    expect(statuses.sort()).toEqual([201, ...Array(49).fill(409)]);
    expect(await countRows(context, tableName)).toBe(1);
  });

  it.each(['SIGTERM', 'SIGKILL'])(
    'hand rate collection over only when the first receives %s',
    async (signal) => {
      const leader = await startServer();
      await expect.poll(() => leader.sourceRequests.length, POLL_OPTIONS).toBeGreaterThan(0);
      const follower = await startServer();
      await sleep(1000);
      expect(follower.sourceRequests).toEqual([]);

      await leader.stop(signal);

      await expect.poll(() => follower.sourceRequests.length, POLL_OPTIONS).toBeGreaterThan(0);
    }
  );
});

describe('under load', () => {
  const DATABASE_FAULTS = {
    async 'a network failure'({ proxy }) {
      proxy.disconnect();
      await sleep(50);
      proxy.reconnect();
    },
    async 'terminated backends'() {
      await context.pool.query(
        "SELECT pg_terminate_backend(pid) FROM pg_stat_activity WHERE datname = current_database() AND application_name = 'server'"
      );
    },
  };

  async function runFault(injectFault) {
    const proxy = await startTcpProxy(context.config.databaseUrl);
    const databaseUrl = new URL(proxy.databaseUrl);
    databaseUrl.searchParams.set('application_name', 'server');
    const server = await startServer(databaseUrl.toString());
    return { server, results: await voteDuringFault(server, () => injectFault({ proxy, server })) };
  }

  it.each(Object.entries({ ...DATABASE_FAULTS, SIGTERM: ({ server }) => server.stop() }))(
    'no acknowledged vote is lost after %s',
    async (_name, injectFault) => {
      const { results } = await runFault(injectFault);

      const { rows } = await context.pool.query(
        'SELECT email FROM queue_votes JOIN users ON users.id = user_id'
      );
      const acknowledgedEmails = results
        .filter(({ status }) => status === 201)
        .map(({ email }) => email);
      expect(acknowledgedEmails.length).toBeGreaterThanOrEqual(50);
      expect(rows.map(({ email }) => email)).toEqual(expect.arrayContaining(acknowledgedEmails));
    }
  );

  describe.each(Object.entries(DATABASE_FAULTS))('after %s', (_name, injectFault) => {
    it('every failed vote is answered with 503', async () => {
      const { results } = await runFault(injectFault);

      expect(results.filter(({ status }) => status !== 201 && status !== 503)).toEqual([]);
    });

    it('the server accepts votes again', async () => {
      const { server } = await runFault(injectFault);

      expect(await postContribution(server, await createUserToken(context))).toBe(201);
    });
  });

  it('SIGTERM ends the process with exit code 0', async () => {
    const { server } = await runFault((fault) => fault.server.stop());

    expect(server.child.exitCode).toBe(0);
  });
});

it.each(['/health', '/rates', '/stations'])(
  'answers %s with 503 while the database is unreachable',
  async (path) => {
    const proxy = await startTcpProxy(context.config.databaseUrl);
    const server = await startServer(proxy.databaseUrl);

    proxy.disconnect();

    expect((await request(server.url).get(path)).status).toBe(503);
  }
);
