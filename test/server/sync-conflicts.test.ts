import { afterAll, beforeEach, describe, expect, test } from "vitest";
import { startServer, type TestAccount } from "./harness";
import {
  at,
  type Change,
  create,
  edit,
  everything,
  openConflicts,
  revs,
  statuses,
  stored,
  sync,
} from "./sync-support";

const server = await startServer();
afterAll(server.close);

let user: TestAccount;
let support: TestAccount;
beforeEach(async () => {
  user = await server.addAccount();
  support = await server.addAccount({ role: "support" });
  await server.link(support, user);
});

async function saved(...details: Parameters<typeof create>) {
  const change = create(...details);
  await sync(user, [change]);
  return change;
}

/** An edit by the user, and a later one by the support person on the same base. */
async function rivals(type: Parameters<typeof create>[0] = "event") {
  const base = await saved(type, user);
  return {
    earlier: edit(base, { updatedAt: at(1) }),
    later: edit(base, { updatedAt: at(5) }),
  };
}

describe.each(["event", "instruction", "survey"] as const)(
  "two edits of one %s",
  (type) => {
    async function expectKept(winner: Change, loser: Change) {
      expect((await stored(user, winner)).rev).toBe(winner.rev);
      expect(await openConflicts(user)).toMatchObject([
        {
          record: {
            ownerId: user.id,
            recordType: type,
            recordId: loser.record.id,
            lostBy: user.id,
            lost: loser.record,
          },
        },
      ]);
    }

    test("the later wins when it arrives last", async () => {
      const { earlier, later } = await rivals(type);
      await sync(user, [earlier]);
      expect(statuses(await sync(support, [later]))).toEqual(["applied"]);
      await expectKept(later, earlier);
    });

    test("the later wins when it arrives first, and each reply to the loser carries it", async () => {
      const { earlier, later } = await rivals(type);
      await sync(support, [later]);
      const first = await sync(user, [earlier], (await sync(user)).cursor);
      const repeat = await sync(user, [earlier], first.cursor);
      for (const reply of [first, repeat]) {
        expect(statuses(reply)).toEqual(["conflict"]);
        expect(revs(reply.changes)).toContain(later.rev);
      }
      await expectKept(later, earlier);
    });
  }
);

test.each(["first", "last"])(
  "a tie goes to the greater rev when it arrives %s",
  async (order) => {
    const base = await saved("event", user);
    const [lesser, greater] = [
      edit(base, {}),
      edit(base, { updatedAt: at(0).replace(".000", "") }),
    ].sort((a, b) => (a.rev < b.rev ? -1 : 1));
    await sync(user, order === "first" ? [greater, lesser] : [lesser, greater]);
    expect((await stored(user, base)).rev).toBe(greater.rev);
  }
);

test("an edit on the current rev applies although its clock is behind", async () => {
  const change = edit(await saved("event", user), { updatedAt: at(-500) });
  expect(statuses(await sync(user, [change]))).toEqual(["applied"]);
  expect(revs(await everything(user))).toEqual([change.rev]);
});

describe.each([
  [
    "in one request",
    async (chain: Change[]) => statuses(await sync(user, chain)),
  ],
  [
    "across requests",
    async (chain: Change[]) => {
      const replies = [];
      for (const change of chain) replies.push(await sync(user, [change]));
      return replies.flatMap(statuses);
    },
  ],
])("a chain of edits %s", (_, send) => {
  test("leaves one conflict when all lose", async () => {
    const { earlier, later } = await rivals();
    await sync(support, [later]);
    const second = edit(earlier, { updatedAt: at(2) });
    const third = edit(second, { updatedAt: at(3) });
    expect(await send([earlier, second, third, earlier, second])).toEqual(
      Array(5).fill("conflict")
    );
    expect(await openConflicts(user)).toMatchObject([
      { record: { lost: third.record } },
    ]);
  });

  test("keeps only the rival's version when its last link wins", async () => {
    const { earlier, later } = await rivals();
    await sync(support, [later]);
    expect(await send([earlier, edit(earlier, { updatedAt: at(9) })])).toEqual([
      "conflict",
      "applied",
    ]);
    expect(await openConflicts(user)).toMatchObject([
      { record: { lostBy: support.id, lost: later.record } },
    ]);
  });

  test("never conflicts with itself, even when repeated", async () => {
    const first = create("instruction", user);
    const second = edit(first, { updatedAt: at(-1) });
    expect(await send([first, second, first, second])).toEqual(
      Array(4).fill("applied")
    );
    expect(revs(await everything(user))).toEqual([second.rev]);
  });
});

test("a chain whose first link applied and was then beaten leaves one conflict", async () => {
  const { earlier, later } = await rivals();
  const next = edit(earlier, { updatedAt: at(2) });
  await sync(user, [earlier]);
  await sync(support, [later]);
  expect(statuses(await sync(user, [earlier, next]))).toEqual([
    "applied",
    "conflict",
  ]);
  expect(await openConflicts(user)).toMatchObject([
    { record: { lost: next.record } },
  ]);
});

test("an edit that builds on someone else's beaten version leaves their conflict alone", async () => {
  const { earlier, later } = await rivals();
  await sync(user, [earlier]);
  await sync(support, [later, edit(earlier, { updatedAt: at(2) })]);
  const losers = (await openConflicts(user)).map(({ record }) => record.lostBy);
  expect(losers.sort()).toEqual([user.id, support.id].sort());
});

