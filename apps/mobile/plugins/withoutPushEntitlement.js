const { withEntitlementsPlist } = require('expo/config-plugins');

/**
 * Removes the push entitlement that expo-notifications adds, since reminders are local.
 * Mods run in reverse order, so this plugin is listed before expo-notifications.
 * @type {import('expo/config-plugins').ConfigPlugin}
 */
module.exports = function withoutPushEntitlement(config) {
  return withEntitlementsPlist(config, (entitlementsConfig) => {
    delete entitlementsConfig.modResults['aps-environment'];
    return entitlementsConfig;
  });
};
