import { randomUUID } from "node:crypto";
import type { SyncReply } from "@picture-steps/core/api/sync";
import { expect } from "vitest";

type Fields = Record<string, unknown>;

type Phone = {
  request(
    method: "POST",
    url: string,
    payload: object
  ): Promise<{ statusCode: number; body: string }>;
};

export type Change = {
  type: string;
  rev: string;
  baseRev: string | null;
  record: Fields & { id: string };
};

/** A time in the past; a greater minute is later. */
export function at(minute: number) {
  return new Date(Date.UTC(2026, 0, 1, 8, minute)).toISOString();
}

const samples = {
  event: () => ({
    title: "Breakfast",
    description: "",
    pictureId: null,
    startAt: { local: "2026-01-07T08:00", tz: "Europe/Oslo" },
    durationMin: null,
    repeat: { kind: "none", weekdays: [] },
    reminderOffsetMin: 0,
    instructionId: null,
  }),
  instruction: () => ({
    title: "Make tea",
    pictureId: null,
    steps: [{ id: "boil", text: "Boil water", pictureId: null }],
  }),
  survey: (id: string) => ({
    instructionId: id,
    questions: [{ id: "easy", type: "yesno", prompt: "Easy?", options: [] }],
  }),
  run: () => ({
    eventId: randomUUID(),
    occurrenceDate: "2026-01-01",
    instructionId: randomUUID(),
    startedAt: at(0),
    finishedAt: null,
    state: "in_progress",
    lastStepIndex: 0,
    lastStepId: null,
  }),
  answer: () => ({
    runId: randomUUID(),
    surveyId: randomUUID(),
    answers: [{ questionId: "easy", prompt: "Easy?", value: "yes" }],
    submittedAt: at(0),
  }),
  mark: () => ({
    eventId: randomUUID(),
    occurrenceDate: "2026-01-01",
    done: true,
  }),
  picture: () => ({ remoteKey: "u/a/b.jpg", width: 1, height: 1 }),
};

export function create(
  type: keyof typeof samples,
  owner: { id: string },
  fields: Fields = {}
): Change {
  const id = randomUUID();
  return {
    type,
    rev: randomUUID(),
    baseRev: null,
    record: {
      id,
      ownerId: owner.id,
      updatedAt: at(0),
      deleted: false,
      ...samples[type](id),
      ...fields,
    },
  };
}

export function edit(base: Omit<Change, "baseRev">, fields: Fields): Change {
  return {
    type: base.type,
    rev: randomUUID(),
    baseRev: base.rev,
    record: { ...base.record, ...fields },
  };
}

/** Fields that make an event about a megabyte. */
export function longHistory() {
  const version = {
    ...samples.event(),
    description: "x".repeat(1000),
    until: "2026-01-01",
  };
  return { earlier: Array(900).fill(version) };
}

export async function sync(
  phone: Phone,
  changes: unknown[] = [],
  since: string | null = null,
  report: Fields = {}
): Promise<SyncReply> {
  const response = await phone.request("POST", "/sync", {
    since,
    changes,
    ...report,
  });
  expect(response.statusCode, response.body.slice(0, 200)).toBe(200);
  return JSON.parse(response.body);
}

export function statuses({ results }: SyncReply) {
  return results.map(({ status }) => status);
}

export function revs(changes: { rev: string }[]) {
  return changes.map(({ rev }) => rev).sort();
}

export async function pages(phone: Phone, since: string | null = null) {
  const replies = [await sync(phone, [], since)];
  while (replies.at(-1)!.more)
    replies.push(await sync(phone, [], replies.at(-1)!.cursor));
  return replies;
}

export async function everything(phone: Phone) {
  return (await pages(phone)).flatMap(({ changes }) => changes);
}

export async function stored(phone: Phone, { type, record }: Change) {
  return (await everything(phone)).find(
    (change) => change.type === type && change.record.id === record.id
  )!;
}

export async function openConflicts(phone: Phone) {
  return (await everything(phone))
    .filter((change) => change.type === "conflict")
    .filter(({ record }) => !record.deleted);
}
