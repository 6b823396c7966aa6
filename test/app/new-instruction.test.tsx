import { fireEvent, screen } from "@testing-library/react-native";
import { createApp, pause, tap, type } from "./whole-app";

async function openNewEvent() {
  const app = await createApp();
  await app.launch();
  await app.signIn();
  await tap("Add event");
  return app;
}

async function typeInstruction() {
  await type("Title", "Tea");
  await type("Step 1", "Boil water");
}

async function expectLinkedAfterSaving({ changes }) {
  await tap("Save");
  await tap("Save");
  expect(changes).toMatchObject([
    { type: "instruction" },
    { record: { title: "Tea", instructionId: changes[0].record.id } },
  ]);
}

test("an instruction opened by a double tap is linked to its event", async () => {
  const { server } = await openNewEvent();
  const button = await screen.findByRole("button", { name: "New instruction" });
  fireEvent.press(button);
  await pause(100);
  fireEvent.press(button);
  await pause();
  await typeInstruction();
  await expectLinkedAfterSaving(server);
});

test("an untouched event comes back under its instruction after the app is killed", async () => {
  const { server, kill, launch } = await openNewEvent();
  await tap("New instruction");
  await typeInstruction();
  kill();
  await launch();
  await expectLinkedAfterSaving(server);
});
