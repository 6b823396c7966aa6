import { AndroidConfig, type InfoPlist } from "expo/config-plugins";

type NativeFiles = {
  ios: { infoPlist: InfoPlist; entitlements: object };
  android: {
    manifest: AndroidConfig.Manifest.AndroidManifest;
    strings: AndroidConfig.Resources.ResourceXML;
  };
};

const launcherName = "Picture Steps";
const schemes = ["picturesteps", "com.picturestepbystep.app"];

/** What the app asks of a phone. Libraries' own Android manifests add to it: see docs/phone.md. */
export const intended = {
  ios: {
    launcherName,
    schemes,
    permissions: [
      "NSCameraUsageDescription",
      "NSPhotoLibraryAddUsageDescription",
      "NSPhotoLibraryUsageDescription",
    ],
    backgroundModes: ["fetch", "processing"],
    entitlements: {
      "com.apple.developer.usernotifications.time-sensitive": true,
    },
  },
  android: {
    launcherName,
    schemes,
    permissions: {
      INTERNET: "always",
      MODIFY_AUDIO_SETTINGS: "always",
      USE_EXACT_ALARM: "always",
      VIBRATE: "always",
      READ_EXTERNAL_STORAGE: "up to API 32",
      SCHEDULE_EXACT_ALARM: "up to API 32",
      WRITE_EXTERNAL_STORAGE: "up to API 32",
      READ_MEDIA_VISUAL_USER_SELECTED: "blocked",
      RECORD_AUDIO: "blocked",
      SYSTEM_ALERT_WINDOW: "blocked",
    },
    services: [],
    allowBackup: "false",
  },
};

function reachOf(permission: Record<string, string | undefined>): string {
  if (permission["tools:node"] === "remove") return "blocked";
  const last = permission["android:maxSdkVersion"];
  return last ? `up to API ${last}` : "always";
}

/** Reduces the generated native files to the shape of `intended`. */
export function summarise({ ios, android }: NativeFiles): object {
  const { infoPlist, entitlements } = ios;
  const { manifest, strings } = android;
  const application =
    AndroidConfig.Manifest.getMainApplicationOrThrow(manifest);
  return {
    ios: {
      launcherName: infoPlist.CFBundleDisplayName,
      schemes: infoPlist.CFBundleURLTypes?.flatMap(
        (type) => type.CFBundleURLSchemes
      ),
      permissions: Object.keys(infoPlist)
        .filter((key) => key.endsWith("UsageDescription"))
        .sort(),
      backgroundModes: infoPlist.UIBackgroundModes,
      entitlements,
    },
    android: {
      launcherName: strings.resources.string?.find(
        ({ $ }) => $.name === "app_name"
      )?._,
      schemes: AndroidConfig.Scheme.getSchemesFromManifest(manifest),
      permissions: Object.fromEntries(
        (manifest.manifest["uses-permission"] ?? []).map(({ $ }) => [
          $["android:name"].replace("android.permission.", ""),
          reachOf($),
        ])
      ),
      services: application.service ?? [],
      allowBackup: application.$["android:allowBackup"],
    },
  };
}
