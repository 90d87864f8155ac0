import { parseArgs } from 'node:util';
import { launchChromium } from '../scripts/launchChromium';
import { openScenario } from './openScenario';
import { SCENARIOS } from './scenarios';
import { startDevEnvironment } from './startDevEnvironment';

const { only, language, size } = parseArgs({
  options: {
    only: { type: 'string', default: '' },
    language: { type: 'string', default: 'es' },
    size: { type: 'string', default: '390x844' },
  },
}).values;
const [width = 0, height = 0] = size.split('x').map(Number);
const outputDirectory = `screenshots/${language}-${size}`;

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
