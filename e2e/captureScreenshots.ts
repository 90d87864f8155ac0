import { parseArgs } from 'node:util';
import type { Page } from 'playwright-core';
import fontSizes from '../apps/mobile/src/shared/theme/fontSizes.json';
import { launchChromium } from '../scripts/launchChromium';
import { openScenario } from './openScenario';
import { SCENARIOS } from './scenarios';
import { startDevEnvironment } from './startDevEnvironment';

const {
  only,
  language,
  size,
  'font-scale': fontScaleText,
} = parseArgs({
  options: {
    only: { type: 'string', default: '' },
    language: { type: 'string', default: 'es' },
    size: { type: 'string', default: '390x844' },
    'font-scale': { type: 'string', default: '1' },
  },
}).values;
const [width = 0, height = 0] = size.split('x').map(Number);
const outputDirectory = `screenshots/${language}-${size}-${fontScaleText}`;

/** Imitates the phone's font size setting, which a browser does not have. */
async function scaleFonts(page: Page, fontScale: number): Promise<void> {
  const rules = Object.entries(fontSizes).map(
    ([name, fontSize]) => `.text-${name} { font-size: calc(${fontSize} * ${fontScale}) !important }`
  );
  await page.addStyleTag({ content: rules.join('\n') });
}

const browser = await launchChromium();
const environment = await startDevEnvironment();
try {
  for (const scenario of SCENARIOS.filter(({ name }) => new RegExp(only).test(name))) {
    await Promise.all(
      ['light', 'dark'].map(async (theme) => {
        const page = await openScenario(browser, environment, scenario, {
          theme,
          language,
          width,
          height,
        });
        await scaleFonts(page, Number(fontScaleText));
        await page.screenshot({ path: `${outputDirectory}/${scenario.name}-${theme}.png` });
        await page.close();
      })
    );
  }
  console.log(`Screenshots are in ${outputDirectory}`);
} finally {
  await browser.close();
  await environment.stop();
}
