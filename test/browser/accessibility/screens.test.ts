import { readFile } from "node:fs/promises";
import { expect, test } from "../support/fixtures";
import { axeFaults } from "./axe";
import { displays, emulateDisplays } from "./display";
import { layoutFaults } from "./layout-faults";
import { walk, type Tour } from "./tour";
import { tours } from "./tours";

// The theme changes no layout, so axe sees each theme on one display.
const themeOn = { small: "dark", portrait: "light" };

for (const [subject, tour] of Object.entries<Tour>(tours)) {
  test(`every screen is accessible on every display: ${subject}`, async ({
    server,
    openPhone,
  }) => {
    test.setTimeout(60_000 + tour.stops.length * 30_000);
    const person = await tour.person(server);
    const phone = await openPhone(null, {
      reducedMotion: "reduce",
      ...tour.options,
    });
    const { page } = phone;
    const showOn = await emulateDisplays(page);
    if (person) await phone.signIn(person);

    const faults: string[] = [];
    for await (const stop of walk(phone, server, tour.stops)) {
      const note = (where: string, found: string[]) =>
        faults.push(...found.map((fault) => `${stop} (${where}): ${fault}`));
      const target = /^Runner(?!.*dialog)/.test(stop) ? 64 : 48;
      for (const [name, display] of Object.entries(displays)) {
        const colorScheme = themeOn[name];
        if (colorScheme) await page.emulateMedia({ colorScheme });
        await showOn(display);
        note(name, await page.evaluate(layoutFaults, { ...display, target }));
        if (colorScheme) note(colorScheme, await axeFaults(page));
      }
    }
    expect(faults).toEqual([]);
  });
}

test("the tours reach every route", async () => {
  const source = await readFile("src/app/routes.ts", "utf8");
  const routes = source.match(/(?<=^ {2})(?!Tabs)[A-Z]\w+(?=:)/gm);
  const reached = Object.values<Tour>(tours).flatMap(({ stops }) =>
    stops.map(([name]) => name.split(":")[0])
  );
  expect(new Set(reached)).toEqual(new Set(routes));
});

test("the measurements find each kind of fault", async ({ page }) => {
  const { width, height } = displays.small;
  await page.setViewportSize({ width, height });
  await page.setContent(`
    <p dir="auto" style="margin: 0 0 20px">Under the clock</p>
    <button role="button" aria-label="Onward">Next</button>
    <p dir="auto" style="width: 40px; overflow-wrap: break-word">Breakfast</p>
    <p dir="auto" style="width: 40px; overflow: hidden">Instructions</p>
    <p dir="auto" style="margin-bottom: -30px">Above</p>
    <p dir="auto">Below</p>
    <div style="overflow: auto; height: 10px"><p dir="auto" style="width: 400px">Wide</p></div>
  `);
  expect(
    await page.evaluate(layoutFaults, { ...displays.small, target: 48 })
  ).toEqual([
    "“Onward” is smaller than 48 points",
    "“Onward” is not named by the words it shows",
    "“Under the clock” is cut off",
    "“Breakfast” splits “Breakfast”",
    "“Instructions” is shortened",
    "“Above” overlaps another text",
    "“Wide” is cut off",
    "“Wide” is wider than its place",
    "“Wide” has no room to scroll in",
  ]);
});
