import { limits } from "@picture-steps/core/limits";
import { fileTypeFromBuffer } from "file-type";
import sharp, { type JpegOptions, type Sharp } from "sharp";
import { ApiError } from "../errors";

/** Upright, on white, in sRGB and without metadata. */
export type Jpeg = { bytes: Buffer; width: number; height: number };

const photoType = /^image\/(jpeg|a?png|webp)$/;
const heicType = /^image\/hei[cf]/;

/** Scaling holds whole rows, so a thin strip within the pixel limit could take gigabytes. */
const LONGEST_SIDE = 30_000;

/** About the width of a large phone's screen. */
const DRAWING_SIDE = 1200;

// No picture is converted twice, so the cache would only hold memory.
sharp.cache(false);

function refuseDamaged(): never {
  throw new ApiError(
    "unreadable_picture",
    "This picture is damaged or incomplete"
  );
}

async function encode(image: Sharp, options?: JpegOptions): Promise<Jpeg> {
  const { data, info } = await image
    .flatten({ background: "white" })
    .jpeg({ quality: limits.pictureQuality * 100, ...options })
    .toBuffer({ resolveWithObject: true })
    .catch(refuseDamaged);
  return { bytes: data, width: info.width, height: info.height };
}

/** Looks at the first bytes only, so that no other format's decoder sees an upload. */
async function assertPhoto(file: Buffer): Promise<void> {
  const type =
    (await fileTypeFromBuffer(file).catch(refuseDamaged))?.mime ?? "";
  if (photoType.test(type)) return;
  throw new ApiError(
    "unreadable_picture",
    heicType.test(type) ?
      "HEIC pictures cannot be read. Save it as a JPEG first"
    : "This file is not a JPEG, PNG or WebP picture"
  );
}

export async function convertPhoto(file: Buffer): Promise<Jpeg> {
  await assertPhoto(file);
  const image = sharp(file, {
    autoOrient: true,
    // Some cameras write sound JPEGs that draw warnings.
    failOn: "error",
    // Checked below, where the refusal can name the limit.
    limitInputPixels: false,
  });
  const { width, height } = await image.metadata().catch(refuseDamaged);
  if (
    width * height > limits.uploadPixels ||
    Math.max(width, height) > LONGEST_SIDE
  ) {
    throw new ApiError(
      "too_large",
      `A picture may be at most ${limits.uploadPixels / 1e6} megapixels, and ${LONGEST_SIDE.toLocaleString("en")} pixels a side`
    );
  }
  return encode(
    image.resize(limits.pictureSide, limits.pictureSide, {
      fit: "inside",
      withoutEnlargement: true,
    }),
    // It takes a third of the time and, unlike a drawing, a photo hardly shrinks.
    { optimiseCoding: false }
  );
}

/** Only for the administrator's files: an SVG can take any time to draw. */
export async function convertDrawing(svg: Buffer): Promise<Jpeg> {
  if (svg.length === 0) refuseDamaged();
  return encode(
    sharp(svg).resize(DRAWING_SIDE, DRAWING_SIDE, { fit: "inside" })
  );
}
