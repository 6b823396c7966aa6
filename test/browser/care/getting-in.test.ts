import { getAccount } from "@picture-steps/server/accounts/accounts";
import { password } from "../../../dev/server/samples/accounts";
import { expect, test } from "../support/fixtures";
import {
  answer,
  button,
  field,
  fill,
  heading,
  openTab,
  radio,
  row,
  tap,
  text,
} from "../support/screen";
import type { Server } from "../support/server";
import { codePattern } from "./helpers";

async function codeInMail(server: Server, number: number) {
  await expect.poll(() => server.mails).toHaveLength(number);
  return server.mails[number - 1].text.match(codePattern)![0];
}

test("a forgotten password is reset and then changed, which ends other sign-ins", async ({
  server,
  openPhone,
}) => {
  const alex = await server.addAccount({ email: "alex@example.org" });
  const tablet = await server.signIn(alex);
  const { page } = await openPhone(null);

  await fill(page, {
    "E-mail": " Alex@Example.org ",
    Password: "a wrong guess",
  });
  await tap(page, "Sign in");
  await expect(
    text(page, "The e-mail or the password is wrong.")
  ).toBeVisible();

  await tap(page, "I forgot my password");
  await tap(page, "Send code");
  await fill(page, {
    Code: await codeInMail(server, 1),
    "New password": "short",
  });
  await tap(page, "Save and sign in");
  await expect(page.getByRole("alert")).toContainText("characters or more");
  await fill(page, { "New password": "blue kettle morning" });
  await tap(page, "Save and sign in");
  await expect(heading(page, "Upcoming")).toBeVisible();
  await expect(tablet.sync()).rejects.toThrow("not_signed_in");

  const laptop = await server.signIn(await getAccount(server.db, alex.id));
  await openTab(page, "Settings");
  await tap(page, "Change password");
  await fill(page, {
    "Current password": password,
    "New password": "green towel evening",
  });
  await tap(page, "Change password");
  await expect(text(page, "That password is wrong.")).toBeVisible();
  await expect(field(page, "Current password")).toBeFocused();
  await fill(page, { "Current password": "blue kettle morning" });
  await tap(page, "Change password");
  await expect(text(page, "Your password is changed.")).toBeVisible();
  await expect(laptop.sync()).rejects.toThrow("not_signed_in");

  await tap(page, "Sign out");
  await answer(page, "Sign out");
  await fill(page, {
    "E-mail": "alex@example.org",
    Password: "green towel evening",
  });
  await tap(page, "Sign in");
  await expect(heading(page, "Upcoming")).toBeVisible();
});

test("people sign up in either role with a mailed code", async ({
  server,
  openPhone,
}) => {
  const { page } = await openPhone(null);
  await tap(page, "Create an account");
  await fill(page, { "E-mail": "mraia@example.org" });
  await tap(page, "Send code");
  await fill(page, { Name: "Maria", "New password": password });
  await radio(page, "I support someone").click();

  await test.step("another address and a new code keep what was typed", async () => {
    await tap(page, /Use another address/);
    await fill(page, { "E-mail": "maria@example.org" });
    await tap(page, "Send code");
    await fill(page, { Code: await codeInMail(server, 2) });
    await tap(page, "Get a new code");
    const code = await codeInMail(server, 3);
    await tap(page, "Create account");
    await expect(text(page, /^That code is wrong/)).toBeVisible();
    await fill(page, { Code: code.toLowerCase() });
    await tap(page, "Create account");
  });

  await openTab(page, "Clients");
  await expect(text(page, /^No clients yet/)).toBeVisible();
  await openTab(page, "Settings");
  await expect(row(page, "Maria")).toContainText("maria@example.org");
  await tap(page, "Sign out");
  await answer(page, "Sign out");

  await tap(page, "Create an account");
  await fill(page, { "E-mail": "sam@example.org" });
  await tap(page, "Send code");
  await fill(page, {
    Code: await codeInMail(server, 4),
    Name: "Sam",
    "New password": password,
  });
  await tap(page, "Create account");
  await expect(text(page, "Choose who the account is for.")).toBeVisible();
  await radio(page, "I plan my own day").click();
  await tap(page, "Create account");
  await expect(text(page, "No events yet. Add your first one.")).toBeVisible();
  await expect(page.getByRole("tab", { name: "Clients" })).toBeHidden();
});

test("Google creates an account, signs in to it again and confirms its deletion", async ({
  openPhone,
}) => {
  const { page, chooseGoogleAccount } = await openPhone(null);
  const throughGoogle = (name: string) =>
    chooseGoogleAccount(() => tap(page, name), {
      email: "robin@gmail.com",
      name: "Robin",
    });

  await throughGoogle("Continue with Google");
  await tap(page, "Create account");
  await expect(text(page, "Choose who the account is for.")).toBeVisible();
  await radio(page, "I support someone").click();
  await tap(page, "Create account");
  await openTab(page, "Settings");
  await tap(page, "Sign out");
  await answer(page, "Sign out");

  await throughGoogle("Continue with Google");
  await expect(page.getByRole("tab", { name: "Clients" })).toBeVisible();
  await openTab(page, "Settings");
  await expect(row(page, "Robin")).toContainText("robin@gmail.com");
  await expect(button(page, "Change password")).toBeHidden();

  await tap(page, "Delete my account");
  await throughGoogle("Confirm with Google");
  await answer(page, "Delete");
  await throughGoogle("Continue with Google");
  await expect(heading(page, "New account")).toBeVisible();
});
