const path = require('node:path');
const palette = require('./src/constants/palette.json');

const channelsOf = (hex) =>
  hex
    .match(/\w\w/g)
    .map((pair) => parseInt(pair, 16))
    .join(' ');
const variablesOf = (scheme) =>
  Object.fromEntries(Object.entries(scheme).map(([name, hex]) => [`--${name}`, channelsOf(hex)]));

/** @type {import('tailwindcss').Config} */
module.exports = {
  content: [path.join(__dirname, 'src/**/*.{ts,tsx}')],
  presets: [require('nativewind/preset')],
  // The variables below follow the system, so no class has a `dark:` form.
  darkMode: 'class',
  theme: {
    colors: Object.fromEntries(
      Object.keys(palette.light).map((name) => [name, `rgb(var(--${name}) / <alpha-value>)`]),
    ),
    fontFamily: { regular: ['Lato_400Regular'], strong: ['Lato_700Bold'] },
    borderRadius: { sm: '6px', md: '10px', lg: '14px', xl: '20px', full: '9999px' },
  },
  plugins: [
    ({ addBase }) =>
      addBase({
        ':root': variablesOf(palette.light),
        '@media (prefers-color-scheme: dark)': { ':root': variablesOf(palette.dark) },
      }),
  ],
};
