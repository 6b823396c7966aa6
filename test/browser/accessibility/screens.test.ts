import { readFile } from "node:fs/promises";
import { expect, test } from "../support/fixtures";
import { button, field, text } from "../support/screen";
import { axeFaults } from "./axe";
import { displays, emulateDisplays } from "./display";
import { layoutFaults } from "./layout-faults";
import { walk, type Tour } from "./tour";
import { tours } from "./tours";

const softly = expect.configure({ soft: true });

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

    for await (const stop of walk(phone, server, tour.stops)) {
      const target = /^Runner(?!.*dialog)/.test(stop) ? 64 : 48;
      for (const [name, display] of Object.entries(displays)) {
        const colorScheme = themeOn[name];
        if (colorScheme) await page.emulateMedia({ colorScheme });
        // Lists measure their rows again some time after the display has changed.
        await softly
          .poll(async () => {
            await showOn(display);
            return page.evaluate(layoutFaults, { ...display, target });
          }, `${stop} (${name})`)
          .toEqual([]);
        if (colorScheme)
          softly(await axeFaults(page), `${stop} (${colorScheme})`).toEqual([]);
      }
    }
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
    <p dir="auto" style="color: #666">Below</p>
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
  expect(await axeFaults(page)).toContainEqual(
    expect.stringMatching(/^color-contrast-enhanced/)
  );
});

test("the displays scale text as a phone does", async ({ openPhone }) => {
  const { page } = await openPhone(null);
  const showOn = await emulateDisplays(page);
  const withCode = button(page, "I have a code");
  const indentOfWords = async () =>
    (await text(withCode, "I have a code").boundingBox())!.x;

  await showOn(displays.small);
  const besideIcon = await indentOfWords();
  await showOn(displays["small, 200% text"]);
  expect(await indentOfWords()).toBeLessThan(besideIcon);
  await expect(text(page, "E-mail")).toHaveCSS("font-size", "32px");
  await expect(field(page, "E-mail")).toHaveCSS("font-size", "36px");
});
