const { withGradleProperties } = require('expo/config-plugins');

const key = 'AsyncStorage_db_size_in_MB';

/** AsyncStorage holds 6 MB unless told otherwise, which is about ten hours of strokes. */
module.exports = (config) =>
  withGradleProperties(config, (mod) => {
    mod.modResults = [
      ...mod.modResults.filter((item) => item.key !== key),
      { type: 'property', key, value: '4096' },
    ];
    return mod;
  });
