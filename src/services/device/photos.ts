import * as Device from "expo-device";
import * as Picker from "expo-image-picker";
import { Platform } from "react-native";
import { limits } from "@picture-steps/core/limits";
import type { PhotoSource } from "../pictures";
import { shrinkImage } from "./shrink-image";

/** Picks that cannot be transparent. The rest stay PNG, since JPEG turns transparency black. */
const opaque = new Set<string>();

function urisOf({ assets }: Picker.ImagePickerResult): string[] {
  const picked = assets ?? [];
  for (const { uri, mimeType } of picked) {
    if (/(jpe?g|hei[cf])$/i.test(mimeType ?? uri)) opaque.add(uri);
  }
  return picked.map(({ uri }) => uri);
}

async function hasCamera(): Promise<boolean> {
  return Platform.OS === "android" ?
      Device.hasPlatformFeatureAsync("android.hardware.camera.any")
    : Device.isDevice;
}

export const photos: PhotoSource = {
  async cameraAccess() {
    if (!(await hasCamera())) return "none";
    const { granted, canAskAgain } = await Picker.getCameraPermissionsAsync();
    if (granted) return "allowed";
    // Android's status is also "denied" once an "only this time" has run out.
    return canAskAgain ? "ask" : "denied";
  },

  async takePhoto() {
    const { granted } = await Picker.requestCameraPermissionsAsync();
    if (!granted) return [];
    return urisOf(await Picker.launchCameraAsync({ mediaTypes: "images" }));
  },

  async pickPhotos(most) {
    const result = await Picker.launchImageLibraryAsync({
      mediaTypes: "images",
      allowsMultipleSelection: most > 1,
      selectionLimit: most,
      orderedSelection: true,
    });
    // Older Android pickers ignore the limit.
    return urisOf(result).slice(0, most);
  },

  async interruptedPick() {
    const result = await Picker.getPendingResultAsync();
    if (!result) return [];
    if ("code" in result) throw new Error(result.message);
    return urisOf(result);
  },

  async prepare(original) {
    const extension = opaque.has(original) ? "jpg" : "png";
    const { uri, width, height } = await shrinkImage(original, {
      side: limits.pictureSide,
      extension,
    });
    return { uri, width, height, extension };
  },
};
