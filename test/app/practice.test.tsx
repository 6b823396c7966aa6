import { screen } from "@testing-library/react-native";
import { createApp, pause, tap } from "./whole-app";

/** Opens tomorrow's 00:05 routine, whose Runner first offers practice. */
async function openAt(time: string) {
  const app = await createApp();
  const event = app.plan("Tea", "10:00", ["Boil water", "Pour it"]);
  const startAt = { local: "2027-03-11T00:05", tz: "UTC" };
  app.server.add({ type: "event", record: { ...event, startAt } });
  app.ringAt(time);
  await app.launch();
  await app.signIn();
  const [notice] = app.device.notifications.pending();
  async function tapReminder() {
    app.device.notifications.tap(notice);
    await pause();
  }
  await tapReminder();
  await screen.findByRole("button", { name: "Practise" });
  return { ...app, event, tapReminder };
}

async function comeDue() {
  jest.setSystemTime(Date.parse("2027-03-11T00:05Z"));
  await pause(1500);
  await pause();
}

async function expectRealRun({ server, event }) {
  await screen.findByText("Boil water");
  await tap("Next");
  await tap("Done");
  expect(server.changes.at(-1)).toMatchObject({
    record: { state: "completed", eventId: event.id },
  });
  await tap("Back to my day");
  expect(screen.queryByText(/step 2 of 2/i)).toBeNull();
}

test("practice goes on past its reminder, until a tap on that starts the real run", async () => {
  const app = await openAt("23:58");
  await tap("Practise");
  await tap("Next");
  await comeDue();
  expect(screen.getByText("Pour it")).toBeVisible();
  await app.tapReminder();
  await expectRealRun(app);
});

test("practice that was left open becomes the real run when its reminder is due", async () => {
  const app = await openAt("22:00");
  await tap("Practise");
  await tap("Next");
  await comeDue();
  await expectRealRun(app);
});

test("the offer to practise ends when the reminder is due", async () => {
  const app = await openAt("22:00");
  await comeDue();
  await expectRealRun(app);
});
