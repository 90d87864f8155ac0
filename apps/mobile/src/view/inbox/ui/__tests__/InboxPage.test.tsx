import {
  advanceTime,
  disconnectNetwork,
  expectClipboard,
  expectLabel,
  expectText,
  pressControls,
  renderApp,
  restartApp,
  runFixture,
  setUpApp,
} from '../../../../../test/support';

setUpApp();

function publishItem(kind: string, ...options: string[]) {
  return runFixture('runCli', [
    'publish-inbox-item',
    '--kind',
    kind,
    '--title',
    'Hola',
    '--title-en',
    'Hello',
    '--body',
    'Texto',
    ...options,
  ]);
}

it.each(['notification', 'coupon', 'release'])(
  'shows the empty state of the %s list',
  async (kind) => {
    await renderApp({ url: `/inbox/${kind}`, settings: { language: 'en' } });

    await expectText('Nothing here yet');
  }
);

it("shows an item in the user's language, also offline", async () => {
  await publishItem('release');
  await renderApp({ url: '/inbox/release', settings: { language: 'en' } });
  await expectText('Hello');
  disconnectNetwork();

  await restartApp('/inbox/release');

  await expectText('Hello');
});

it('clears the unread badge permanently once the list was opened', async () => {
  await publishItem('notification');
  await renderApp();
  await pressControls('Notificaciones, 1 sin leer');

  await restartApp('/inbox/coupon');
  await expectText('Nada por aquí todavía');
  await pressControls('Atrás');

  await expectLabel('Notificaciones');
});

describe('a coupon', () => {
  beforeEach(async () => {
    await publishItem('coupon', '--code', 'ORO10', '--expires', '2027-01-09');
    await renderApp({ url: '/inbox/coupon' });
    await expectText('Vale hasta el sábado 9');
  });

  it('has a code that can be copied', async () => {
    await pressControls('Copiar Código');

    await expectClipboard('ORO10');
  });

  it('disappears from the cache when it expires', async () => {
    await advanceTime(2 * 86_400_000);
    disconnectNetwork();

    await restartApp('/inbox/coupon');

    await expectText('Nada por aquí todavía');
  });
});
