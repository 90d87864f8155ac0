import { MINUTE_MS } from '@morocota/core';
import { createFakeLocation } from '../fakes/createFakeLocation';
import {
  advanceTime,
  expectLabel,
  expectText,
  fillField,
  layOutMap,
  pressControls,
  renderApp,
  restartApp,
  runFixture,
  setUpApp,
} from '../support';

setUpApp();
beforeEach(() => runFixture('storeStation'));

function renderInEnglish(url: string, fix = {}) {
  return renderApp({
    url,
    settings: { language: 'en' },
    services: { location: createFakeLocation({ fix }) },
  });
}

async function signIn(email: string) {
  await fillField('Email', email);
  await pressControls('Send code');
  await expectText('Enter the code');
  await fillField('6-digit code', await runFixture('getLastSignInCode'));
}

async function reportClosureAs(email: string) {
  await pressControls('Report closure');
  await signIn(email);
  await pressControls('Out of fuel', 'Send report');
  await expectText('Withdraw my report');
}

it('totals 20 L at 0.50 USD as 10.00 USD and 500.00 VES on the P2P basis', async () => {
  await runFixture('storeExampleRates');
  await renderInEnglish('/fuel');

  await fillField('Litres', '20');
  await fillField('USD per litre', '0.50');
  await pressControls('Rate: Official', 'P2P');

  await expectText('10.00 USD');
  await expectText('500.00 Bs');
});

it("allows plate digit 2 when today's digits are 1 and 2", async () => {
  await runFixture('storePlateDigits', { date: '2027-01-08', areaCode: 'VE', digits: [1, 2] });
  await renderInEnglish('/plate-schedule');

  await pressControls('Digit 2');

  await expectText('You may refuel today');
});

it('rejects a vote from 2 km away', async () => {
  await renderInEnglish('/station/1', { lat: 10.524 });

  await pressControls('Vote queue');
  await signIn('ana@example.com');

  await expectText('Get closer to the station to vote');
  await expectText(/You are 2.0 km away/);
});

it('blocks a second vote after 5 minutes, with the time remaining', async () => {
  await renderInEnglish('/station/1');
  await pressControls('Vote queue');
  await signIn('ana@example.com');
  await pressControls('Short');
  await expectText('Short queue');
  await advanceTime(5 * MINUTE_MS);

  await pressControls('Vote queue', 'Long');

  await expectText(/You can vote again in (10:00|9:5\d)/);
});

it('closes a station and lowers the active count after reports by two users', async () => {
  const { tokenStorage } = await renderInEnglish('/station/1');
  await reportClosureAs('ana@example.com');
  await tokenStorage.deleteToken();
  await restartApp('/map');
  await expectLabel('Active: 1');
  await layOutMap();
  await pressControls('E/S Uno, Active');

  await reportClosureAs('luis@example.com');

  await expectText('Temporarily closed');
  await pressControls('Back');
  await expectLabel('Active: 0');
});
