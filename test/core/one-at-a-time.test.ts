import { EventEmitter, once } from "node:events";
import { expect, test, vi } from "vitest";
import { oneAtATime } from "@/utils/one-at-a-time";

test("calls made during a run share one further run", async () => {
  const signals = new EventEmitter();
  const job = vi.fn().mockImplementationOnce(() => {
    signals.emit("begun");
    return once(signals, "finish");
  });
  const lane = oneAtATime(job);
  const first = lane.run();
  await once(signals, "begun");
  const later = [lane.run(), lane.run(), lane.run()];
  expect(job).toHaveBeenCalledTimes(1);
  signals.emit("finish");
  await lane.idle();
  expect(job).toHaveBeenCalledTimes(2);
  await Promise.all([first, ...later]);
});

test("a failed run is reported and blocks no later one", async () => {
  const lane = oneAtATime(vi.fn().mockRejectedValueOnce(new Error("Full")));
  await expect(lane.run()).rejects.toThrow("Full");
  await expect(lane.run()).resolves.toBeUndefined();
});
