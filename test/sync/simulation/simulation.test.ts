import * as fc from "fast-check";
import { vi } from "vitest";
import { test } from "../support/household";
import { live } from "./history";
import { expectPromisesKept } from "./promises";
import { anyHistory } from "./steps";
import { createWorld } from "./world";

const usualRuns = import.meta.env.MODE === "thorough" ? 5000 : 50;
const numRuns = Number(process.env.HISTORIES ?? usualRuns);
const seed = Number(process.env.SEED ?? 1);

// PostgreSQL does not crash here, so its commits need not wait for the disk.
vi.stubEnv("PGOPTIONS", "-c synchronous_commit=off");

test(
  `nothing is lost or leaked in ${numRuns} histories of edits and faults (seed ${seed})`,
  { timeout: 0 },
  async ({ server }) => {
    const world = await createWorld(server);
    const property = fc.asyncProperty(anyHistory, async (history) => {
      await live(world, history);
      await expectPromisesKept(world);
    });
    await fc.assert(property, { numRuns, seed });
  }
);
