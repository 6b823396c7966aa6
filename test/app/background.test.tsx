import { act } from "@testing-library/react-native";
import { AppState } from "react-native";
import { settingsKey } from "@/sync/settings";
import * as make from "../../dev/server/samples/records";
import { account } from "../fakes/server";
import { createApp, instantAt, pause, tap } from "./whole-app";

const listeners = new Set<(state: string) => void>();

beforeEach(() => {
  AppState.currentState = "active";
  jest.mocked(AppState.addEventListener).mockImplementation((_, listener) => {
    const own = (state) => listener(state);
    listeners.add(own);
    return { remove: () => listeners.delete(own) };
  });
});

async function enter(state: "active" | "background") {
  AppState.currentState = state;
  act(() => listeners.forEach((listener) => listener(state)));
  await pause();
}

async function openWithTimedStep() {
  const app = await createApp();
  const { instructionId } = app.plan("Tea", "09:15", ["Wait"]);
  const timed = make.instruction(account, "Tea", [
    { text: "Wait", durationSec: 60 },
  ]);
  app.server.add({ ...timed, record: { ...timed.record, id: instructionId } });
  app.device.keyValues.set(settingsKey(account.id), '{"readAloud":true}');
  await app.launch();
  await app.signIn();
  return app.device.heard;
}

async function waitInPocket(heard: string[]) {
  await enter("background");
  heard.length = 0;
  jest.setSystemTime(instantAt("09:16"));
  await pause(1500);
}

test("the Now card changes silently in the background, and is read on return", async () => {
  const heard = await openWithTimedStep();
  await waitInPocket(heard);
  expect(heard).toEqual([]);
  await enter("active");
  expect(heard).toEqual([expect.stringContaining("Tea")]);
});

test("a timer that ends in the background chimes on return", async () => {
  const heard = await openWithTimedStep();
  await tap(/^Start/);
  await waitInPocket(heard);
  expect(heard).toEqual([]);
  await enter("active");
  expect(heard).toEqual(["(chime)", "Wait"]);
});
