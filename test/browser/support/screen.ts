// What a person sees and does. A string names a control exactly.
import type { Locator, Page } from "@playwright/test";

type Scope = Page | Locator;
type Name = string | RegExp;
type Role = Parameters<Page["getByRole"]>[0];

const byRole = (role: Role) => (scope: Scope, name: Name) =>
  scope.getByRole(role, { name, exact: true });

export const button = byRole("button");
export const checkbox = byRole("checkbox");
export const heading = byRole("heading");
export const radio = byRole("radio");

// Screens that lie under the open one stay in the page.
const inFront = (locator: Locator) =>
  locator
    .filter({ visible: true })
    .and(locator.page().locator(":not([aria-hidden=true] *)"));

export const text = (scope: Scope, words: Name) =>
  inFront(scope.getByText(words, { exact: true }));

export const field = (scope: Scope, label: string) =>
  inFront(scope.getByLabel(label, { exact: true }));

/** The rows whose words begin with this title. */
export const row = (scope: Scope, title: string) =>
  button(scope, new RegExp(`^${title}\\b`));

export const tap = (scope: Scope, name: Name) => button(scope, name).click();

export const openTab = (page: Page, name: string) =>
  byRole("tab")(page, name).click();

/** Types into each field, by its label. */
export async function fill(scope: Scope, values: Record<string, string>) {
  for (const [label, value] of Object.entries(values))
    await field(scope, label).fill(value);
}

/** The open confirmation or sheet. */
export const dialog = (page: Page) => page.getByRole("dialog");

/** Taps the button that closes the open confirmation or sheet. */
export async function answer(page: Page, name: Name) {
  const choice = button(dialog(page), name);
  await choice.click();
  await choice.waitFor({ state: "detached" });
}

/** Answers the camera or gallery that the button opens. */
export async function pickFiles(
  page: Page,
  name: Name,
  files: Parameters<Locator["setInputFiles"]>[0]
) {
  const [chooser] = await Promise.all([
    page.waitForEvent("filechooser"),
    tap(page, name),
  ]);
  await chooser.setFiles(files);
}
