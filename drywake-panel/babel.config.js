module.exports = require('drywake-mobile/config/babel');
