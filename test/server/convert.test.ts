import {
  convertDrawing,
  convertPhoto,
} from "@picture-steps/server/pictures/convert";
import sharp, { type Sharp } from "sharp";
import { expect, test } from "vitest";
import { colourAt, drawing, heic, plain } from "./picture-fixtures";

const convert = async (image: Sharp) => convertPhoto(await image.toBuffer());

test.each([
  [1, 0.1, 0.1],
  [2, 0.9, 0.1],
  [3, 0.9, 0.9],
  [4, 0.1, 0.9],
  [5, 0.1, 0.1],
  [6, 0.9, 0.1],
  [7, 0.9, 0.9],
  [8, 0.1, 0.9],
])(
  "EXIF orientation %i comes out upright, without metadata",
  async (orientation, x, y) => {
    const corner = await plain("red", 600, 300).png().toBuffer();
    const { bytes, width, height } = await convert(
      plain("blue", 2000, 1000)
        .composite([{ input: corner, gravity: "northwest" }])
        .withMetadata({ orientation })
        .withExifMerge({ IFD3: { GPSLatitude: "59/1 54/1 0/1" } })
        .jpeg()
    );

    expect([width, height]).toEqual(
      orientation < 5 ? [1600, 800] : [800, 1600]
    );
    expect(await colourAt(bytes, x, y)).toBe("red");
    const { exif, icc, xmp } = await sharp(bytes).metadata();
    expect({ exif, icc, xmp }).toEqual({});
  }
);

test.each([
  ["CMYK", plain("red").removeAlpha().toColourspace("cmyk").jpeg(), "red"],
  ["greyscale", plain("#222").toColourspace("b-w").jpeg(), "black"],
  ["progressive", plain("blue").jpeg({ progressive: true }), "blue"],
  ["16-bit", plain("#d02020").toColourspace("rgb16").png(), "red"],
  ["16-bit greyscale", plain("#222").toColourspace("grey16").png(), "black"],
  ["transparent PNG", plain("#0000").png(), "white"],
  ["transparent palette", plain("#0000").png({ palette: true }), "white"],
  ["transparent greyscale", plain("#0000").toColourspace("b-w").png(), "white"],
  ["transparent 16-bit", plain("#0000").toColourspace("rgb16").png(), "white"],
  ["transparent WebP", plain("#0000").webp(), "white"],
])("a %s picture becomes an ordinary JPEG", async (_, image, colour) => {
  const { bytes } = await convert(image);

  expect(await sharp(bytes).metadata()).toMatchObject({
    format: "jpeg",
    space: "srgb",
  });
  expect(await colourAt(bytes)).toBe(colour);
});

test.each([
  [8000, 6000, 1600, 1200],
  [16000, 1000, 1600, 100],
  [20000, 2, 1600, 1],
  [1, 1, 1, 1],
])("%i x %i is stored as %i x %i", async (across, down, width, height) => {
  expect(await convert(plain("red", across, down).jpeg())).toMatchObject({
    width,
    height,
  });
});

test.each([
  [8001, 8000, "64 megapixels"],
  [30001, 1, "30,000 pixels a side"],
])("%i x %i is refused as over %s", async (across, down, limit) => {
  await expect(
    convert(plain("red", across, down).jpeg())
  ).rejects.toMatchObject({
    code: "too_large",
    message: expect.stringContaining(limit),
  });
});

test.each([
  ["HEIC", heic, "HEIC"],
  ["SVG", drawing, "not a JPEG, PNG or WebP"],
  ["text", Buffer.from("hello"), "not a JPEG, PNG or WebP"],
  ["an empty file", Buffer.alloc(0), "not a JPEG, PNG or WebP"],
])("%s is refused as a photo", async (_, file, cause) => {
  await expect(convertPhoto(file)).rejects.toThrow(cause);
});

test.each(["jpeg", "png", "webp"] as const)(
  "half a %s is refused",
  async (format) => {
    const file = await plain("red", 900, 900).toFormat(format).toBuffer();

    await expect(
      convertPhoto(file.subarray(0, file.length / 2))
    ).rejects.toThrow("damaged or incomplete");
  }
);

test("a small SVG is drawn large, on white", async () => {
  const { bytes, width, height } = await convertDrawing(drawing);

  expect([width, height]).toEqual([1200, 600]);
  expect(await colourAt(bytes)).toBe("blue");
  expect(await colourAt(bytes, 0, 0)).toBe("white");
});
