// Lets Expo load the TypeScript files that this one names.
import "tsx/cjs";
import type { ExpoConfig } from "expo/config";
import { version } from "./package.json";
import { palettes } from "./src/constants/theme";
import { readApiUrl } from "./src/services/device/api-url";

const APPLICATION_ID = "com.picturestepbystep.app";

const { light, dark } = palettes;

const cameraPermission = "The camera takes pictures for your events and steps.";
const photosPermission =
  "The app keeps community photos in an album of its own. It needs full access to make that album.";

const config: ExpoConfig = {
  name: "Picture Step By Step",
  slug: "picture-step-by-step",
  version,
  platforms: ["ios", "android"],
  scheme: "picturesteps",
  orientation: "default",
  userInterfaceStyle: "automatic",
  icon: "./src/assets/icon.png",
  ios: {
    bundleIdentifier: APPLICATION_ID,
    buildNumber: "1",
    supportsTablet: true,
    config: { usesNonExemptEncryption: false },
    entitlements: {
      // Lets reminders through a Focus.
      "com.apple.developer.usernotifications.time-sensitive": true,
    },
  },
  android: {
    package: APPLICATION_ID,
    versionCode: 1,
    // Google sign-in returns to this scheme, which iOS registers by itself.
    scheme: APPLICATION_ID,
    // A backup would restore reminders without the events they belong to.
    allowBackup: false,
    adaptiveIcon: {
      foregroundImage: "./src/assets/adaptive-icon.png",
      monochromeImage: "./src/assets/monochrome-icon.png",
      backgroundColor: light.amber,
    },
    blockedPermissions: [
      "android.permission.READ_MEDIA_VISUAL_USER_SELECTED",
      "android.permission.SYSTEM_ALERT_WINDOW",
    ],
  },
  plugins: [
    // Plugins take effect from last to first, and this one must have the last word.
    "./plugins/without-push.ts",
    "./plugins/with-exact-alarms.ts",
    "./plugins/with-optional-camera.ts",
    "./plugins/with-text-size-changes.ts",
    ["./plugins/with-launcher-name.ts", "Picture Steps"],
    [
      "expo-audio",
      {
        microphonePermission: false,
        recordAudioAndroid: false,
        enableBackgroundPlayback: false,
      },
    ],
    "expo-background-task",
    [
      "expo-image-picker",
      { cameraPermission, photosPermission, microphonePermission: false },
    ],
    // The app's own words are English, so its layout is never mirrored.
    ["expo-localization", { supportsRTL: false }],
    [
      "expo-media-library",
      {
        photosPermission,
        savePhotosPermission: "The app saves community photos to your gallery.",
        preventAutomaticLimitedAccessAlert: true,
        granularPermissions: [],
      },
    ],
    [
      "expo-notifications",
      { icon: "./src/assets/notification-icon.png", color: light.blue },
    ],
    ["expo-secure-store", { faceIDPermission: false }],
    [
      "expo-splash-screen",
      {
        image: "./src/assets/splash-light.png",
        // Android crops to a circle 192 wide.
        imageWidth: 132,
        backgroundColor: light.page,
        dark: {
          image: "./src/assets/splash-dark.png",
          backgroundColor: dark.page,
        },
      },
    ],
  ],
};

export default function appConfig(): ExpoConfig {
  // A release without its server's address fails here, not on someone's phone.
  if (process.env.NODE_ENV === "production") readApiUrl();
  return config;
}
