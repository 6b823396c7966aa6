import { screen } from "@testing-library/react-native";
import { noop } from "es-toolkit";
import { createApp, pause, tap, type } from "./whole-app";

async function typeNewEvent(replaced = {}) {
  const app = await createApp();
  await app.launch(replaced);
  await app.signIn();
  await tap("Add event");
  await type("Title", "Swim");
  return app;
}

test("on a full disk Save says so and keeps the form, and works once there is room", async () => {
  const { server, device } = await typeNewEvent();
  device.isDiskFull = true;
  await type("Title", "Swim with Kim");
  await tap("Save");
  await screen.findByText(
    "The phone is full. Free some space, then try again."
  );

  device.isDiskFull = false;
  await tap("OK");
  await tap("Save");
  expect(server.changes).toMatchObject([
    { record: { title: "Swim with Kim" } },
  ]);
});

test("a failed migration gives a plain message, and the calendar and reminders are still there", async () => {
  const { device, launch, kill } = await typeNewEvent();
  await tap("Save");
  kill();
  const file = await device.databases.open(device.databases.names()[0]);
  const [[version]] = await file.query("PRAGMA user_version", []);
  // The first migration runs again, and fails on tables that exist.
  await file.execute("PRAGMA user_version = 0");

  await launch({ fetch: () => Promise.reject(new Error("Offline")) });
  await screen.findByText(
    /^The calendar could not be opened. Nothing was lost./
  );
  expect(device.showsSplash).toBe(false);
  expect(device.notifications.pending()).toHaveLength(1);

  await file.execute(`PRAGMA user_version = ${version}`);
  await tap("Try again");
  expect(await screen.findAllByText("Swim")).not.toEqual([]);
});

test("a screen that crashes says so, and comes back with what was typed", async () => {
  const DateTimeInput = jest.fn(() => null);
  await typeNewEvent({ DateTimeInput });
  const reports = jest.spyOn(console, "error").mockImplementation(noop);
  DateTimeInput.mockImplementation(() => {
    throw new Error("A fault in a native view");
  });
  await tap("Daily", "radio");
  await screen.findByText("This screen stopped working. Nothing was lost.");
  reports.mockRestore();

  DateTimeInput.mockReturnValue(null);
  await tap("Try again");
  expect(await screen.findByDisplayValue("Swim")).toBeVisible();
});

test("after the app is killed behind the camera, the editor comes back with its text and the photo", async () => {
  const { server, device, launch, kill } = await typeNewEvent();
  const { photos, shoot } = device.pictures;
  const photo = await shoot();
  photos.takePhoto = () => new Promise(noop);
  await tap("Add a picture");
  await tap("Camera");
  kill();

  photos.interruptedPick = async () => [photo];
  await launch();
  await screen.findByRole("button", { name: "Change the picture" });
  await tap("Save");
  await pause();
  expect(server.changes).toMatchObject([
    { record: { title: "Swim", pictureId: expect.any(String) } },
  ]);
});

test("a picture that the server has no room for is reported until it is accepted", async () => {
  const { server, device } = await typeNewEvent();
  const { fetch } = server;
  function answerUploads(body: object, status: number) {
    server.fetch = async (url, init) =>
      url.includes("/pictures") ?
        new Response(JSON.stringify(body), { status })
      : fetch(url, init);
  }
  answerUploads({ code: "picture_quota" }, 403);
  const photo = await device.pictures.shoot();
  device.pictures.photos.takePhoto = async () => [photo];
  await tap("Add a picture");
  await tap("Camera");
  await screen.findByRole("button", { name: "Change the picture" });
  await tap("Save");
  expect(await screen.findByText(/has no room for more/)).toBeVisible();

  answerUploads({ remoteKey: "u/photo.jpg" }, 200);
  device.reconnect();
  await pause();
  expect(screen.queryByText(/has no room for more/)).toBeNull();
});
