const { palette } = require('./lib/theme/palette');

const UNUSED = [
  'backdropFilter',
  'borderSpacing',
  'boxShadow',
  'contain',
  'filter',
  'fontVariantNumeric',
  'gradientColorStops',
  'ringWidth',
  'scrollSnapType',
  'transform',
];

module.exports = {
  content: ['./{components,lib}/**/*.tsx'],
  presets: [require('nativewind/preset')],
  darkMode: 'class',
  // Each of these, used or not, sets variables on every element, which a browser then works out.
  corePlugins: Object.fromEntries(UNUSED.map((name) => [name, false])),
  theme: {
    colors: { transparent: 'transparent', ...palette },
    fontFamily: { plain: ['PlexRegular'], strong: ['PlexSemiBold'] },
    fontSize: {
      small: ['15px', '20px'],
      body: ['17px', '24px'],
      lead: ['20px', '28px'],
      title: ['26px', '34px'],
      figure: ['40px', '48px'],
      hero: ['52px', '60px'],
    },
  },
};
