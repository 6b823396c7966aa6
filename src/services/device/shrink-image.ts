import {
  ImageManipulator,
  SaveFormat,
  type ImageRef,
  type ImageResult,
} from "expo-image-manipulator";
import { limits } from "@picture-steps/core/limits";
import type { PreparedPhoto } from "../pictures";

type Target = {
  side: number;
  extension: PreparedPhoto["extension"];
  base64?: boolean;
};

/** Writes an upright copy to the cache. Only pixels are written, so a photo's location goes. */
export async function shrinkImage(
  uri: string,
  { side, extension, base64 = false }: Target
): Promise<ImageResult> {
  const context = ImageManipulator.manipulate(uri);
  let original: ImageRef | undefined;
  let shrunk: ImageRef | undefined;
  try {
    original = await context.renderAsync();
    const { width, height } = original;
    const scale = side / Math.max(width, height);
    if (scale < 1) {
      // Left to itself, `resize` can make the shorter side a fraction, or nothing.
      context.resize({
        width: Math.max(Math.round(width * scale), 1),
        height: Math.max(Math.round(height * scale), 1),
      });
      shrunk = await context.renderAsync();
    }
    return await (shrunk ?? original).saveAsync({
      format: extension === "png" ? SaveFormat.PNG : SaveFormat.JPEG,
      compress: limits.pictureQuality,
      base64,
    });
  } finally {
    shrunk?.release();
    original?.release();
    context.release();
  }
}
