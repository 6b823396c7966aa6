// What must hold once the faults have ended and every phone has synced.
import { toIso } from "@picture-steps/core/days";
import { plannedTypes } from "@picture-steps/core/records";
import { pull } from "@picture-steps/server/sync/pull";
import { isEqual, omit } from "es-toolkit";
import { expect } from "vitest";
import { recordTables } from "@/db/records";
import { instantAt } from "../support/phone";
import { conflictIdOf, type Edit, type Member, type World } from "./world";

type Versions = Record<string, { rev: string; ownerId: string }>;

const keyOf = (type: string, { id }) => `${type} ${id}`;

async function readServer({ server, user, carers }: World): Promise<Versions> {
  const owners = [user, ...carers].map(({ id }) => ({
    id,
    access: id,
    seq: Number.MAX_SAFE_INTEGER,
  }));
  const { changes } = await pull(server.db, owners, {}, []);
  return Object.fromEntries(
    changes
      .flatMap((run) => JSON.parse(`[${run}]`))
      .map(({ type, rev, record }) => [keyOf(type, record), { ...record, rev }])
  );
}

async function readPhone({ phone }: Member): Promise<Versions> {
  const held = {};
  for (const type of Object.keys(recordTables))
    for (const row of await phone.records(type)) held[keyOf(type, row)] = row;
  return held;
}

/** A phone holds just what the server has for the calendars that it may see, and its refused edits. */
async function expectAgreement(world: World, member: Member, stored: Versions) {
  const { phone, account } = member;
  const owners = world.ownersFor(account);
  const { refused } = await phone.problems();
  const expected = [
    ...Object.entries(stored),
    ...refused.map(({ type, rev, record }) => [
      keyOf(type, record),
      { ...record, rev },
    ]),
  ].filter(([, { ownerId }]) => owners.includes(ownerId));

  expect(phone.state.connection).toBe("ok");
  expect(await readPhone(member), "held").toEqual(Object.fromEntries(expected));
  expect(await phone.unsent(), "unsent").toBe(
    refused.filter(({ ownerId }) => owners.includes(ownerId)).length
  );
  expect(
    [account, ...phone.state.clients].map(({ id }) => id),
    "calendars"
  ).toEqual(owners);
}

/** A phone rings for the open events of its own account, and for nothing else. */
async function expectReminders({ phone, account }: Member) {
  const marks = await phone.records("mark");
  const isDone = ({ id }) => {
    const own = marks.filter(({ eventId }) => eventId === id);
    return own.some(
      (mark) =>
        mark.done && own.every(({ updatedAt }) => updatedAt <= mark.updatedAt)
    );
  };
  const isAhead = instantAt("08:00") > phone.device.clock();
  const isInWindow = phone.device.clock() > instantAt("08:00", -2);
  const open = (await phone.records("event")).filter(
    (event) =>
      isAhead &&
      isInWindow &&
      event.ownerId === account.id &&
      !event.deleted &&
      !isDone(event)
  );
  const reminders = phone.pending().filter(({ occurrence }) => occurrence);
  expect(reminders.map(({ title }) => title).sort(), "reminders").toEqual(
    open.map(({ title }) => `${title} – time to start`).sort()
  );
}

const contentOf = (record) =>
  omit(record, ["rev", "updatedAt", "createdBy", "submittedAt"]);

const hasContentOf = (edit: Edit, record) =>
  record && isEqual(contentOf(record), contentOf(edit.record));

const madeOn = (edit: Edit, edits: Edit[]) =>
  edits.filter(
    ({ type, seenRev }) => type === edit.type && seenRev === edit.rev
  );

async function expectNoEditLost(
  { edits, members, accepted }: World,
  stored: Versions
) {
  const problems = await Promise.all(
    members.map(({ phone }) => phone.problems())
  );
  const shownAsRefused = problems.flatMap(({ refused }) =>
    refused.map(({ rev }) => rev)
  );

  function isKept(edit: Edit) {
    const current = stored[keyOf(edit.type, edit.record)];
    const conflict = stored[keyOf("conflict", { id: conflictIdOf(edit) })];
    return (
      (current?.rev === edit.rev && hasContentOf(edit, current)) ||
      (conflict?.lostBy === edit.author.account.id &&
        hasContentOf(edit, conflict.lost) &&
        (!conflict.deleted || edit.isSettled)) ||
      madeOn(edit, edits).some(isKept)
    );
  }
  const isTurnedAway = (edit: Edit) =>
    !accepted.has(edit.rev) &&
    (shownAsRefused.includes(edit.rev) ||
      edit.isSettled ||
      edit.outlivedLink ||
      madeOn(edit, edits).some(isTurnedAway));

  const lost = edits.filter(
    (edit) =>
      plannedTypes.includes(edit.type) && !isKept(edit) && !isTurnedAway(edit)
  );
  expect(
    lost.map(({ record }) => record),
    "lost edits"
  ).toEqual([]);
}

/** Nobody is asked about a version that their own phone has since carried on from. */
function expectNoSelfConflict({ edits, accepted }: World, stored: Versions) {
  const isCarriedOn = (edit: Edit) =>
    madeOn(edit, edits).some(
      (next) =>
        next.author === edit.author &&
        (accepted.has(next.rev) || isCarriedOn(next))
    );
  const conflicts = edits
    .filter(isCarriedOn)
    .flatMap(
      (edit) => stored[keyOf("conflict", { id: conflictIdOf(edit) })] ?? []
    )
    .filter(({ deleted }) => !deleted);
  expect(conflicts, "conflicts of a phone with itself").toEqual([]);
}

function expectFactsKept({ edits }: World, stored: Versions) {
  const lost = edits.filter((edit) => {
    const { type, record, outlivedLink } = edit;
    const current = stored[keyOf(type, record)];
    if (type === "run")
      return (
        !current ||
        (record.state === "completed" && current.state !== "completed")
      );
    return (
      ["answer", "mark"].includes(type) &&
      !outlivedLink &&
      !hasContentOf(edit, current)
    );
  });
  expect(
    lost.map(({ record }) => record),
    "lost facts"
  ).toEqual([]);
}

export async function expectPromisesKept(world: World) {
  const stored = await readServer(world);
  for (const member of world.members) {
    await expectAgreement(world, member, stored);
    await expectReminders(member);
  }
  await expectNoEditLost(world, stored);
  expectNoSelfConflict(world, stored);
  expectFactsKept(world, stored);
  const now = toIso(Date.now());
  expect(
    Object.values(stored).filter(({ updatedAt }) => updatedAt > now),
    "from the future"
  ).toEqual([]);
}
