const { withEntitlementsPlist } = require('expo/config-plugins');

/**
 * expo-widgets adds the push entitlement even with push disabled. List this
 * plugin before it: mods run in the reverse order of their plugins.
 */
module.exports = (config) =>
  withEntitlementsPlist(config, (entitlements) => {
    delete entitlements.modResults['aps-environment'];
    return entitlements;
  });
