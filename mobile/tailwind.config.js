const { palette } = require('./lib/theme/palette');

module.exports = {
  content: ['./{components,lib}/**/*.tsx'],
  presets: [require('nativewind/preset')],
  darkMode: 'class',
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
