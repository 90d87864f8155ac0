import { screen } from '@testing-library/react-native';
import { ZELLE_PROFILE } from '../../dev/sampleUserData';
import {
  expectText,
  fillField,
  pressControls,
  renderApp,
  setDeviceLocale,
  setUpApp,
} from '../support';

setUpApp();

it.each([
  ['CO', 1],
  ['US', 0],
])(
  'with the locale region %s in Caracas time, tags %i new Zelle profile International',
  async (regionCode, expectedCount) => {
    setDeviceLocale(regionCode, 'America/Caracas');
    await renderApp({ url: '/payments' });

    await pressControls('Agregar perfil', 'Zelle');
    await fillField('Correo', 'ana@example.com');
    await fillField('Titular', 'Ana Pérez');
    await pressControls('Guardar');

    await expectText('Principal');
    expect(screen.queryAllByText('Internacional')).toHaveLength(expectedCount);
  }
);

it('totals 100.00 with a fee of 1% plus 0.30 as 101.30', async () => {
  const profiles = [{ ...ZELLE_PROFILE, feePct: '1', feeFixed: '0.30' }];
  await renderApp({
    url: `/profile/${ZELLE_PROFILE.id}`,
    settings: { language: 'en' },
    stores: { 'payment-profiles': { profiles, defaultProfileId: null } },
  });

  await fillField('Amount', '100.00');

  await expectText('101.30 USD');
});

describe('the scanner', () => {
  it('neither mounts the camera nor asks for permission when it opens', async () => {
    const { scanner } = await renderApp({ url: '/shopping' });

    await pressControls('Escanear');

    expect(screen.queryByTestId('camera')).toBeNull();
    expect(scanner.requestPermission).not.toHaveBeenCalled();
  });

  it('mounts the camera when it is toggled on', async () => {
    await renderApp({ url: '/scanner' });

    await pressControls('Cámara');

    expect(screen.getByTestId('camera')).toBeOnTheScreen();
  });

  it('opens manual entry when the permission is denied', async () => {
    const { scanner } = await renderApp({ url: '/scanner' });
    scanner.requestPermission.mockResolvedValue(false);

    await pressControls('Cámara');

    await expectText('Nuevo producto');
  });
});
