import {
  AndroidConfig,
  withAndroidManifest,
  type ConfigPlugin,
} from "expo/config-plugins";
import { union } from "es-toolkit";

/**
 * Keeps the activity through a change of text size, since expo-speech shuts down for good with it.
 * `density` is left out, because React Native would not tell JavaScript the new dimensions.
 */
const withTextSizeChanges: ConfigPlugin = (config) =>
  withAndroidManifest(config, (android) => {
    const { $ } = AndroidConfig.Manifest.getMainActivityOrThrow(
      android.modResults
    );
    const handled = $["android:configChanges"]?.split("|") ?? [];
    $["android:configChanges"] = union(handled, ["fontScale"]).join("|");
    return android;
  });

export default withTextSizeChanges;
