import { describe, expect, it } from 'vitest';
import { runCli } from '../../../test/fixtures/commands';
import { setUpOperatorClient } from '../../../test/setUpOperatorClient';

const { context, sendRequest } = await setUpOperatorClient();

async function getBody(path) {
  return (await sendRequest('get', path)).body;
}

describe('set-config', () => {
  it('overrides one value, typed with a decimal comma', async () => {
    await runCli(context, ['set-config', 'fuelPrices.diesel', '0,32']);

    expect((await getBody('/config')).fuelPrices).toEqual({
      gasoline: '0.50',
      diesel: '0.32',
      super_premium: '1.00',
    });
  });

  it.each(['0', '1.000,50', 'abc'])('refuses the fuel price %s', async (value) => {
    await expect(runCli(context, ['set-config', 'fuelPrices.diesel', value])).rejects.toThrow(
      'Invalid value'
    );
  });
});

it('set-national-plates publishes the digits of one day', async () => {
  await runCli(context, ['set-national-plates', '2027-01-08', '7,8']);

  expect(await getBody('/plate-schedule?days=2')).toMatchObject([
    { digits: [7, 8], status: 'published' },
    { digits: [5, 6], status: 'estimated' },
  ]);
});

describe('publish-inbox-item', () => {
  function publishItem(kind, ...options) {
    return runCli(context, [
      'publish-inbox-item',
      '--kind',
      kind,
      '--title',
      'Hola',
      '--body',
      'Texto',
      ...options,
    ]);
  }

  it.each([
    ['es', 'Hola'],
    ['en', 'Hello'],
  ])('serves language %s, and falls back to Spanish', async (language, title) => {
    await publishItem('release', '--title-en', 'Hello');

    expect(await getBody(`/inbox?language=${language}`)).toMatchObject([
      { kind: 'release', title, body: 'Texto' },
    ]);
  });

  it.each([
    ['2027-01-09T23:59:00-04:00', 1],
    ['2027-01-10T00:00:00-04:00', 0],
  ])('at %s, serves %i coupon that expires on 2027-01-09', async (now, expectedCount) => {
    await publishItem('coupon', '--code', 'ORO', '--expires', '2027-01-09');
    context.clock.setNow(now);

    expect(await getBody('/inbox')).toHaveLength(expectedCount);
  });

  it('refuses a coupon without a code', async () => {
    await expect(publishItem('coupon')).rejects.toThrow('A coupon needs --code and --expires');
  });

  it('is undone by remove-inbox-item', async () => {
    await publishItem('notification');

    await runCli(context, ['remove-inbox-item', '1']);

    expect(await getBody('/inbox')).toEqual([]);
  });
});
