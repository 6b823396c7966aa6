// Parts of the calendar's screens.
import { expect, type Locator, type Page } from "@playwright/test";
import type { Phone } from "./phone";
import { day } from "./plans";
import { button, openTab, tap, text } from "./screen";

export const nowCard = (page: Page) =>
  page.getByRole("region", { name: "Now or next" });

/** Waits for a picture that has really been decoded. */
export async function expectPicture(scope: Locator, width: number) {
  await expect(scope.locator("img")).toHaveJSProperty("naturalWidth", width);
}

/** Waits until the phone will ring at these times and no others. */
export async function expectReminders(phone: Phone, instants: number[]) {
  const pending = async () =>
    (await phone.pendingNotices())
      .filter(({ occurrence }) => occurrence)
      .map(({ at }) => at);
  await expect.poll(pending).toEqual(instants);
}

/** Turns the open Day Picker from the month of `from` to a day, both counted from today. */
export async function turnTo(page: Page, daysAhead: number, from = 0) {
  const date = new Date(day(daysAhead));
  if (date.getUTCMonth() !== new Date(day(from)).getUTCMonth())
    await tap(page, daysAhead > from ? "Next month" : "Previous month");
  const words = date.toLocaleDateString("en-GB", {
    day: "numeric",
    month: "long",
    timeZone: "UTC",
  });
  return button(page, new RegExp(` ${words}`));
}

export async function openCalendarOf(page: Page, name: string) {
  await openTab(page, "Clients");
  await text(page, name).click();
  await expect(text(page, `${name}’s calendar`)).toBeVisible();
}
