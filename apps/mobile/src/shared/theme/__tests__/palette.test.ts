import palette from '../palette.json';

function getLuminance(hex: string) {
  const [red, green, blue] = hex.match(/\w\w/g).map((pair) => {
    const channel = parseInt(pair, 16) / 255;
    return channel <= 0.04045 ? channel / 12.92 : ((channel + 0.055) / 1.055) ** 2.4;
  });
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

const TONES = ['accent', 'info', 'warning', 'danger'];
const TEXT_PAIRS = [
  ['on-primary', 'primary'],
  ...['canvas', 'card', 'control'].flatMap((background) =>
    ['content', 'content-secondary', ...TONES].map((text) => [text, background])
  ),
  ...TONES.flatMap((tone) => [tone, 'content-secondary'].map((text) => [text, `${tone}-muted`])),
];

it.each(['light', 'dark'])('gives all text a contrast of at least 4.5 in the %s theme', (theme) => {
  const failingPairs = TEXT_PAIRS.filter((pair) => {
    const luminances = pair.map((token) => getLuminance(palette[theme][token]) + 0.05);
    return Math.max(...luminances) / Math.min(...luminances) < 4.5;
  });

  expect(failingPairs).toEqual([]);
});
