const path = require('node:path');

const palettes = require('./src/constants/colors.json');

// ThemeScope sets one CSS variable per colour token.
const tokenColors = Object.keys(palettes.light).map((token) => [token, `var(--${token})`]);

module.exports = {
  content: [path.join(__dirname, '{app,src}/**/*.js')],
  presets: [require('nativewind/preset')],
  darkMode: 'class',
  theme: {
    colors: { transparent: 'transparent', ...Object.fromEntries(tokenColors) },
    extend: { borderRadius: { tail: '6px', card: '20px', sheet: '28px' } },
  },
};
