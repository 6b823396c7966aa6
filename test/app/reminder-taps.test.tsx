import { screen } from "@testing-library/react-native";
import { createApp, instantAt, pause, tap } from "./whole-app";

/** The app is shut, and the second of two reminders has just rung. */
async function ringWhileShut() {
  const app = await createApp();
  app.plan("Tea", "10:00", ["Boil water"]);
  const lunch = app.plan("Lunch", "12:00", [
    "Wash your hands",
    "Set the table",
  ]);
  await app.launch();
  await app.signIn();
  app.kill();
  return { ...app, lunch, notice: app.ringAt("12:00") };
}

test("a tap that launches the app opens its Runner once, and the next start opens Upcoming", async () => {
  const { device, launch, kill, notice } = await ringWhileShut();
  device.notifications.tap(notice);
  await launch();
  await screen.findByText("Wash your hands");
  await tap("Close");
  expect(screen.getByRole("button", { name: "Add event" })).toBeVisible();

  kill();
  await launch();
  await screen.findByRole("button", { name: "Add event" });
  await pause();
  expect(screen.queryByRole("button", { name: "Next" })).toBeNull();
});

test("a run goes on when its sign-in turns out to have ended, and is sent after the next one", async () => {
  const { server, device, launch, signIn, notice } = await ringWhileShut();
  device.notifications.tap(notice);
  await launch();
  await screen.findByText("Wash your hands");
  server.endSignIn();
  await tap("Next");
  await tap("Done");
  await tap("Back to my day");

  await screen.findByText(/^Sign in again/);
  await signIn();
  expect(server.changes.at(-1)).toMatchObject({
    record: { state: "completed" },
  });
});

test("a reminder opens its Runner over the sign-in screen", async () => {
  const { server, device, launch, notice } = await ringWhileShut();
  server.endSignIn();
  device.notifications.tap(notice);
  await launch();
  await screen.findByText("Wash your hands");
  await tap("Close");
  await screen.findByText(/^Sign in again/);

  device.notifications.tap(device.notifications.shown()[0]);
  await pause();
  expect(await screen.findByText("Boil water")).toBeVisible();
});

test("a snooze that launches the app rings again in five minutes", async () => {
  const { device, launch, notice } = await ringWhileShut();
  device.notifications.tap(notice, "snooze");
  await launch();
  await screen.findByText("You will be reminded in 5 minutes.");
  expect(device.notifications.pending()).toMatchObject([
    { title: notice.title, at: expect.closeTo(instantAt("12:05"), -4) },
  ]);
});

test("the reminder of an event that was deleted since opens a calm explanation", async () => {
  const { server, device, launch, lunch, notice } = await ringWhileShut();
  server.add({ type: "event", record: { ...lunch, deleted: true } });
  await launch();
  await screen.findByRole("button", { name: "Add event" });
  await pause();
  device.notifications.tap(notice);
  await pause();
  expect(
    await screen.findByText(/^This is not planned any more/)
  ).toBeVisible();
});
