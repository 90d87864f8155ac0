const path = require('node:path');
const palette = require('./src/shared/theme/palette.json');

function buildVariables(colors) {
  return Object.fromEntries(
    Object.entries(colors).map(([token, hex]) => [`--color-${token}`, hex])
  );
}

/** @type {import('tailwindcss').Config} */
module.exports = {
  content: ['src/**/*.{ts,tsx}', 'dev/preview/*.tsx'].map((glob) => path.join(__dirname, glob)),
  presets: [require('nativewind/preset')],
  darkMode: 'class',
  theme: {
    colors: {
      transparent: 'transparent',
      ...Object.fromEntries(
        Object.keys(palette.light).map((token) => [token, `var(--color-${token})`])
      ),
    },
    // No line heights: a fixed one clips text at large system font sizes.
    fontSize: require('./src/shared/theme/fontSizes.json'),
    extend: { fontFamily: { mono: 'IBMPlexMono_600SemiBold' } },
  },
  plugins: [
    ({ addBase }) =>
      addBase({
        ':root': buildVariables(palette.light),
        '.dark:root': buildVariables(palette.dark),
      }),
  ],
};
