import { screen } from '@testing-library/react-native';
import { setStringAsync } from 'expo-clipboard';
import {
  expectClipboard,
  expectLabel,
  expectText,
  fillField,
  pressControls,
  pressKeys,
  renderApp,
  restartApp,
  runFixture,
  setUpApp,
} from '../../../../../test/support';

setUpApp();
beforeEach(() => runFixture('storeExampleRates'));

async function renderCalculator(keys = '') {
  await renderApp({ url: '/calculator' });
  await pressKeys(keys);
}

it('evaluates multiplication before addition', async () => {
  await renderCalculator('2+3*4');

  await expectLabel('Resultado: 560,00 Bs');
});

it('shows a message for a result of zero or less', async () => {
  await renderCalculator('2-3');

  await expectText('El monto debe ser mayor que cero');
});

it('groups digits as they are typed', async () => {
  await renderCalculator('1234,5');

  await expectLabel('Monto: 1.234,5');
});

it('names the rate and its value date', async () => {
  await renderCalculator();

  await expectText('1 USD = 40,00 Bs · BCV, viernes 8');
});

it('swaps the currencies', async () => {
  await renderCalculator('100');

  await pressControls('Intercambiar monedas');

  await expectLabel('Resultado: 2,50 USD');
});

it('hides the basis toggle where the basis cancels', async () => {
  await renderCalculator();

  await pressControls('Moneda de destino: VES', 'COP');

  expect(screen.queryByRole('radio', { name: 'P2P' })).toBeNull();
});

it('explains a missing P2P rate', async () => {
  await runFixture('deleteP2pSamples');
  await renderCalculator();

  await pressControls('P2P');

  await expectText(/No tenemos la tasa P2P/);
});

it.each([
  ['2027-01-07', 'Anterior · jueves 7', 'jueves 7'],
  ['2027-01-11', 'Próxima · lunes 11', 'lunes 11'],
])('converts at the rate of %s in one tap, and says so', async (valueDate, chipLabel, dateText) => {
  await runFixture('storeOfficialRates', valueDate, { USD_OFF: '42' });
  await renderCalculator('10');

  await pressControls(chipLabel);

  await expectLabel('Resultado: 420,00 Bs');
  await expectText(`Usando la tasa del ${dateText}, no la de hoy.`);
});

it('lists both dollars in cross-rate mode', async () => {
  await renderCalculator('200');

  await pressControls('Intercambiar monedas', 'Ver todas las monedas');

  await expectLabel('USD Oficial: 5,00');
  await expectLabel('USD P2P: 4,00');
});

it('copies the result without grouping', async () => {
  await renderCalculator('300');

  await pressControls('Copiar');

  await expectClipboard('12000,00');
});

it('pastes an amount from a chat message', async () => {
  await setStringAsync('Bs. 1.234,56');
  await renderCalculator();

  await pressControls('Pegar');

  await expectLabel('Monto: 1.234,56');
});

it('keeps the amount when the pasted text is not a number', async () => {
  await setStringAsync('1.2.3');
  await renderCalculator('5');

  await pressControls('Pegar');

  await expectText(/Escribe solo el número/);
  await expectLabel('Monto: 5');
});

it('remembers the pair and the basis after a restart', async () => {
  await renderCalculator();
  await pressControls('Moneda de origen: USD', 'EUR', 'P2P');

  await restartApp('/calculator');

  await expectText('1 EUR = 55,00 Bs · P2P estimado');
});

describe('with a past date', () => {
  beforeEach(async () => {
    await runFixture('storeOfficialRates', '2026-12-01', { USD_OFF: '36.5' });
    await renderCalculator('10');
    await pressControls('Otra fecha');
    await fillField('Buscar', '01/12/2026');
    await pressControls('1 dic 2026');
  });

  it("converts at that date's rate, and says that it is not today's", async () => {
    await expectLabel('Resultado: 365,00 Bs');
    await expectText('Usando la tasa del 1 dic 2026, no la de hoy.');
  });

  it("returns to today's rate in one tap", async () => {
    await pressControls('Volver a la de hoy');

    await expectLabel('Resultado: 400,00 Bs');
  });

  it("does not use today's P2P rate for a day without one", async () => {
    await pressControls('P2P');

    await expectText(/No tenemos la tasa P2P/);
  });
});
