import type { Page } from 'playwright-core';
import type { DevEnvironment } from './startDevEnvironment';

/** One screenshot. A label is given in Spanish and English, as a pattern such as `Copiar|Copy`. */
export interface Scenario {
  name: string;
  path: string;
  settings?: object;
  /** Persisted store values by key. A string is stored as is. */
  stores?: Record<string, unknown>;
  /** The seeded account that is signed in. */
  account?: 'driver' | 'operator';
  isOffline?: boolean;
  steps?: Step[];
}

export type Step = (page: Page, environment: DevEnvironment) => Promise<unknown>;

export function pressControl(labelPattern: string): Step {
  return (page) =>
    page
      .getByLabel(new RegExp(`^(${labelPattern})$`))
      .filter({ visible: true })
      .last()
      .click();
}

export function pressText(text: string): Step {
  return (page) => page.getByText(new RegExp(text)).filter({ visible: true }).last().click();
}

export function fillField(labelPattern: string, text: string): Step {
  return async (page) => {
    const field = page
      .getByLabel(new RegExp(`^(${labelPattern})`))
      .and(page.locator('input, textarea'))
      .last();
    await field.fill(text);
    await field.blur();
  };
}

export function pressKeys(digits: string): Step[] {
  return [...digits].map(pressControl);
}

export function scrollToText(text: string): Step {
  return (page) => page.getByText(new RegExp(text)).last().scrollIntoViewIfNeeded();
}
