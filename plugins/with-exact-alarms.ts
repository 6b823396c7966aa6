import { withAndroidManifest, type ConfigPlugin } from "expo/config-plugins";
import { unionBy } from "es-toolkit";

// Each is granted at install: the first from Android 13, the second on Android 12.
const permissions = [
  { $: { "android:name": "android.permission.USE_EXACT_ALARM" } },
  {
    $: {
      "android:name": "android.permission.SCHEDULE_EXACT_ALARM",
      "android:maxSdkVersion": "32",
    },
  },
];

/** Without these, expo-notifications silently falls back to alarms that may ring late. */
const withExactAlarms: ConfigPlugin = (config) =>
  withAndroidManifest(config, (android) => {
    const { manifest } = android.modResults;
    manifest["uses-permission"] = unionBy(
      permissions,
      manifest["uses-permission"] ?? [],
      ({ $ }) => $["android:name"]
    );
    return android;
  });

export default withExactAlarms;
