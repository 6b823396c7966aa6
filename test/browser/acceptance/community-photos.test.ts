import { writeFile } from "node:fs/promises";
import { expectPicture } from "../support/calendar";
import { expect, test } from "../support/fixtures";
import { photo } from "../support/plans";
import { answer, button, dialog, fill, heading, tap } from "../support/screen";
import { instantAt } from "../support/time";

test("check 8: community photos reach the album and the picker, each only once", async ({
  server,
  openPhone,
}) => {
  async function publish(...colours: string[]) {
    const folder = test.info().outputPath();
    for (const colour of colours) {
      const { name, buffer } = await photo(colour);
      await writeFile(`${folder}/${name}`, buffer);
    }
    await server.admin(["photos", "add", folder]);
  }
  await publish("red", "green");
  const phone = await openPhone(await server.addAccount(), {
    now: instantAt("08:00", -1),
  });
  const { page } = phone;
  const offered = button(dialog(page), /^(red|green|blue)$/i);

  await expect.poll(phone.album).toHaveLength(2);
  await tap(page, "Add event");
  await tap(page, "Add a picture");
  await expect(heading(page, "Community photos")).toBeVisible();
  await expect(offered).toHaveCount(2);

  // A new photo shows that the next day's sync has run.
  await publish("blue");
  await page.clock.setFixedTime(instantAt("09:00"));
  await phone.reconnect();
  await expect(offered).toHaveCount(3);
  expect(await phone.album()).toHaveLength(3);

  await fill(page, { "Search pictures": " GRE " });
  await expect(offered).toHaveText([/green/i]);
  await answer(page, /green/i);
  await expectPicture(button(page, "Change the picture"), 400);
});
