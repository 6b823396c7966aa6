import { limits } from "@picture-steps/core/limits";
import { range } from "es-toolkit";
import * as fc from "fast-check";
import { afterAll, beforeEach, expect, test } from "vitest";
import { startServer, type TestAccount } from "./harness";
import {
  at,
  create,
  edit,
  everything,
  longHistory,
  revs,
  statuses,
  stored,
  sync,
} from "./sync-support";

const server = await startServer();
afterAll(server.close);

let user: TestAccount;
beforeEach(async () => {
  user = await server.addAccount();
});

const text = (length: number) => "🪥".repeat(length);
const step = (index: number) => ({
  id: `${index}`,
  text: "Go on",
  pictureId: null,
});
const question = {
  id: "how",
  type: "choice",
  prompt: "How?",
  options: ["Well", "Badly"],
};

test.each([
  ["title", 80, "event", (n: number) => text(n)],
  ["description", 1000, "event", (n: number) => text(n)],
  ["durationMin", 1440, "event", (n: number) => n],
  ["steps", 100, "instruction", (n: number) => range(n).map(step)],
  ["steps", 500, "instruction", (n: number) => [{ ...step(0), text: text(n) }]],
  [
    "questions",
    10,
    "survey",
    (n: number) => range(n).map((id) => ({ ...question, id: `${id}` })),
  ],
  [
    "questions",
    200,
    "survey",
    (n: number) => [{ ...question, prompt: text(n) }],
  ],
  [
    "questions",
    8,
    "survey",
    (n: number) => [{ ...question, options: range(n).map(String) }],
  ],
  [
    "answers",
    1000,
    "answer",
    (n: number) => [{ questionId: "how", prompt: "How?", value: text(n) }],
  ],
] as const)(
  "%s: %i is taken, and one more is refused by name",
  async (field, limit, type, sized) => {
    const changes = [limit, limit + 1].map((size) =>
      create(type, user, { [field]: sized(size) })
    );
    expect((await sync(user, changes)).results).toMatchObject([
      { status: "applied" },
      {
        status: "rejected",
        message: expect.stringMatching(new RegExp(`^${field}.*\\b${limit}\\b`)),
      },
    ]);
  }
);

test.each([
  ["title", " \n "],
  ["title", "a\0b"],
  ["title", "half \ud83e"],
  ["durationMin", 0],
  ["id", "7"],
  ["updatedAt", "2026-02-30T08:00:00Z"],
  ["updatedAt", "0000-01-01T00:00:00Z"],
  ["updatedAt", "2026-01-01T08:00:00+02:00"],
  ["repeat", { kind: "weekly" }],
  ["endDate", "2026-02-29"],
  ["startAt", { local: "2026-01-07T08:00", tz: "Europe/Atlantis" }],
])("%s %j is rejected, and blocks no other change", async (field, value) => {
  const [before, after] = [create("event", user), create("event", user)];
  const reply = await sync(user, [
    before,
    create("event", user, { [field]: value }),
    after,
  ]);
  expect(statuses(reply)).toEqual(["applied", "rejected", "applied"]);
  expect(reply.results[1].message).toContain(field);
  expect(revs(await everything(user))).toEqual(revs([before, after]));
});

test("an edit that follows rejected ones takes over their base, also on a repeat", async () => {
  const event = create("event", user);
  await sync(user, [event]);
  const blank = edit(event, { title: "" });
  const stillBlank = edit(blank, { updatedAt: at(-1) });
  const corrected = edit(stillBlank, { title: "Lunch" });

  const reply = await sync(user, [blank, stillBlank, corrected]);
  expect(statuses(reply)).toEqual(["rejected", "rejected", "applied"]);
  expect(await sync(user, [blank, stillBlank, corrected])).toEqual(reply);
  expect(revs(await everything(user))).toEqual([corrected.rev]);
});

test("times with +00:00, lists that do not apply and any createdBy are tidied", async () => {
  const yesNo = { id: "easy", type: "yesno", prompt: "Easy?" };
  const event = create("event", user, {
    updatedAt: "2026-01-01T08:05:00.000400+00:00",
    repeat: { kind: "daily" },
    createdBy: "a script",
  });
  const survey = create("survey", user, {
    updatedAt: "2026-01-01T08:05:00+00:00",
    questions: [yesNo],
  });
  const emptyChoice = create("survey", user, {
    questions: [{ ...yesNo, type: "choice" }],
  });

  const reply = await sync(user, [event, survey, emptyChoice]);

  expect(statuses(reply)).toEqual(["applied", "applied", "rejected"]);
  expect((await stored(user, event)).record).toMatchObject({
    updatedAt: at(5),
    repeat: { kind: "daily", weekdays: [] },
    createdBy: user.id,
  });
  expect((await stored(user, survey)).record).toMatchObject({
    updatedAt: at(5),
    questions: [{ ...yesNo, options: [] }],
  });
});

