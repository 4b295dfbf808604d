const { version } = require('../package.json');

module.exports = {
  name: 'Evenhush preview',
  slug: 'evenhush-preview',
  version,
  platforms: ['web'],
  userInterfaceStyle: 'dark',
  web: { bundler: 'metro', output: 'single' },
};
