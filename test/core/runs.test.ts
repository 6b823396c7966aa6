import { answerFault, resumeIndex, runStateAt } from "@picture-steps/core/runs";
import { expect, test } from "vitest";
import { aRun } from "./support";

test.each([
  ["in_progress", "2027-01-04T22:00:00Z", "in_progress"],
  ["in_progress", "2027-01-04T22:00:01Z", "abandoned"],
  ["completed", "2027-02-01T00:00:00Z", "completed"],
  ["abandoned", "2027-01-04T10:00:00Z", "abandoned"],
])(
  "a run last touched at 10:00 and stored as %s is, at %s, %s",
  (state, now, expected) => {
    const run = aRun({ state, updatedAt: "2027-01-04T10:00:00Z" });
    expect(runStateAt(run, Date.parse(now))).toBe(expected);
  }
);

test.each([
  ["on its step", "abcd", 2],
  ["on its step after a reordering", "cabd", 0],
  ["at the same place when its step is gone", "abde", 2],
  ["on the last step of a shortened instruction", "ab", 1],
])("a run resumes %s", (_, ids, index) => {
  const steps = [...ids].map((id) => ({ id }));
  expect(resumeIndex(aRun({ lastStepIndex: 2, lastStepId: "c" }), steps)).toBe(
    index
  );
});

test.each([
  ["yesno", "no", null],
  ["yesno", undefined, "unanswered"],
  ["choice", "Hard", null],
  ["choice", "yes", "unanswered"],
  ["text", undefined, null],
])("a %s question answered with %s has the fault %s", (type, value, fault) => {
  expect(answerFault({ type, options: ["Easy", "Hard"] }, value)).toBe(fault);
});

test("a typed answer may have 1,000 code points", () => {
  const question = { type: "text", options: [] };
  expect(answerFault(question, "😀".repeat(1000))).toBeNull();
  expect(answerFault(question, "😀".repeat(1001))).toBe("tooLong");
});
