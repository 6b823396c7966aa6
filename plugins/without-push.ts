import { withEntitlementsPlist, type ConfigPlugin } from "expo/config-plugins";

/** expo-notifications always asks for Apple's push service, which local reminders do not use. */
const withoutPush: ConfigPlugin = (config) =>
  withEntitlementsPlist(config, (entitlements) => {
    delete entitlements.modResults["aps-environment"];
    return entitlements;
  });

export default withoutPush;
