import { mkdir, rm, truncate, writeFile } from "node:fs/promises";
import { dirname, join } from "node:path";
import { labelOf } from "@picture-steps/server/community/labels";
import { listPhotos } from "@picture-steps/server/community/photos";
import { hasFile } from "@picture-steps/server/pictures/media-files";
import { afterEach, beforeEach, describe, expect, test } from "vitest";
import { startServer, type TestServer } from "./harness";
import { drawing, heic, jpegOf, plain } from "./picture-fixtures";
import { runAdmin } from "./run-admin";

test.each([
  ["brush_teeth_,_to", "Brush teeth"],
  ["cook_,_to_2", "Cook 2"],
  ["washing-machine", "Washing machine"],
  ["t-shirt", "T-shirt"],
  [" bus  42 ", "Bus 42"],
  ["KETTLE", "Kettle"],
  ["TV", "TV"],
  ["a\u030Apne_døra", "Åpne døra"],
  ["чистить_зубы", "Чистить зубы"],
  ["歯を磨く", "歯を磨く"],
  ["___", "Picture"],
])("a file named %j is labelled %j", (name, label) => {
  expect(labelOf(name)).toBe(label);
});

describe("admin photos", () => {
  let server: TestServer;

  beforeEach(async () => {
    server = await startServer();
  });
  afterEach(() => server.close());

  const photos = (...args: string[]) => runAdmin(server, ["photos", ...args]);

  async function folderOf(files: Record<string, Buffer | string>) {
    const folder = join(server.mediaDir, "My pictures (2027) [new]");
    for (const [name, content] of Object.entries(files)) {
      await mkdir(dirname(join(folder, name)), { recursive: true });
      await writeFile(join(folder, name), content);
    }
    return folder;
  }

  test("adds a folder as people have it, and names what it cannot add", async () => {
    const folder = await folderOf({
      "KETTLE.JPG": await jpegOf("red"),
      "copies/kettle.jpeg": await jpegOf("red"),
      "кухня/deep/чашка.png": await plain("blue").png().toBuffer(),
      "bus.webp": await plain("lime").webp().toBuffer(),
      "swim_,_to.SVG": drawing,
      "._KETTLE.JPG": "left by macOS",
      ".thumbnails/small.jpg": await jpegOf("black"),
      "LICENSE.txt": "Free to use",
      "IMG_1.HEIC": heic,
      "broken.svg": "<svg",
      "huge.jpg": "",
    });
    await truncate(join(folder, "huge.jpg"), 101 * 1024 * 1024);

    const { status, stdout, stderr } = await photos("add", folder, "gone.png");

    expect(
      (await listPhotos(server.db)).map(({ label }) => label).sort()
    ).toEqual(["Bus", "Kettle", "Swim", "Чашка"]);
    expect(stdout).toContain("4 added, 1 already there, 4 failed");
    expect(stdout).toContain("LICENSE.txt");
    expect(stderr).toMatch(/IMG_1.HEIC: HEIC/);
    expect(stderr).toMatch(/broken.svg: .*damaged/);
    expect(stderr).toMatch(/huge.jpg: .*100 MB/);
    expect(stderr).toMatch(/gone.png: .*no such file/);
    expect(status).toBe(1);
  });

  test("adding again records the credit and mends the file, but keeps a withdrawal", async () => {
    const folder = await folderOf({ "kettle.jpg": await jpegOf("red") });
    await photos("add", folder);
    await photos("remove", " KETTLE ");
    const [{ id }] = await listPhotos(server.db);
    await rm(join(server.mediaDir, `c/${id}.jpg`));

    expect((await photos("add", folder, "--credit", "Kim")).status).toBe(0);

    expect((await photos("list")).stdout).toBe(
      `${id}\twithdrawn\tKettle\tKim\n`
    );
    expect(hasFile(server.mediaDir, `c/${id}.jpg`)).toBe(true);
    await photos("restore", id);
    expect(await listPhotos(server.db)).toMatchObject([{ withdrawn: false }]);
  });

  test("an unknown or shared label withdraws nothing", async () => {
    const folder = await folderOf({
      "bus.jpg": await jpegOf("red"),
      "bus.svg": drawing,
    });
    await photos("add", folder);
    const before = await listPhotos(server.db);

    expect((await photos("remove", "bus")).stderr).toContain(before[1].id);
    expect((await photos("remove", before[0].id, "tram")).stderr).toContain(
      "tram"
    );
    expect(await listPhotos(server.db)).toEqual(before);
  });
});
