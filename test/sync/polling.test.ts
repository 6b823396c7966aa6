import { MINUTE, SECOND } from "@picture-steps/core/days";
import { afterEach, beforeEach, expect, test, vi } from "vitest";
import { startPolling } from "@/sync/polling";
import { sessionOf } from "@/sync/session";
import { createFakeDevice } from "../fakes/device";
import { createFakeServer, login } from "../fakes/server";
import { offline, silent } from "./support/network";

// On the fake server, because the real one needs real timers.
let device, planner, trouble, callSeconds: number[];
beforeEach(async () => {
  const server = await createFakeServer();
  device = createFakeDevice((url, init) => {
    if (url.endsWith("/sync")) callSeconds.push(performance.now() / SECOND);
    return trouble?.(init) ?? server.fetch(url, init);
  });
  [trouble, callSeconds] = [null, []];
  const session = sessionOf(device.launch());
  await session.getState().actions.signIn({ way: "login", body: login });
  ({ planner } = session.getState());
  await planner.sync();
  await planner.idle();
  callSeconds = [];
  vi.useFakeTimers();
});
afterEach(() => vi.useRealTimers());

test("a call is given up after ten seconds", async () => {
  trouble = silent;
  void planner.sync();
  await vi.advanceTimersByTimeAsync(10 * SECOND - 1);
  expect(planner.state.getState().connection).toBe("ok");
  await vi.advanceTimersByTimeAsync(1);
  expect(planner.state.getState().connection).toBe("offline");
});

test("the app syncs at once and every half minute, until it is stopped", async () => {
  const stop = startPolling(planner);
  await vi.advanceTimersByTimeAsync(70 * SECOND);
  stop();
  device.reconnect();
  await vi.advanceTimersByTimeAsync(10 * MINUTE);
  expect(callSeconds).toEqual([0, 30, 60]);
});

test("it backs off to five minutes while it fails, and reconnecting ends the wait", async () => {
  trouble = offline;
  const stop = startPolling(planner);
  await vi.advanceTimersByTimeAsync(1100 * SECOND);
  expect(callSeconds.splice(0)).toEqual([0, 60, 180, 420, 720, 1020]);

  trouble = null;
  device.reconnect();
  await vi.advanceTimersByTimeAsync(MINUTE);
  stop();
  expect(callSeconds).toEqual([1100, 1130, 1160]);
});
