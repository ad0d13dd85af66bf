const { withEntitlementsPlist } = require("expo/config-plugins");

// Local notifications need no push entitlement. Plugins apply last to first, so list this before expo-notifications.
module.exports = (config) =>
  withEntitlementsPlist(config, (mod) => {
    delete mod.modResults["aps-environment"];
    return mod;
  });
