// What people do on their phones, through the same functions as the screens.
import { randomUUID } from "node:crypto";
import { toIso } from "@picture-steps/core/days";
import { detailsOf } from "@picture-steps/core/series";
import { gt, max } from "drizzle-orm";
import { sortBy } from "es-toolkit";
import { saveEvent } from "@/db/events";
import { markDone } from "@/db/outcomes";
import { settleLostEdit, settleRefusedEdit } from "@/db/problems";
import { putRecord, type Editor } from "@/db/records";
import { completeRun, saveRunPosition } from "@/db/runs";
import { outbox } from "@/db/schema";
import * as make from "../../../dev/server/samples/records";
import { at, inDays } from "../support/phone";
import { conflictIdOf, type Member, type World } from "./world";

/** Notes the edits once the app has said that they are saved. Answers whether it did. */
async function save(
  world: World,
  author: Member,
  seenRev: string | undefined,
  work: (editor: Editor) => Promise<void>
) {
  try {
    const queued = await author.phone.save(async (editor) => {
      const [{ last }] = await editor.db
        .select({ last: max(outbox.position) })
        .from(outbox);
      await work(editor);
      return editor.db
        .select()
        .from(outbox)
        .where(gt(outbox.position, last ?? 0));
    });
    for (const { type, rev, record } of queued)
      world.edits.push({ author, type, rev, record, seenRev });
    return true;
  } catch (error) {
    if (author.phone.device.isRunning()) throw error;
    return false;
  }
}

/** Ids are random, so a history picks by order of creation. */
function choose(world: World, items, pick: number) {
  const age = (item) =>
    world.edits.findIndex(({ record }) => record.id === item.id);
  return sortBy(items, [age])[pick % items.length];
}

async function chooseRecord(world: World, { phone }: Member, { type, pick }) {
  const live = (await phone.records(type)).filter(
    ({ ownerId, deleted }) => !deleted && canOpen(phone, ownerId)
  );
  return choose(world, live, pick);
}

function canOpen({ state }, ownerId: string) {
  return [state.account, ...state.clients].some(({ id }) => id === ownerId);
}

const nextTitle = (world: World, isRefused: boolean) =>
  `${isRefused ? "refused" : "edit"} ${world.edits.length}`;

const questionsAbout = (prompt: string) => [
  { id: "q", type: "yesno", prompt, options: [] },
];

async function create(
  world: World,
  member: Member,
  { type, inOwnCalendar, isRefused }
) {
  const owner =
    inOwnCalendar || !canOpen(member.phone, world.user.id) ?
      member.account
    : world.user;
  const title = nextTitle(world, isRefused);
  if (type !== "survey") {
    const { record } =
      type === "event" ?
        make.event(owner, { title, startAt: at("08:00") })
      : make.instruction(owner, title, [{ text: title }]);
    return save(world, member, undefined, (editor) =>
      putRecord(editor, type, record)
    );
  }
  // A survey takes its instruction's id, so two people can create the same one.
  const instruction = await chooseRecord(world, member, {
    type: "instruction",
    pick: 1,
  });
  if (!instruction) return;
  const { record } = make.survey(
    { id: instruction.ownerId },
    instruction.id,
    questionsAbout(title)
  );
  const seen = (await member.phone.records(type)).find(
    ({ id }) => id === record.id
  );
  await save(world, member, seen?.rev, (editor) =>
    putRecord(editor, type, record)
  );
}

async function openEditor(world: World, member: Member, step) {
  const opened = await chooseRecord(world, member, step);
  member.editor = opened && { type: step.type, opened };
}

/** Saves on the version that was opened, whatever has arrived since. */
export async function saveEditor(
  world: World,
  member: Member,
  { isRefused = false } = {}
) {
  if (!member.editor) return;
  const { type, opened } = member.editor;
  member.editor = null;
  if (!canOpen(member.phone, opened.ownerId)) return;
  const title = nextTitle(world, isRefused);
  const edited = { ...opened, title, questions: questionsAbout(title) };
  await save(world, member, opened.rev, (editor) =>
    type === "event" ?
      saveEvent(editor, {
        ...opened,
        details: detailsOf(edited),
        openedRev: opened.rev,
      })
    : putRecord(editor, type, edited, opened.rev)
  );
}

async function edit(world: World, member: Member, step) {
  await openEditor(world, member, step);
  await saveEditor(world, member, step);
}

async function remove(world: World, member: Member, step) {
  const record = await chooseRecord(world, member, step);
  if (record)
    await save(world, member, record.rev, (editor) =>
      putRecord(editor, step.type, { ...record, deleted: true })
    );
}

async function run(world: World, member: Member, { pick, finishes }) {
  if (member.account !== world.user) return;
  const open = (await member.phone.records("run")).filter(
    ({ state }) => state !== "completed"
  );
  const startedAt = toIso(member.phone.device.clock());
  const current =
    choose(world, open, pick) ??
    make.run(world.user, { instructionId: randomUUID(), startedAt }).record;
  const moved = { ...current, lastStepIndex: current.lastStepIndex + 1 };
  const answers = [
    { questionId: "q", prompt: nextTitle(world, false), value: "yes" },
  ];
  await save(world, member, current.rev, (editor) =>
    finishes ?
      completeRun(editor, moved, answers)
    : saveRunPosition(editor, moved)
  );
}

async function tick(world: World, member: Member, { pick, done }) {
  const event = await chooseRecord(world, member, { type: "event", pick });
  if (event)
    await save(world, member, undefined, (editor) =>
      markDone(
        editor,
        event.ownerId,
        { eventId: event.id, date: inDays(2) },
        done
      )
    );
}

async function settle(world: World, member: Member, { pick, keepsMine }) {
  const { lost, refused } = await member.phone.problems();
  const edits = world.edits.filter(
    (edit) =>
      canOpen(member.phone, edit.record.ownerId) &&
      (refused.some(({ rev }) => rev === edit.rev) ||
        lost.some(({ id }) => id === conflictIdOf(edit)))
  );
  const edit = edits[pick % edits.length];
  if (!edit) return;
  const conflict = lost.find(({ id }) => id === conflictIdOf(edit));
  const refusal = refused.find(({ rev }) => rev === edit.rev);
  const isSaved = await save(
    world,
    member,
    conflict ? conflict.current?.rev : edit.rev,
    (editor) =>
      conflict ?
        settleLostEdit(editor, conflict, keepsMine ? "mine" : "current")
      : settleRefusedEdit(editor, refusal, keepsMine ? "retry" : "forget")
  );
  edit.isSettled ||= isSaved;
}

export const deeds = { create, openEditor, edit, remove, run, tick, settle };
