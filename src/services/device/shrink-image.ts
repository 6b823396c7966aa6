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
    // `resize` also enlarges, and stretches when it is given both sides.
    if (Math.max(width, height) > side) {
      context.resize(width >= height ? { width: side } : { height: side });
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
