import { screen } from "@testing-library/react-native";
import { settingsKey } from "@/sync/settings";
import * as make from "../../dev/server/samples/records";
import { account } from "../fakes/server";
import { createApp, instantAt, tap, type } from "./whole-app";

test("a person signs in and makes an event, and its reminder is scheduled", async () => {
  const { server, device, launch, signIn } = await createApp();
  await launch();
  await signIn();
  await screen.findByText("No events yet. Add your first one.");

  await tap("Add event");
  await type("Title", "Swim");
  await tap("10 minutes before", "radio");
  await tap("Save");

  expect(await screen.findAllByText("Swim")).not.toEqual([]);
  expect(device.notifications.permission).toBe("granted");
  expect(device.notifications.pending()).toMatchObject([
    { title: "Swim – time to start", at: instantAt("09:50") },
  ]);
  expect(server.changes).toMatchObject([{ record: { title: "Swim" } }]);
  expect(device.pictures.album.names).toHaveLength(3);
});

test("a whole run is read aloud, each text once and in order", async () => {
  const { server, device, launch, signIn, plan } = await createApp();
  const { instructionId } = plan("Tea", "09:10", ["Boil water", "Pour it"]);
  server.add(
    make.survey(account, instructionId, [
      { type: "yesno", prompt: "Was it easy?" },
    ])
  );
  device.keyValues.set(settingsKey(account.id), '{"readAloud":true}');
  await launch();
  await signIn();
  device.heard.length = 0;

  await tap(/^Start/);
  await tap("Next");
  await tap("Next");
  await tap("Yes", "radio");
  await tap("Submit");

  expect(device.heard).toEqual([
    "Boil water",
    "Pour it",
    "Was it easy? Yes or no?",
    "Done",
  ]);
  expect(server.changes.at(-1)).toMatchObject({
    record: { answers: [{ value: "yes" }] },
  });
});