test("only the loser deletes a conflict, and repeats do not bring it back", async () => {
  const { earlier, later } = await rivals();
  await sync(support, [later]);
  await sync(user, [earlier]);
  const [conflict] = await openConflicts(user);
  const removal = edit(conflict, { deleted: true });

  expect(
    statuses(await sync(support, [edit(removal, { lostBy: support.id })]))
  ).toEqual(["rejected"]);
  expect(
    statuses(await sync(user, [edit(conflict, { updatedAt: at(9) })]))
  ).toEqual(["rejected"]);
  expect(await openConflicts(user)).toEqual([conflict]);

  const neverThere = edit(removal, { id: user.id });
  const reply = await sync(user, [
    removal,
    removal,
    edit(removal, {}),
    neverThere,
    earlier,
  ]);
  expect(statuses(reply)).toEqual([...Array(4).fill("applied"), "conflict"]);
  expect(await openConflicts(user)).toEqual([]);
  expect(revs(await everything(user))).toEqual(revs([later, removal]));
});

test("the same request arriving several times at once counts once", async () => {
  const { earlier, later } = await rivals();
  const replies = await Promise.all(
    [1, 2, 3, 4].map(() => sync(user, [later, earlier]))
  );
  expect(replies.map(statuses)).toEqual(Array(4).fill(["applied", "conflict"]));
  expect(await everything(user)).toHaveLength(2);
});

test("a repeat of a change that was since replaced brings the current version", async () => {
  const first = await saved("mark", user);
  const second = edit(first, { done: false, updatedAt: at(-1) });
  const { cursor } = await sync(user, [second]);
  expect(await sync(user, [first], cursor)).toMatchObject({
    cursor,
    results: [{ status: "applied" }],
    changes: [{ rev: second.rev }],
  });
});

test("times from the future are cut to now, and the sender is told", async () => {
  const future = "2999-01-01T00:00:00.123456789Z";
  const run = create("run", user, {
    updatedAt: future,
    startedAt: future,
    finishedAt: future,
  });
  const { changes } = await sync(user, [run], (await sync(user)).cursor);
  const { updatedAt } = changes[0].record;
  expect(Date.parse(updatedAt)).toBeLessThanOrEqual(Date.now());
  expect(changes[0].record).toMatchObject({
    startedAt: updatedAt,
    finishedAt: updatedAt,
  });
  expect(await everything(user)).toEqual(changes);
});

test("a tick and its undoing from a clock that is ahead keep their order", async () => {
  const tick = create("mark", user, { updatedAt: "2999-01-01T08:00:00Z" });
  const undoing = create("mark", user, {
    updatedAt: "2999-01-01T08:00:05Z",
    done: false,
  });
  await sync(user, [tick, undoing]);
  const timeOf = async (mark: Change) =>
    Date.parse((await stored(user, mark)).record.updatedAt);
  expect(await timeOf(tick)).toBeLessThan(await timeOf(undoing));
  expect(await timeOf(undoing)).toBeLessThanOrEqual(Date.now());
});

describe("facts", () => {
  test("a completed run beats any other state, whatever the times and the base", async () => {
    const run = await saved("run", user);
    const completed = edit(run, { state: "completed", updatedAt: at(1) });
    const abandoned = { state: "abandoned", updatedAt: at(9) };
    const { cursor } = await sync(user, [edit(run, abandoned), completed]);

    const reply = await sync(
      user,
      [edit(run, abandoned), edit(completed, abandoned)],
      cursor
    );
    expect(statuses(reply)).toEqual(["conflict", "conflict"]);
    expect(revs(reply.changes)).toEqual([completed.rev]);
    expect(revs(await everything(user))).toEqual([completed.rev]);
  });

  test("the later mark stands, and the other is not kept", async () => {
    const { earlier, later } = await rivals("mark");
    await sync(support, [later]);
    const reply = await sync(user, [earlier], (await sync(user)).cursor);
    expect(statuses(reply)).toEqual(["conflict"]);
    expect(revs(reply.changes)).toEqual([later.rev]);
  });

  test("an answer never changes", async () => {
    const answer = await saved("answer", user);
    const other = () => edit(answer, { answers: [], updatedAt: at(9) });
    const attempts = [
      other(),
      edit(answer, { deleted: true }),
      { ...other(), baseRev: null },
    ];
    const reply = await sync(user, attempts, (await sync(user)).cursor);
    expect(statuses(reply)).toEqual(["rejected", "rejected", "conflict"]);
    expect(reply.changes).toEqual([
      { type: "answer", rev: answer.rev, record: answer.record },
    ]);
  });

  test("runs and answers outlive their event, instruction and survey", async () => {
    const event = await saved("event", user);
    const instruction = await saved("instruction", user);
    const { id } = instruction.record;
    const survey = await saved("survey", user, { id, instructionId: id });
    const run = await saved("run", user, {
      eventId: event.record.id,
      instructionId: id,
    });
    const answer = await saved("answer", user, {
      runId: run.record.id,
      surveyId: id,
    });
    const { changes } = await sync(
      user,
      [event, instruction, survey].map((plan) => edit(plan, { deleted: true }))
    );
    expect(revs(changes.filter(({ record }) => !record.deleted))).toEqual(
      revs([run, answer])
    );
  });
});
