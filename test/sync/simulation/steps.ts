import { DAY } from "@picture-steps/core/days";
import * as fc from "fast-check";

/** The user's two phones come first, then one for each support person. */
const phone = fc.nat(3);
/** Picks among whatever the phone shows at that moment. */
const pick = fc.nat(5);
const clockError = fc.constantFrom(0, 0, 365 * DAY, -365 * DAY);
const type = fc.constantFrom("event", "event", "instruction", "survey");
const seldom = fc.nat(7).map((value) => value === 7);

function step(weight: number, kind: string, fields = {}) {
  const arbitrary = fc.record(
    { kind: fc.constant(kind), phone, ...fields },
    { noNullPrototype: true }
  );
  return { weight, arbitrary };
}

const anyStep = fc.oneof(
  step(8, "sync"),
  step(1, "create", { type, inOwnCalendar: seldom, isRefused: seldom }),
  step(10, "edit", { type, pick, isRefused: seldom }),
  step(2, "openEditor", { type, pick }),
  step(2, "remove", { type, pick }),
  step(3, "run", { pick, finishes: fc.boolean() }),
  step(1, "tick", { pick, done: fc.boolean() }),
  step(4, "settle", { pick, keepsMine: fc.boolean() }),
  step(2, "toggleLink", { phone: fc.constantFrom(2, 3) }),
  // A request is one hop and its reply another, so faults strike both.
  step(3, "carry", { hops: fc.integer({ min: 1, max: 5 }) }),
  step(4, "lose", { hops: fc.nat(5) }),
  step(2, "repeat", { pick }),
  step(3, "killAfter", { writes: fc.nat(12) }),
  step(1, "setClock", { clockError })
);

export const anyHistory = fc.noBias(
  fc.record(
    {
      clockErrors: fc.array(clockError, { minLength: 4, maxLength: 4 }),
      steps: fc.array(anyStep, { maxLength: 50, size: "max" }),
    },
    { noNullPrototype: true }
  )
);
