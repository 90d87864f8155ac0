import { act, screen } from '@testing-library/react-native';
import { SAMPLE_STORES } from '../../../../../dev/sampleUserData';
import {
  confirmDialog,
  expectNoText,
  expectText,
  fillField,
  pressControls,
  renderApp,
  runFixture,
  setUpApp,
  shiftDeviceClock,
} from '../../../../../test/support';

setUpApp();
beforeEach(() => runFixture('storeExampleRates'));

describe('the list', () => {
  beforeEach(() => renderApp({ url: '/shopping', stores: SAMPLE_STORES }));

  it('totals the items in bolívares and dollars', async () => {
    await expectText('1.212,00 Bs');
    await expectText('30,30 USD');
  });

  it('keeps a price typed in bolívares when the basis changes', async () => {
    await pressControls('Tasa: Oficial', 'P2P');

    await expectText('1.265,00 Bs');
    await expectText('1.000,00 Bs');
  });

  it('says that the total omits an item without a price', async () => {
    await expectText('Falta el precio de 1 producto');
  });

  it('adds an item that is sold by weight', async () => {
    await pressControls('Agregar', 'Se vende por: Unidades', 'Kilos');
    await fillField('Producto', 'Jamón');
    await fillField('Cantidad', '1.250');
    await fillField('Precio por kilo', '$9.50');

    await pressControls('Guardar');

    await expectText('1,25 kg × 9,50 USD');
  });

  it('edits an item', async () => {
    await pressControls('Editar Café');
    await fillField('Cantidad', '3');

    await pressControls('Guardar');

    await expectText('3.000,00 Bs');
  });

  it('shows what remains of the budget', async () => {
    await pressControls('Presupuesto');
    await fillField('Monto', '50');

    await pressControls('Guardar');

    await expectText('Te quedan 19,70 USD');
  });

  it('clears only the checked items, after confirmation', async () => {
    await pressControls(['checkbox', 'Café'], 'Quitar los marcados');

    await confirmDialog('Eliminar');

    expect(screen.getAllByRole('checkbox')).toHaveLength(2);
  });
});

it("asks before Back discards a change of the budget's currency", async () => {
  await renderApp({ url: '/shopping', stores: SAMPLE_STORES });
  await pressControls('Presupuesto');
  await fillField('Monto', '50');
  await pressControls('Guardar', 'Presupuesto', 'Moneda: USD', 'VES');

  await pressControls('Atrás');

  await expectText('¿Salir sin guardar?');
});

describe('the scanner', () => {
  function scanBarcode(data: string) {
    return act(async () => screen.getByTestId('camera').props.onBarcode(data, 'ean13'));
  }

  async function addByScan(data: string) {
    await renderApp({ url: '/shopping' });
    await pressControls('Escanear', 'Cámara');
    await scanBarcode(data);
    await fillField('Producto', 'Leche');
    await fillField('Precio por unidad', '2');
    await pressControls('Guardar');
  }

  it('adds one item for a code that stays in view', async () => {
    await addByScan('050000463916');

    for (let frameIndex = 0; frameIndex < 20; frameIndex++) {
      shiftDeviceClock(500);
      await scanBarcode('050000463916');
    }
    await pressControls('Atrás');

    await expectText('1 × 2 USD');
  });

  it('fills in the name and last price of a deleted item, in either form of its code', async () => {
    await addByScan('050000463916');
    await pressControls('Atrás', 'Editar Leche', 'Eliminar');
    await confirmDialog('Eliminar');
    await expectNoText('Leche');

    await pressControls('Escanear', 'Cámara');
    await scanBarcode('0050000463916');
    await pressControls('Atrás');

    await expectText('Leche');
    await expectText('1 × 2 USD');
  });

  it('does not remember an in-store label', async () => {
    await addByScan('2000000000015');
    shiftDeviceClock(5000);

    await scanBarcode('2000000000015');

    expect(screen.getByLabelText('Producto')).toHaveDisplayValue('');
  });

  it('unmounts the camera when the screen loses focus, and leaves it off', async () => {
    await renderApp({ url: '/scanner' });

    await pressControls('Cámara', 'Escribir el producto');
    expect(screen.queryByTestId('camera', { includeHiddenElements: true })).toBeNull();

    await pressControls('Atrás');
    await expectText('La cámara está apagada');
  });
});
