import { expect, test } from "../support/fixtures";

test("check 1: a new account sees the empty message and the add button", async ({
  server,
  openPhone,
}) => {
  const { page } = await openPhone(await server.addAccount());

  await expect(page.getByRole("heading", { name: "Upcoming" })).toBeVisible();
  await expect(
    page.getByText("No events yet. Add your first one.")
  ).toBeVisible();
  await expect(page.getByRole("button", { name: "Add event" })).toBeVisible();
});
