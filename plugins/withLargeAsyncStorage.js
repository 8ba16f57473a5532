const { withGradleProperties } = require('expo/config-plugins');

const SIZE_LIMIT = { type: 'property', key: 'AsyncStorage_db_size_in_MB', value: '512' };

/** Android caps AsyncStorage at 6 MB, which a busy book fills within two years. */
module.exports = (config) =>
  withGradleProperties(config, (gradle) => {
    gradle.modResults = [
      ...gradle.modResults.filter(({ key }) => key !== SIZE_LIMIT.key),
      SIZE_LIMIT,
    ];
    return gradle;
  });
