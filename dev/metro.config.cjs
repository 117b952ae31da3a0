module.exports = require('drywake-mobile/config/shared-metro')(__dirname);
