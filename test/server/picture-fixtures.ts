import { randomUUID } from "node:crypto";
import sharp from "sharp";
import type { TestAccount, TestServer } from "./harness";

export function plain(background: string, width = 40, height = 30) {
  return sharp({ create: { width, height, channels: 4, background } });
}

export const jpegOf = (colour: string) => plain(colour).jpeg().toBuffer();

/** A blue disc on a transparent ground. */
export const drawing = Buffer.from(
  '<svg xmlns="http://www.w3.org/2000/svg" viewBox="0 0 24 12"><circle cx="12" cy="6" r="5" fill="blue"/></svg>'
);

/** How an iPhone's photo begins. */
export const heic = Buffer.from(
  "\0\0\0\x18ftypheic\0\0\0\0mif1heic".padEnd(200, "\0")
);

const colours = "black blue lime cyan red magenta yellow white".split(" ");

/** Names the colour at a point, given as fractions of the width and height. */
export async function colourAt(image: Buffer, x = 0.5, y = 0.5) {
  const { data, info } = await sharp(image)
    .raw()
    .toBuffer({ resolveWithObject: true });
  const pixel =
    Math.floor(y * info.height) * info.width + Math.floor(x * info.width);
  const [red, green, blue] = data.subarray(pixel * info.channels);
  return colours[(red >> 7) * 4 + (green >> 7) * 2 + (blue >> 7)];
}

export function formOf(file: Buffer | null, fields: Record<string, string>) {
  const form = new FormData();
  for (const [name, value] of Object.entries(fields)) form.append(name, value);
  if (file) form.append("file", new Blob([file]), "photo.jpg");
  return form;
}

export function upload(
  { app }: Pick<TestServer, "app">,
  sender: TestAccount,
  file: Buffer | null,
  fields: Record<string, string> = {}
) {
  return app.inject({
    method: "POST",
    url: "/pictures",
    headers: sender.headers,
    payload: formOf(file, { id: randomUUID(), ownerId: sender.id, ...fields }),
  });
}
