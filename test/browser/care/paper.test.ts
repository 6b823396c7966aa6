import { addDays } from "@picture-steps/core/days";
import { setDayCancelled } from "@picture-steps/core/series";
import * as make from "../../../dev/server/samples/records";
import { expect, test } from "../support/fixtures";
import { daily } from "../support/plans";
import { openTab, row, tap } from "../support/screen";
import { at, today } from "../support/time";
import { addPhoto, sharedFile } from "./helpers";

test("a week is printed and an instruction shared, with pictures and with text kept as text", async ({
  server,
  openPhone,
}) => {
  const alex = await server.addAccount();
  const pictureId = await addPhoto(server, alex);
  const swim = make.event(alex, {
    title: "Swim <b>& sauna",
    startAt: at("16:00"),
    repeat: daily,
    endDate: addDays(today, 1),
    pictureId,
  });
  swim.record = setDayCancelled(swim.record, addDays(today, 1), true);
  await server.save(alex, [
    swim,
    make.instruction(alex, "Make tea", [
      { text: "Fill the <kettle>", pictureId },
      { text: "Wait", durationSec: 180 },
    ]),
  ]);
  const phone = await openPhone(alex);
  const { page } = phone;

  await expect(row(page, "Swim").last().locator("img")).toBeAttached();
  await tap(page, "Print");
  await expect.poll(() => phone.printed).toHaveLength(1);
  await openTab(page, "Instructions");
  await row(page, "Make tea").click();
  const sheet = await sharedFile(page, "Share");

  const paper = await page.context().newPage();
  const sections = paper.locator("section");
  await paper.setContent(phone.printed[0]);
  await expect(paper).toHaveTitle("Alex’s week");
  await expect(sections).toHaveCount(7);
  await expect(sections.first()).toContainText("Swim <b>& sauna");
  await expect(sections.first()).toContainText("16:00");
  await expect(sections.first().locator("img")).toHaveJSProperty(
    "naturalWidth",
    400
  );
  await expect(paper.locator(".cancelled")).toHaveCount(1);
  await expect(sections.nth(1).locator(".cancelled")).toBeVisible();

  await paper.setContent(sheet.bytes.toString());
  await expect(paper).toHaveTitle("Make tea");
  await expect(sections).toHaveText([
    /1.*Fill the <kettle>/,
    /2.*Wait.*3 minutes/,
  ]);
  await expect(paper.locator("img")).toHaveJSProperty("naturalWidth", 400);
});
