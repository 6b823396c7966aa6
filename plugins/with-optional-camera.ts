import {
  withAndroidManifest,
  type AndroidConfig,
  type ConfigPlugin,
} from "expo/config-plugins";
import { unionBy } from "es-toolkit";

type Manifest = AndroidConfig.Manifest.AndroidManifest["manifest"];

const features: NonNullable<Manifest["uses-feature"]> = [
  "android.hardware.camera",
  "android.hardware.camera.autofocus",
].map((name) => ({
  $: { "android:name": name, "android:required": "false" },
}));

/** The camera permission alone makes Google Play hide the app from tablets without one. */
const withOptionalCamera: ConfigPlugin = (config) =>
  withAndroidManifest(config, (android) => {
    const { manifest } = android.modResults;
    manifest["uses-feature"] = unionBy(
      features,
      manifest["uses-feature"] ?? [],
      ({ $ }) => $["android:name"]
    );
    return android;
  });

export default withOptionalCamera;
