import { readFile } from 'node:fs/promises';
import {
  CLUSTER_COLOR,
  getClusterLabel,
  MARKER_OUTLINE_COLOR,
  MARKER_SIZE,
  STATUS_MARKER_STYLES,
} from '../apps/mobile/src/shared/map/markerStyles';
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

function addMarker(name: string, color: string, content: string): void {
  const circle = `<circle cx="18" cy="18" r="17" fill="${color}" stroke="${MARKER_OUTLINE_COLOR}" stroke-width="2" />`;
  images.push({
    fileName: `markers/${name}.png`,
    size: MARKER_SIZE * 3,
    svg: `<svg viewBox="0 0 36 36">${circle}${content}</svg>`,
    scale: 1,
  });
}

for (const [status, { color, glyphPath }] of Object.entries(STATUS_MARKER_STYLES)) {
  addMarker(
    status,
    color,
    `<path d="${glyphPath}" fill="none" stroke="${MARKER_OUTLINE_COLOR}" stroke-width="3" stroke-linecap="round" stroke-linejoin="round" />`
  );
}
for (const label of new Set(Array.from({ length: 99 }, (_, index) => getClusterLabel(index + 2)))) {
  addMarker(
    `cluster_${parseInt(label, 10)}`,
    CLUSTER_COLOR,
    `<text x="18" y="22.5" text-anchor="middle" style="font: bold 13px Roboto, sans-serif" fill="${MARKER_OUTLINE_COLOR}">${label}</text>`
  );
}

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
