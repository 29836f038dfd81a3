const { AndroidConfig, withAndroidManifest } = require('expo/config-plugins');

const ATTRIBUTE_NAME = 'android:configChanges';
const ADDED_CHANGES = ['fontScale', 'locale', 'layoutDirection'];

/**
 * Stops Android from recreating the activity when the font size or language changes. expo-speech
 * shuts its engine down with the activity and starts no other until the process restarts.
 * @type {import('expo/config-plugins').ConfigPlugin}
 */
module.exports = function withConfigChanges(config) {
  return withAndroidManifest(config, (manifestConfig) => {
    const attributes = AndroidConfig.Manifest.getMainActivityOrThrow(manifestConfig.modResults).$;
    const changes = new Set([...attributes[ATTRIBUTE_NAME].split('|'), ...ADDED_CHANGES]);
    attributes[ATTRIBUTE_NAME] = [...changes].join('|');
    return manifestConfig;
  });
};
