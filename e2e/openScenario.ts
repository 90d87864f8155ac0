import type { Browser, Page } from 'playwright-core';
import { TEST_LOGINS } from '../apps/server/dev/seed/testLogins';
import type { Scenario } from './scenario';
import type { DevEnvironment } from './startDevEnvironment';

const SETTLE_DELAY_MS = 500;

export interface Variant {
  theme: string;
  language: string;
  width: number;
  height: number;
}

/** Opens the preview in the state that `scenario` describes. The caller closes the page. */
export async function openScenario(
  browser: Browser,
  environment: DevEnvironment,
  scenario: Scenario,
  { theme, language, width, height }: Variant
): Promise<Page> {
  const settings = {
    onboarded: true,
    isRegionAutomatic: false,
    theme,
    language,
    ...scenario.settings,
  };
  const localStorage = Object.entries({ settings, ...scenario.stores }).map(([name, value]) => ({
    name,
    value: typeof value === 'string' ? value : JSON.stringify({ version: 1, value }),
  }));

  if (scenario.account)
    localStorage.push({ name: 'token', value: TEST_LOGINS[scenario.account].token });

  const page = await browser.newPage({
    viewport: { width, height },
    deviceScaleFactor: 2,
    locale: 'es-VE',
    storageState: { cookies: [], origins: [{ origin: environment.previewUrl, localStorage }] },
  });
  page.on('pageerror', (error) => console.error(`${scenario.name}: ${error.message}`));
  if (scenario.isOffline) await page.route(`${environment.apiUrl}/**`, (route) => route.abort());

  await page.goto(environment.previewUrl + scenario.path, { timeout: 0 });
  await page.getByTestId('screen').first().waitFor({ state: 'attached' });
  for (const runStep of scenario.steps ?? []) await runStep(page, environment);
  await page.getByRole('progressbar').first().waitFor({ state: 'hidden' });
  await page.waitForTimeout(SETTLE_DELAY_MS);
  return page;
}
