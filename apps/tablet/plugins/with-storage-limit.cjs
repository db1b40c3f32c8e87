const { withGradleProperties } = require('expo/config-plugins');

const PROPERTY_NAME = 'AsyncStorage_db_size_in_MB';
const STORAGE_LIMIT_MB = 512;

/** Raises AsyncStorage's total limit on Android. The default of 6 MB is less than a large company's cache. */
module.exports = function withStorageLimit(config) {
  return withGradleProperties(config, (gradleConfig) => ({
    ...gradleConfig,
    modResults: [
      ...gradleConfig.modResults.filter(({ key }) => key !== PROPERTY_NAME),
      { type: 'property', key: PROPERTY_NAME, value: String(STORAGE_LIMIT_MB) },
    ],
  }));
};
