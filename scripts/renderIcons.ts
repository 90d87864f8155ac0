import { readFile } from 'node:fs/promises';
import palette from '../apps/mobile/src/shared/theme/palette.json';
import { launchChromium } from './launchChromium';

const ASSETS_DIRECTORY = 'apps/mobile/assets';
// Android keeps only the alpha channel of notification and themed icons.
const MONOCHROME_CSS = '.color-only { display: none } .coin { fill: white }';

interface IconImage {
  fileName: string;
  size: number;
  svg: string;
  /** The fraction of the image that the drawing fills. */
  scale: number;
  css?: string;
}

const svg = await readFile(`${ASSETS_DIRECTORY}/coin.svg`, 'utf8');
const images: IconImage[] = [
  {
    fileName: 'icon.png',
    size: 1024,
    svg,
    scale: 0.7,
    css: `body { background: ${palette.light.primary} }`,
  },
  { fileName: 'adaptive-icon.png', size: 1024, svg, scale: 0.5 },
  { fileName: 'monochrome-icon.png', size: 1024, svg, scale: 0.5, css: MONOCHROME_CSS },
  { fileName: 'notification-icon.png', size: 96, svg, scale: 1, css: MONOCHROME_CSS },
  { fileName: 'coin.png', size: 512, svg, scale: 1 },
];

const browser = await launchChromium();
const page = await browser.newPage();
for (const image of images) {
  await page.setViewportSize({ width: image.size, height: image.size });
  await page.setContent(`<style>
    body { margin: 0; height: 100vh; display: grid; place-items: center }
    svg { width: ${image.scale * 100}vw } ${image.css ?? ''}
  </style>${image.svg}`);
  await page.screenshot({ path: `${ASSETS_DIRECTORY}/${image.fileName}`, omitBackground: true });
}
await browser.close();
