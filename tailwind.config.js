const palette = require('./src/ui/palette.json');

const colorNames = Object.keys(palette.light);

function createColorVariables(colors) {
  return Object.fromEntries(colorNames.map((name) => [`--color-${name}`, colors[name]]));
}

/** @type {import('tailwindcss').Config} */
module.exports = {
  content: ['./src/**/*.{ts,tsx}'],
  presets: [require('nativewind/preset')],
  theme: {
    extend: {
      colors: {
        ...Object.fromEntries(colorNames.map((name) => [name, `var(--color-${name})`])),
        // Tailwind's base styles give an empty field this colour, whose default fails AA contrast.
        gray: { 400: 'var(--color-textMuted)' },
      },
      maxWidth: { content: '720px' },
    },
  },
  plugins: [
    ({ addBase }) =>
      addBase({
        ':root': createColorVariables(palette.light),
        '@media (prefers-color-scheme: dark)': { ':root': createColorVariables(palette.dark) },
      }),
  ],
};
