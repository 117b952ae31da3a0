const { name, userInterfaceStyle, version, web } = require('drywake-mobile/config/app');

module.exports = {
  name,
  slug: 'drywake-panel',
  version,
  platforms: ['web'],
  userInterfaceStyle,
  web,
  experiments: { baseUrl: '/panel' },
  plugins: [['expo-router', { sitemap: false }]],
};
