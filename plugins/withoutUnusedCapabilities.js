const { withEntitlementsPlist, withInfoPlist } = require('expo/config-plugins');

/**
 * Removes push notifications and background fetch, which expo-notifications and expo-task-manager
 * always add on iOS. List it first: the plugin that is listed first edits a file last.
 */
module.exports = function withoutUnusedCapabilities(config) {
  const configWithoutPush = withEntitlementsPlist(config, (entitlementsConfig) => {
    delete entitlementsConfig.modResults['aps-environment'];
    return entitlementsConfig;
  });
  return withInfoPlist(configWithoutPush, (plistConfig) => {
    const plist = plistConfig.modResults;
    plist.UIBackgroundModes = plist.UIBackgroundModes?.filter((mode) => mode !== 'fetch');
    return plistConfig;
  });
};
