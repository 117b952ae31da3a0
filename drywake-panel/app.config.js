const { name, version, web } = require('drywake-mobile/config/app');

module.exports = {
  name,
  slug: 'drywake-panel',
  version,
  platforms: ['web'],
  web,
  experiments: { baseUrl: '/panel' },
  plugins: [['expo-router', { sitemap: false }]],
};
