import { act, fireEvent, screen } from '@testing-library/react-native';
import {
  PAGO_MOVIL_PROFILE,
  SAMPLE_STORES,
  ZELLE_PROFILE,
} from '../../../../../dev/sampleUserData';
import {
  confirmDialog,
  expectClipboard,
  expectLabel,
  expectNoText,
  expectText,
  fillField,
  pressControls,
  pressKeys,
  renderApp,
  restartApp,
  runFixture,
  runPollingIntervals,
  setUpApp,
} from '../../../../../test/support';

setUpApp();
beforeEach(() => runFixture('storeExampleRates'));

function renderWithProfiles(url: string) {
  return renderApp({ url, stores: SAMPLE_STORES });
}

describe('the profile list', () => {
  it('shares a profile as formatted text in one tap', async () => {
    const { sharing } = await renderWithProfiles('/payments');

    await pressControls('Compartir Mi bodega');

    expect(sharing.shareText).toHaveBeenCalledWith(
      'Pago Móvil\nBanco: 0134 Banesco\nTeléfono: 0414-1234567\nCédula o RIF: V-12.345.678'
    );
  });

  it('opens one share sheet for a double tap', async () => {
    const { sharing } = await renderWithProfiles('/payments');
    sharing.shareText.mockReturnValue(new Promise(() => undefined));

    await pressControls('Compartir Mi bodega', 'Compartir Mi bodega');

    expect(sharing.shareText).toHaveBeenCalledTimes(1);
  });

  it('keeps a profile when the deletion by swipe is cancelled', async () => {
    await renderWithProfiles('/payments');
    await act(
      async () =>
        void fireEvent.press(
          screen.getAllByTestId('swipe-delete', { includeHiddenElements: true })[0]
        )
    );

    await confirmDialog('Cancelar');

    await expectText('Mi bodega');
  });

  it('deletes a profile by its accessibility action, after confirmation', async () => {
    await renderWithProfiles('/payments');
    fireEvent(screen.getByRole('button', { name: 'Mi bodega' }), 'accessibilityAction', {
      nativeEvent: { actionName: 'delete' },
    });

    await confirmDialog('Eliminar');

    await expectNoText('Mi bodega');
  });
});

describe('the profile detail', () => {
  it('copies a field without its formatting', async () => {
    await renderWithProfiles(`/profile/${PAGO_MOVIL_PROFILE.id}`);

    await pressControls('Copiar Teléfono');

    await expectClipboard('04141234567');
  });

  it('keeps a saved Pago Móvil preset after a restart', async () => {
    await renderWithProfiles(`/profile/${PAGO_MOVIL_PROFILE.id}`);
    await pressControls('Usar la de Pago Móvil', 'Guardar comisión');

    await restartApp(`/profile/${PAGO_MOVIL_PROFILE.id}`);
    await fillField('Monto', '1000');

    await expectText('1.014,00 Bs');
  });
});

describe('the charge screen', () => {
  it("opens from the calculator with the calculator's basis", async () => {
    await renderWithProfiles('/calculator');
    await pressKeys('12,5');

    await pressControls('P2P', 'Cobrar');

    await expectLabel('Total a cobrar: 625,00 Bs');
  });

  it('keeps its rate when a newer one arrives', async () => {
    await renderWithProfiles('/calculator');
    await pressKeys('10');
    await expectLabel('Resultado: 400,00 Bs');
    await pressControls('Cobrar');
    await runFixture('storeOfficialRates', '2027-01-08', { USD_OFF: '41' });

    await runPollingIntervals();

    await screen.findByLabelText('Resultado: 410,00 Bs', { includeHiddenElements: true });
    await expectLabel('Total a cobrar: 400,00 Bs');
  });

  it('takes a newer rate when the user accepts it', async () => {
    await renderWithProfiles('/charge?amount=10&currency=USD');
    await expectLabel('Total a cobrar: 400,00 Bs');
    await runFixture('storeOfficialRates', '2027-01-08', { USD_OFF: '41' });
    await runPollingIntervals();

    await pressControls('Usar la tasa nueva');

    await expectLabel('Total a cobrar: 410,00 Bs');
  });

  it('copies four lines for a bank app', async () => {
    await renderWithProfiles('/charge?amount=30.864&currency=USD');
    await expectLabel('Total a cobrar: 1.234,56 Bs');

    await pressControls('Copiar para el banco');

    await expectClipboard('0134\n04141234567\nV12345678\n1234,56');
  });

  it('charges dollars unchanged to a default Zelle profile', async () => {
    await renderWithProfiles(`/profile/${ZELLE_PROFILE.id}`);
    await pressControls('Usar como principal');

    await restartApp('/charge?amount=10&currency=USD&rate=p2p');

    await expectLabel('Total a cobrar: 10,00 USD');
  });
});
