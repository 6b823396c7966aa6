// Writes the pictures of the README and the guides, from the sample people.
import { mkdir } from "node:fs/promises";
import { communityPhotos } from "@picture-steps/server/db/schema/community";
import { chromium, expect, type Page } from "@playwright/test";
import sharp, { type Sharp } from "sharp";
import { walk, type Stop } from "./accessibility/tour";
import { systemChromium } from "./support/chromium";
import { startPhone } from "./support/phone";
import { startServer } from "./support/server";
import { instantAt } from "./support/time";

const folder = "docs/images";
const viewport = { width: 390, height: 780 };
const gap = 20;

// prettier-ignore
const stops: Record<"sam" | "maria", Stop[]> = {
  maria: [
    ["clients", ["Clients"], "Reminders are off"],
    ["client", ["More about Tom"], "Invite a colleague"],
    ["event-editor", ["Back", /^Sam/, /^Take tablets/, "Edit"], "Edit event"],
    ["instruction-editor", ["Cancel", "Back", "Instructions", /^Brush teeth/, "Edit"], "Edit instruction"],
    ["progress", ["Cancel", "Back", "Progress"], "Routines"],
  ],
  sam: [
    ["upcoming", [], "Start"],
    ["step", ["Start", "Next"], "2 / 7"],
    ["timer", ["Next"], "3 / 7"],
    ["done", [...Array(4).fill("Next"), "Done"], "Back to my day"],
    ["question", ["Back to my day", "Instructions", /^Go for a walk/, "Start now", ...Array(7).fill("Next"), "Yes", "Next", "Happy"], "2 / 3"],
    ["simple-view", ["Next", "Submit", "Settings", /^Simple view/, "Turn on"], "Unlock"],
  ],
};
const inStrip = ["upcoming", "timer", "question", "clients", "progress"];

/** The screen, once its pictures have arrived and nothing moves. */
async function photograph(page: Page) {
  await page.mouse.move(0, 0);
  await page.waitForFunction(() =>
    [...document.images].every((image) => {
      // A picture that is out of sight would never load.
      image.loading = "eager";
      return image.complete;
    })
  );
  let last: Buffer = Buffer.alloc(0);
  async function isStill() {
    const before = last;
    last = await page.screenshot();
    return last.equals(before);
  }
  await expect.poll(isStill, { intervals: [250] }).toBe(true);
  return last;
}

function framed(screen: Buffer) {
  const { width, height } = viewport;
  const outline = (paint: string) =>
    Buffer.from(
      `<svg width="${width}" height="${height}"><rect x="1" y="1" width="${width - 2}" height="${height - 2}" rx="20" ${paint}/></svg>`
    );
  return sharp(screen)
    .composite([
      { input: outline(""), blend: "dest-in" },
      { input: outline('fill="none" stroke="grey" stroke-width="2"') },
    ])
    .toBuffer();
}

const sideBySide = (screens: Buffer[]) =>
  sharp(screens, {
    join: { across: screens.length, shim: gap, background: "transparent" },
  });

const write = (image: Sharp, name: string) =>
  image.png({ palette: true }).toFile(`${folder}/${name}.png`);

async function photographAll(colorScheme: "light" | "dark") {
  const screens: Record<string, Buffer> = {};
  const browser = await chromium.launch(systemChromium());
  const server = await startServer();
  try {
    // Sam's next routine is then due, on any day of the week.
    const people = await server.addSamples(instantAt("08:25"));
    for (const [person, route] of Object.entries(stops)) {
      const phone = await startPhone(browser, server, {
        now: instantAt("08:30"),
        reducedMotion: "reduce",
        colorScheme,
        viewport,
      });
      await phone.signIn(people[person]);
      await expect
        .poll(phone.album, { timeout: 60_000 })
        .toHaveLength(await server.db.$count(communityPhotos));
      for await (const name of walk(phone, server, route))
        screens[name] = await framed(await photograph(phone.page));
      await phone.close();
    }
  } finally {
    await browser.close();
    await server.close();
  }
  return screens;
}

await mkdir(folder, { recursive: true });
for (const theme of ["light", "dark"] as const) {
  const screens = await photographAll(theme);
  await write(
    sideBySide(inStrip.map((name) => screens[name])),
    `strip-${theme}`
  );
  if (theme === "light")
    for (const [name, screen] of Object.entries(screens))
      await write(sharp(screen), name);
}
