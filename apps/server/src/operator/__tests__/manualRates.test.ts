import { beforeEach, expect, it } from 'vitest';
import { storeOfficialRates } from '../../../test/fixtures/rates';
import { setUpOperatorClient } from '../../../test/setUpOperatorClient';

const { context, sendRequest } = await setUpOperatorClient();

function enterRate(valueDate, usdVes) {
  return sendRequest('post', '/operator/manual-rates', { valueDate, usdVes });
}

async function getRates() {
  return (await sendRequest('get', '/rates')).body;
}

beforeEach(() => storeOfficialRates(context, '2027-01-07', { USD_OFF: '40', COP: '0.01' }));

it('labels a manual rate, and its BCV predecessor', async () => {
  await enterRate('2027-01-08', '42');

  expect((await getRates())[0]).toMatchObject({
    vesPerUnit: '42',
    source: 'Manual',
    previous: { source: 'BCV' },
  });
});

it('labels the day in the history', async () => {
  await enterRate('2027-01-08', '42');

  expect((await sendRequest('get', '/rates/history')).body.map((point) => point.isManual)).toEqual([
    undefined,
    true,
  ]);
});

it('keeps the pesos per dollar', async () => {
  await enterRate('2027-01-08', '42');

  expect((await getRates())[1]).toMatchObject({ code: 'COP', vesPerUnit: '0.0105' });
});

it("is replaced by BCV's own rate", async () => {
  await enterRate('2027-01-08', '42');

  await storeOfficialRates(context, '2027-01-08', { USD_OFF: '41.9' });

  expect((await getRates())[0]).toMatchObject({ vesPerUnit: '41.9', source: 'BCV' });
});

it.each([
  ['2027-01-07', '41', 'rate_exists'],
  ['2027-01-08', '420', 'implausible_rate'],
  ['2028-01-08', '41', 'invalid_input'],
])('refuses %s at %s with %s', async (valueDate, usdVes, expectedCode) => {
  expect((await enterRate(valueDate, usdVes)).body.code).toBe(expectedCode);
});
