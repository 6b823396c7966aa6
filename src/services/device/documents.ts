import { Directory, File, Paths } from "expo-file-system";
import { getLocales } from "expo-localization";
import { printAsync, printToFileAsync, type PrintOptions } from "expo-print";
import { shareAsync } from "expo-sharing";
import { Platform } from "react-native";
import { HOUR } from "@picture-steps/core/days";
import type { Documents } from "../system";

// In points.
const A4 = { width: 595, height: 842 };
const LETTER = { width: 612, height: 792 };
/** For iOS. Android takes its margins from the page's own `@page` rule. */
const MARGINS = { top: 36, right: 36, bottom: 36, left: 36 };

/** At four bytes a character, this stays under the 255 bytes of a file name. */
const LONGEST_NAME = 60;

function pageOf(html: string): PrintOptions {
  const paper = getLocales()[0].measurementSystem === "us" ? LETTER : A4;
  return { html, ...paper, margins: MARGINS };
}

/** Names hold people's own words, which may have slashes or be very long. */
function fileNameOf(name: string): string {
  const plain = name.replace(/[^\p{L}\p{M}\p{N} ._-]+/gu, "-");
  const extension = /\.\w+$/.exec(plain)?.[0] ?? "";
  const stem = [...plain.slice(0, plain.length - extension.length)];
  return stem.slice(0, LONGEST_NAME).join("") + extension;
}

/** Holds a folder for each share, named for when it began. */
function outbox(): Directory {
  return new Directory(Paths.cache, "shared");
}

export async function removeOldShares(): Promise<void> {
  const shares = outbox();
  if (!shares.exists) return;
  for (const folder of shares.list()) {
    if (Math.abs(Date.now() - Number(folder.name)) > HOUR) folder.delete();
  }
}

async function share(
  name: string,
  mimeType: string,
  fill: (file: File) => Promise<void>
): Promise<void> {
  const folder = new Directory(outbox(), String(Date.now()));
  folder.create({ intermediates: true });
  let stillInUse = false;
  try {
    const file = new File(folder, fileNameOf(name));
    await fill(file);
    await shareAsync(file.uri, { mimeType });
    // An Android app may read the file after the dialog has closed.
    stillInUse = Platform.OS === "android";
  } finally {
    if (!stillInUse && folder.exists) folder.delete();
  }
}

export const documents: Documents = {
  print: (html) =>
    printAsync(pageOf(html)).catch((error: { code?: string }) => {
      // This is how iOS says that the person backed out.
      if (error.code !== "ERR_PRINT_INCOMPLETE") throw error;
    }),

  sharePage: (name, html) =>
    share(`${name}.pdf`, "application/pdf", async (file) => {
      const { uri } = await printToFileAsync(pageOf(html));
      await new File(uri).move(file);
    }),

  shareFile: ({ name, mimeType, content }) =>
    share(name, mimeType, async (file) => {
      file.create();
      if (typeof content === "string") file.write(content);
      else await content.pipeTo(file.writableStream());
    }),
};
