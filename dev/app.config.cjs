module.exports = { ...require('drywake-mobile/config/app'), platforms: ['android', 'web'] };
