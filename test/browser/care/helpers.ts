import { readFile } from "node:fs/promises";
import type { AccountRow } from "@picture-steps/server/db/schema/accounts";
import type { Page } from "@playwright/test";
import { photo } from "../support/plans";
import { answer, dialog, openTab, tap, text } from "../support/screen";
import type { Server } from "../support/server";

export const codePattern = /^\w{3} \w{3} \w{3}$/m;
export const withoutSignIn = { email: undefined, password: undefined };

type Details = Parameters<Server["addAccount"]>[0];

/** Maria, then a client linked to her for each of `clients`. */
export async function addMariaWith(server: Server, ...clients: Details[]) {
  const maria = await server.addAccount({
    role: "support",
    displayName: "Maria",
  });
  const all = [maria];
  for (const details of clients) {
    const client = await server.addAccount(details);
    await server.link(maria, client);
    all.push(client);
  }
  return all;
}

export async function openPageOf(page: Page, name: string) {
  await openTab(page, "Clients");
  await tap(page, `More about ${name}`);
}

/** Reads the code that this row shows. */
export async function shownCode(page: Page, title: string) {
  await tap(page, title);
  const code = await text(dialog(page), codePattern).innerText();
  await answer(page, "Close");
  return code;
}

/** The file that this button shares. */
export async function sharedFile(page: Page, name: string | RegExp) {
  const [download] = await Promise.all([
    page.waitForEvent("download"),
    tap(page, name),
  ]);
  return {
    name: download.suggestedFilename(),
    bytes: await readFile(await download.path()),
  };
}

export const addPhoto = async (server: Server, owner: AccountRow) =>
  server.addPicture(owner, (await photo("red")).buffer);
