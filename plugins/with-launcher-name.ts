import {
  AndroidConfig,
  withInfoPlist,
  withStringsXml,
  type ConfigPlugin,
} from "expo/config-plugins";

/** Launchers cut the app's full name short. */
const withLauncherName: ConfigPlugin<string> = (config, name) => {
  const namedOnIos = withInfoPlist(config, (plist) => {
    plist.modResults.CFBundleDisplayName = name;
    return plist;
  });
  return withStringsXml(namedOnIos, (strings) => {
    strings.modResults = AndroidConfig.Strings.setStringItem(
      [{ $: { name: "app_name" }, _: name }],
      strings.modResults
    );
    return strings;
  });
};

export default withLauncherName;
