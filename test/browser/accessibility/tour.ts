import type { Page } from "@playwright/test";
import type { Phone, PhoneOptions } from "../support/phone";
import { dialog, text } from "../support/screen";
import type { Server } from "../support/server";

type Name = string | RegExp;

/** The name of a control to tap, or anything else that a person does. */
export type Move = Name | ((phone: Phone, server: Server) => Promise<unknown>);

/** A route, perhaps with its state after a colon; the moves from the stop before; a text that it shows. */
export type Stop = [name: string, moves: Move[], shows: Name];

export type Tour = {
  /** Adds the tour's people, and gives the one to sign in. */
  person: (server: Server) => Promise<{ email: string | null } | null>;
  options?: PhoneOptions;
  stops: Stop[];
};

const roles = ["button", "tab", "radio", "checkbox", "switch"] as const;

async function tapFirst(page: Page, name: Name) {
  const scope = (await dialog(page).count()) > 0 ? dialog(page).last() : page;
  await roles
    .map((role) => scope.getByRole(role, { name, exact: true }))
    .reduce((either, other) => either.or(other))
    .first()
    .click();
}

/** Walks a signed-in phone along the stops, and yields the name of each once it shows. */
export async function* walk(phone: Phone, server: Server, stops: Stop[]) {
  const { page } = phone;
  for (const [name, moves, shows] of stops) {
    for (const move of moves) {
      if (typeof move === "function") await move(phone, server);
      else await tapFirst(page, move);
    }
    await text(page, shows).first().waitFor();
    yield name;
  }
}
