import { SAMPLE_STORES } from '../../../../../dev/sampleUserData';
import {
  expectLabel,
  expectNoText,
  expectText,
  fillField,
  pressControls,
  renderApp,
  runFixture,
  setUpApp,
} from '../../../../../test/support';

setUpApp();
beforeEach(() => runFixture('storeExampleRates'));

async function payInDollars(paidAmount: string) {
  await renderApp({ url: '/change', stores: SAMPLE_STORES });
  await fillField('Precio', '23,40');
  await fillField('Pagó en USD', paidAmount);
}

it('shows the change as dollars, or as whole dollars and bolívares', async () => {
  await payInDollars('50');

  await expectText('26,60 USD');
  await expectText('o 26 USD + 24,00 Bs');
});

it('opens the charge screen with the remainder', async () => {
  await payInDollars('20');
  await expectText('o 136,00 Bs');

  await pressControls('Cobrar lo que falta');

  await expectLabel('Total a cobrar: 136,00 Bs');
});

it('shows no balance while an amount is invalid', async () => {
  await payInDollars('20');

  await fillField('Pagó en Bs', '1.2.3');

  await expectNoText('Falta por pagar');
});

it('explains a missing P2P rate', async () => {
  await runFixture('deleteP2pSamples');
  await payInDollars('20');

  await pressControls('Tasa Bs: Oficial', 'P2P');

  await expectText(/No tenemos la tasa P2P/);
});
