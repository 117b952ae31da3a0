module.exports = require('./shared-metro.config.cjs')(__dirname);
