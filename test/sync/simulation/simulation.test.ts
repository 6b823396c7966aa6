import * as fc from "fast-check";
import { afterAll, test, vi } from "vitest";
import { startServer } from "../../server/harness";
import { live } from "./history";
import { expectPromisesKept } from "./promises";
import { anyHistory } from "./steps";
import { createWorld } from "./world";

const usualRuns = import.meta.env.MODE === "thorough" ? 5000 : 50;
const numRuns = Number(process.env.HISTORIES ?? usualRuns);
const seed = Number(process.env.SEED ?? 1);

// PostgreSQL does not crash here, so its commits need not wait for the disk.
vi.stubEnv("PGOPTIONS", "-c synchronous_commit=off");
const server = await startServer();
afterAll(server.close);
const world = await createWorld(server);

test(
  `nothing is lost or leaked in ${numRuns} histories of edits and faults (seed ${seed})`,
  { timeout: 0 },
  () =>
    fc.assert(
      fc.asyncProperty(anyHistory, (history) =>
        live(world, history).then(() => expectPromisesKept(world))
      ),
      { numRuns, seed }
    )
);