test("ids in capitals name the same record", async () => {
  const event = create("event", user);
  const change = edit(event, {
    id: event.record.id.toUpperCase(),
    ownerId: user.id.toUpperCase(),
  });
  await sync(user, [event, { ...change, baseRev: event.rev.toUpperCase() }]);
  expect(revs(await everything(user))).toEqual([change.rev]);
});

test("a phone in a zone that the server does not know still syncs", async () => {
  const response = await user.request("POST", "/sync", {
    since: "",
    changes: [create("event", user)],
    tz: "Etc/Unknown",
  });
  expect(statuses(response.json())).toEqual(["applied"]);
  expect((await user.request("GET", "/account")).json().tz).toBeNull();
});

test.each([
  ["1000", 400, { changes: Array(limits.changesPerRequest + 1).fill({}) }],
  ["8 MB", 413, { changes: ["x".repeat(limits.requestBytes)] }],

  ["since", 400, { since: 7 }],
])(
  "a faulty request is refused whole, naming %s",
  async (name, status, fault) => {
    const response = await user.request("POST", "/sync", {
      since: null,
      changes: [],
      ...fault,
    });
    expect(response.statusCode).toBe(status);
    expect(response.json().message).toContain(name);
  }
);

test("changes to more large records than fit in memory are answered in turns", async () => {
  const events = range(16).map(() => create("event", user, longHistory()));
  for (const event of events)
    await user.request("POST", "/sync", { since: null, changes: [event] });
  const edits = events.map((event) => edit(event, { earlier: [] }));

  const first = await sync(user, edits);
  expect(first.more).toBe(true);
  expect(first.results.length).toBeLessThan(edits.length);
  await sync(user, edits.slice(first.results.length), first.cursor);
  expect(revs(await everything(user))).toEqual(revs(edits));
});

test("changes with a great many faults are answered in turns", async () => {
  const changes = [
    create("event", user, { changedDays: Array(limits.changedDays).fill({}) }),
    create("event", user),
  ];
  expect(await sync(user, changes)).toMatchObject({
    more: true,
    results: [{ status: "rejected" }],
  });
  expect(statuses(await sync(user, changes.slice(1)))).toEqual(["applied"]);
});

test("any value in any field of a change gets a result", async () => {
  const value = fc.oneof(
    fc
      .jsonValue({ stringUnit: "binary" })
      // The JSON parser refuses a whole body that has this key.
      .filter((json) => !JSON.stringify(json).includes("__proto__")),
    fc.integer(),
    fc.date(),
    fc.uuid()
  );
  const damaged = fc
    .tuple(
      fc.constantFrom(
        "event",
        "instruction",
        "survey",
        "run",
        "answer",
        "mark"
      ),
      fc.boolean(),
      fc.nat(),
      value
    )
    .map(([type, inRecord, place, replacement]) => {
      const change = create(type, user);
      const target = inRecord ? change.record : change;
      const names = Object.keys(target);
      Object.assign(target, { [names[place % names.length]]: replacement });
      return change;
    });
  const changes = fc.sample(fc.oneof(damaged, damaged, value), {
    seed: 1,
    numRuns: limits.changesPerRequest,
  });

  const { results } = await sync(user, changes);
  expect(results).toHaveLength(changes.length);
  expect(revs(await everything(user))).toEqual(
    revs(results.filter(({ status }) => status === "applied"))
  );
  expect(
    results.filter(({ status, message }) => status === "rejected" && !message)
  ).toEqual([]);
});

test("a request that the database refuses midway stores nothing, and its repeat succeeds", async () => {
  const changes = [
    create("event", user),
    create("event", user, { title: "Refused", ...longHistory() }),
    ...range(5).map(() => create("event", user, longHistory())),
  ];
  await server.db.$client.query(
    "alter table events add constraint refuse check (title <> 'Refused')"
  );
  const response = await user.request("POST", "/sync", {
    since: null,
    changes,
  });
  await server.db.$client.query("alter table events drop constraint refuse");

  expect(response.statusCode).toBe(500);
  expect(await everything(user)).toEqual([]);
  expect(statuses(await sync(user, changes))).toEqual(Array(7).fill("applied"));
});
