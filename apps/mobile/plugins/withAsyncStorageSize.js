const { withGradleProperties } = require('expo/config-plugins');

const PROPERTY_KEY = 'AsyncStorage_db_size_in_MB';

/**
 * Raises Android's 6 MB AsyncStorage limit. An import holds two copies of the history at once.
 * @type {import('expo/config-plugins').ConfigPlugin}
 */
module.exports = function withAsyncStorageSize(config) {
  return withGradleProperties(config, (gradleConfig) => {
    gradleConfig.modResults = [
      ...gradleConfig.modResults.filter((item) => item.key !== PROPERTY_KEY),
      { type: 'property', key: PROPERTY_KEY, value: '100' },
    ];
    return gradleConfig;
  });
};
