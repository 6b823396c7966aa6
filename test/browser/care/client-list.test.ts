import { toIso } from "@picture-steps/core/days";
import * as make from "../../../dev/server/samples/records";
import { expect, test } from "../support/fixtures";
import { button, heading, openTab, row, tap, text } from "../support/screen";
import { at, instantAt, today, tz } from "../support/time";
import { addMariaWith, withoutSignIn } from "./helpers";

test("the Client List says who needs attention, gravest first", async ({
  server,
  openPhone,
}) => {
  const names = ["Ada", "Ben", "Cleo", "Dev", "Eli", "Fay", "Gus", "Hana"];
  const [maria, ada, ben, cleo, dev, eli, fay, gus] = await addMariaWith(
    server,
    ...names.map((displayName) => ({ displayName, ...withoutSignIn }))
  );
  const walk = make.event(ada, { title: "Walk", startAt: at("08:00") });
  await server.save(maria, [
    walk,
    make.mark(ada, {
      eventId: walk.record.id,
      occurrenceDate: today,
      updatedAt: toIso(instantAt("08:05")),
    }),
    make.event(ada, { title: "Dinner", startAt: at("18:00") }),
    make.event(cleo, { title: "Dinner", startAt: at("18:00", 1) }),
    make.event(dev, { title: "Shower", startAt: at("08:00", -1) }),
    make.event(dev, { title: "Tablets", startAt: at("20:00", -1) }),
  ]);
  async function report(
    client: typeof ada,
    { zone = tz, allowed = true, runOut = "" } = {}
  ) {
    const phone = await server.signIn(client);
    const runOutAt = runOut ? toIso(instantAt(runOut)) : null;
    await phone.sync([], { tz: zone, reminders: { allowed, runOutAt } });
    return phone;
  }
  await report(ada);
  const bensPhone = await report(ben);
  await report(cleo, { zone: "Asia/Kathmandu" });
  await report(dev);
  await report(eli, { runOut: "17:00" });
  await report(fay, { runOut: "12:00" });
  await report(gus, { allowed: false });
  await server.save(maria, [
    make.event(ben, { title: "Dinner", startAt: at("18:00") }),
  ]);

  const phone = await openPhone(maria, {
    now: instantAt("15:00"),
    viewport: { width: 390, height: 1400 },
  });
  const { page } = phone;
  await openTab(page, "Clients");
  await expect(button(page, /today/)).toContainText([
    /Hana.*No phone signed in$/,
    /Gus.*Reminders are off$/,
    /Fay.*Reminders have run out$/,
    /Eli.*Reminders run out soon$/,
    /Dev.*Missed yesterday: Tablets$/,
    /Cleo.*In another time zone$/,
    /Ben.*0 of 1 done today.*Changes not on the phone yet$/,
    /Ada.*1 of 2 done today.*Phone is up to date$/,
  ]);
  await expect(heading(page, "Needs attention")).toBeVisible();

  await bensPhone.sync();
  await phone.reconnect();
  await expect(row(page, "Ben")).toContainText("Phone is up to date");

  await phone.jumpTo(instantAt("20:30"));
  await expect(row(page, "Ada")).toContainText("Missed: Dinner");
  await tap(page, "More about Dev");
  await expect(text(page, "Missed: Tablets, yesterday at 20:00")).toBeVisible();
});
