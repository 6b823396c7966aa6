import {
  BackgroundTaskResult,
  registerTaskAsync,
  unregisterTaskAsync,
} from "expo-background-task";
import { defineTask } from "expo-task-manager";
import { background, defineBackgroundJob } from "@/services/device/background";

jest.mock("expo-task-manager", () => ({ defineTask: jest.fn() }));
jest.mock("expo-background-task", () => ({
  BackgroundTaskResult: { Success: 1, Failed: 2 },
  registerTaskAsync: jest.fn(),
  unregisterTaskAsync: jest.fn(),
}));

function define(job) {
  defineBackgroundJob(job);
  const [name, run] = jest.mocked(defineTask).mock.lastCall;
  return { name, run };
}

test("the task that was defined is the one started and stopped", async () => {
  const { name } = define(jest.fn());
  await background.start();
  await background.stop();
  expect(registerTaskAsync).toHaveBeenCalledWith(name, { minimumInterval: 15 });
  expect(unregisterTaskAsync).toHaveBeenCalledWith(name);
});

test("the system hears how the job ended", async () => {
  const error = new Error("Offline");
  const warn = jest.spyOn(console, "warn").mockImplementation();
  const { run } = define(jest.fn().mockRejectedValueOnce(error));
  expect(await run()).toBe(BackgroundTaskResult.Failed);
  expect(await run()).toBe(BackgroundTaskResult.Success);
  expect(warn.mock.calls).toEqual([[error]]);
});
