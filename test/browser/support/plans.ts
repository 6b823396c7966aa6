// Calendars to start a test from.
import { addDays } from "@picture-steps/core/days";
import sharp from "sharp";
import * as make from "../../../dev/server/samples/records";
import type { Server } from "./server";
import { at, today } from "./time";

type Account = Awaited<ReturnType<Server["addAccount"]>>;
type Step = Parameters<typeof make.instruction>[2][number];

type Plan = Partial<Parameters<typeof make.event>[1]> & {
  title: string;
  steps?: (string | Step)[];
  questions?: Parameters<typeof make.survey>[2];
};

export const daily = { kind: "daily" as const, weekdays: [] };

/** Saves an event, due at 09:00 unless told otherwise, with its instruction and survey. */
export async function addPlan(
  server: Server,
  owner: Account,
  { steps = [], questions = [], ...details }: Plan
) {
  const instruction = make.instruction(
    owner,
    details.title,
    steps.map((step) => (typeof step === "string" ? { text: step } : step))
  );
  const survey = make.survey(owner, instruction.record.id, questions);
  const event = make.event(owner, {
    startAt: at("09:00"),
    instructionId: steps.length > 0 ? instruction.record.id : null,
    ...details,
  });
  await server.save(owner, [
    event,
    ...(steps.length > 0 ? [instruction] : []),
    ...(questions.length > 0 ? [survey] : []),
  ]);
  return { event, instruction, survey };
}

/** The record as someone edits it now. */
export function edited<T extends { record: object }>(
  typed: T,
  change: Partial<T["record"]>
): T {
  const updatedAt = new Date().toISOString();
  return { ...typed, record: { ...typed.record, ...change, updatedAt } };
}

/** Maria, who supports the user. */
export async function addSupporter(server: Server, user: Account) {
  const maria = await server.addAccount({
    role: "support",
    displayName: "Maria",
  });
  await server.link(maria, user);
  return maria;
}

/** A file for the camera or gallery to answer with. */
export async function photo(colour: string, width = 400, height = 300) {
  const image = sharp({
    create: { width, height, channels: 3, background: colour },
  });
  const buffer = await image.jpeg().toBuffer();
  return { name: `${colour}.jpg`, mimeType: "image/jpeg", buffer };
}

export const day = (daysAhead: number) => addDays(today, daysAhead);
