import { beforeEach, describe, expect, it } from 'vitest';
import { createUserToken } from '../../../test/fixtures/accounts';
import { runCli } from '../../../test/fixtures/commands';
import {
  STATION_POSITION,
  storeClosure,
  storeStation,
  storeVote,
} from '../../../test/fixtures/stations';
import { setUpOperatorClient } from '../../../test/setUpOperatorClient';

const { context, sendRequest } = await setUpOperatorClient();
const AUTHOR = 'ana@example.com';

async function sendAsAuthor(method, path, body) {
  return sendRequest(method, path, body).auth(await createUserToken(context, AUTHOR), {
    type: 'bearer',
  });
}

function voteAsAuthor() {
  return sendAsAuthor('post', '/stations/1/votes', {
    ...STATION_POSITION,
    accuracyMeters: 5,
    level: 'none',
  });
}

beforeEach(async () => {
  await storeStation(context);
  await storeClosure(context, AUTHOR);
  await storeVote(context, AUTHOR, 'long');
});

it('lists a report without identifying its author', async () => {
  expect(Object.keys((await sendRequest('get', '/operator/closures')).body[0])).toEqual([
    'id',
    'reason',
    'createdAt',
    'expiresAt',
    'stationName',
    'municipalityName',
    'authorReportCount',
  ]);
});

describe('a suspension', () => {
  beforeEach(async () => {
    await sendRequest('post', '/operator/closures/1/suspension');
  });

  it("removes the author's votes and reports", async () => {
    expect((await sendRequest('get', '/stations/1')).body).toMatchObject({
      closures: [],
      queue: { votes: 0 },
    });
  });

  it('blocks votes, also after the account is deleted and created again', async () => {
    await sendAsAuthor('delete', '/account');

    expect(await voteAsAuthor()).toMatchObject({ status: 403, body: { code: 'suspended' } });
  });

  it('ends with unsuspend-user', async () => {
    await runCli(context, ['unsuspend-user', AUTHOR]);

    expect((await voteAsAuthor()).status).toBe(201);
  });
});
