import type { Client } from "@picture-steps/core/api/accounts";
import * as make from "../../../dev/server/samples/records";
import { expect, test } from "../support/fixtures";
import {
  answer,
  button,
  fill,
  heading,
  openTab,
  row,
  tap,
  text,
} from "../support/screen";
import { at } from "../support/time";
import { addMariaWith, shownCode } from "./helpers";

// Two phones take turns.
test.slow();

test("a user links a support person with a code, and either can end the link", async ({
  server,
  openPhone,
}) => {
  const [maria] = await addMariaWith(server);
  const alex = await server.addAccount();
  await server.save(alex, [
    make.event(alex, { title: "Lunch", startAt: at("12:00") }),
  ]);
  const [hers, his] = await Promise.all([openPhone(maria), openPhone(alex)]);

  async function linkWith(code: string) {
    await openTab(hers.page, "Clients");
    await tap(hers.page, "Add a client");
    await fill(hers.page, { Code: code });
    await tap(hers.page, "Link");
  }

  await openTab(his.page, "Settings");
  const code = await shownCode(his.page, "Add a support person");
  await linkWith(` ${code.toLowerCase().replace(" ", "-").replace(" ", "")} `);
  await expect(button(hers.page, "End link")).toBeVisible();
  await expect(
    button(hers.page, /Sign in their phone|Invite|Export|Delete|phones/)
  ).toHaveCount(0);

  await test.step("the user ends it while his event is open on her phone", async () => {
    await tap(hers.page, "Open calendar");
    await row(hers.page, "Lunch").last().click();
    await his.reconnect();
    await tap(his.page, "End link with Maria");
    await answer(his.page, "End link");
    await expect(button(his.page, "End link with Maria")).toBeHidden();

    await hers.reconnect();
    await expect(heading(hers.page, "Link ended")).toBeVisible();
    await tap(hers.page, "Back");
    await expect(
      text(hers.page, /^You are no longer linked to Alex/)
    ).toBeVisible();
    await expect(hers.page.getByText("Lunch")).toHaveCount(0);
  });

  await test.step("a used code is no way back in", async () => {
    await linkWith(code);
    await expect(text(hers.page, /^That code is wrong, used/)).toBeVisible();
    await fill(hers.page, {
      Code: await shownCode(his.page, "Add a support person"),
    });
    await tap(hers.page, "Link");
    await expect(button(hers.page, "End link")).toBeVisible();
    await his.reconnect();
    await expect(button(his.page, "End link with Maria")).toBeVisible();
  });

  await test.step("the support person ends it", async () => {
    await tap(hers.page, "End link");
    await answer(hers.page, "End link");
    await expect(text(hers.page, /^No clients yet/)).toBeVisible();

    await his.reconnect();
    await expect(button(his.page, "End link with Maria")).toBeHidden();
    await openTab(his.page, "Upcoming");
    await expect(
      text(his.page, /^Maria is no longer your support person/)
    ).toBeVisible();
    await expect(row(his.page, "Lunch").last()).toBeVisible();
  });
});

test("a client without e-mail gets a phone and a second support person by code", async ({
  server,
  openPhone,
}) => {
  const [maria] = await addMariaWith(server);
  const noor = await server.addAccount({
    role: "support",
    displayName: "Noor",
  });
  const [hers, his] = await Promise.all([openPhone(maria), openPhone(null)]);
  const { page } = hers;

  await openTab(page, "Clients");
  await tap(page, "Add");
  await fill(page, { Name: "Tom" });
  await tap(page, "Create client");
  await expect(text(page, /^No phone is signed in/)).toBeVisible();
  await expect(text(page, /^You are Tom’s only support person/)).toBeVisible();
  await expect(button(page, "End link")).toBeHidden();

  const colleague = await server.signIn(noor);
  const tom = await colleague.request<Client>("POST", "/links", {
    code: await shownCode(page, "Invite a colleague"),
  });
  await colleague.sync([
    make.event(tom, { title: "Lunch", startAt: at("12:00") }),
  ]);

  await tap(his.page, "I have a code");
  await fill(his.page, {
    Code: (await shownCode(page, "Sign in their phone")).toLowerCase(),
  });
  await tap(his.page, "Sign in");
  await row(his.page, "Lunch").last().click();
  await expect(text(his.page, "Added by Noor")).toBeVisible();
  await expect.poll(his.pendingNotices).toHaveLength(1);
  await expect(text(page, "Noor")).toBeVisible();
  await expect(button(page, "End link")).toBeVisible();

  await tap(page, "Change name");
  await fill(page, { Name: "Tomás" });
  await tap(page, "Save");

  await test.step("his phone is signed out from afar, and cleared", async () => {
    const storedKeys = () =>
      his.page.evaluate(() => Object.keys(localStorage).join());
    expect(await storedKeys()).toContain(tom.id);
    await tap(page, "Signed-in phones");
    await expect(heading(page, "Tomás’s phones")).toBeVisible();
    await tap(page, "Sign out");
    await answer(page, "Sign out");
    await expect(text(page, "No phone is signed in.")).toBeVisible();

    await his.reconnect();
    await expect(
      text(his.page, "This phone was signed out from another place.")
    ).toBeVisible();
    await expect.poll(his.pendingNotices).toEqual([]);
    await expect.poll(storedKeys).not.toContain(tom.id);
  });
});
