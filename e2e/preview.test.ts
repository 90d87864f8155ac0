import jsQR from 'jsqr';
import { PNG } from 'pngjs';
import { afterAll, describe, expect, it } from 'vitest';
import { launchChromium } from '../scripts/launchChromium';
import { openScenario } from './openScenario';
import { startDevEnvironment } from './startDevEnvironment';

const browser = await launchChromium();
const environment = await startDevEnvironment();

afterAll(async () => {
  await browser.close();
  await environment.stop();
});

it('takes a new user from the setup assistant to a conversion', async () => {
  const page = await browser.newPage({ locale: 'es-VE' });
  await page.goto(`${environment.previewUrl}/?permission=undetermined`, { timeout: 0 });

  for (const name of [
    'Continuar',
    'Continuar',
    'Continuar',
    'Ahora no',
    'Dólar BCV',
    'Convertir',
  ]) {
    await page.getByRole('button', { name }).click();
  }
  await page.getByRole('button', { name: '7', exact: true }).click();

  await expect.poll(() => page.getByLabel('Resultado').textContent()).toMatch(/^[\d.]+,\d\d$/);
});

it('serves the development bundle for a phone', async () => {
  const response = await fetch(
    `${environment.metroUrl}/apps/mobile/dev/index.bundle?platform=android`
  );

  expect(await response.text()).toContain('createDevelopmentConfig');
});

describe.each(['light', 'dark'])('in the %s theme', (theme) => {
  it.each([
    ['/share', 'https://morocota.example/app'],
    ['/support', 'SAMPLE-ADDRESS-DO-NOT-SEND-FUNDS-01'],
  ])('a decoder reads the QR code in a screenshot of %s', async (path, expectedText) => {
    const page = await openScenario(
      browser,
      environment,
      { name: path, path },
      { theme, language: 'es', width: 390, height: 844 }
    );

    const { data, width, height } = PNG.sync.read(await page.screenshot());

    expect(jsQR(new Uint8ClampedArray(data), width, height)?.data).toBe(expectedText);
  });
});
